import { listNameKeys, listNames } from "@/domain/concepts/names/conceptNames";
import type { Concept, ConceptNames } from "@/models/concept";
import type { Language } from "@/models/language";
import type { ChangeOrigin } from "@/models/record";
import { saveConceptSearchText } from "@/storage/conceptList";
import { replaceConceptNames } from "@/storage/conceptNames";
import type { Transaction } from "@/storage/database";
import { insertRecord, updateRecord, type NewRecord, type RecordChanges } from "@/storage/records";
import { foldText } from "@/utils/text/foldText";

// Concepts are written only through these functions, which keep the name index and the search text up to date.

export type ConceptChanges = RecordChanges<"concept">;

type NewConcept = ConceptNames & { lang: Language } & Partial<NewRecord<"concept">>;

/** Inserts a concept. The fields that `fields` omits are those of an empty, visible page. */
export async function insertConcept(transaction: Transaction, fields: NewConcept): Promise<Concept> {
    const record: NewRecord<"concept"> = {
        id: transaction.createId(),
        hidden: false,
        userEdited: false,
        isSummaryUserWritten: false,
        mergedInto: null,
        createdAt: transaction.timestamp,
        keyPoints: [],
        summary: "",
        absorbedConceptIds: [],
        summaryArticleIds: [],
        ...fields,
    };
    const concept = await insertRecord(transaction, "concept", record, "system");
    await indexConcept(transaction, concept);
    return concept;
}

/** Applies `changes` to `concept`, which must be its stored state. Writes nothing when they change no field. */
export async function updateConcept(
    transaction: Transaction,
    concept: Concept,
    changes: ConceptChanges,
    origin: ChangeOrigin,
): Promise<Concept> {
    const updatedConcept = { ...concept, ...changes };
    if (JSON.stringify(updatedConcept) === JSON.stringify(concept)) {
        return concept;
    }
    await updateRecord(transaction, "concept", concept.id, changes, origin);
    await indexConcept(transaction, updatedConcept);
    return updatedConcept;
}

/** Rebuilds the device-local name keys and search text of `concept`. */
export async function indexConcept(transaction: Transaction, concept: Concept): Promise<void> {
    await replaceConceptNames(transaction, concept.id, concept.mergedInto === null ? listNameKeys(concept) : []);
    await saveConceptSearchText(transaction, concept.id, {
        namesText: foldText(listNames(concept).join("\n")),
        keyPointsText: foldText(concept.keyPoints.map((point) => point.text).join("\n")),
    });
}
