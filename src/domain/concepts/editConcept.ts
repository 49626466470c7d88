import { updateConcept, type ConceptChanges } from "@/domain/concepts/conceptRecords";
import { requestRefresh } from "@/domain/concepts/content/requestRefresh";
import { getMergeRoot } from "@/domain/concepts/merging/mergeRoots";
import { selectAliases } from "@/domain/concepts/names/conceptNames";
import { getNameKey } from "@/domain/concepts/names/getNameKey";
import { normalizeText, validateText } from "@/domain/validateText";
import { ConceptError, type Concept } from "@/models/concept";
import { LIMITS } from "@/models/limits";
import { deleteConceptBatches } from "@/storage/conceptBatches";
import { listNameMatches } from "@/storage/conceptNames";
import type { Database, Queryable } from "@/storage/database";
import { findJobByConceptId } from "@/storage/jobs";
import { collapseWhitespace } from "@/utils/text/collapseWhitespace";

export type ConceptEdit = { title?: string; summary?: string };

/** Saves the user's title or summary, after which no AI step changes either. Throws `InputError` or `ConceptError`. */
export function editConcept(database: Database, conceptId: string, { title, summary }: ConceptEdit): Promise<void> {
    return database.runTransaction(async (transaction) => {
        const concept = await getMergeRoot(transaction, conceptId);
        const changes = {
            ...(title === undefined ? {} : await getTitleChanges(transaction, concept, title)),
            ...(summary === undefined ? {} : getSummaryChanges(concept, summary)),
        };
        if (Object.keys(changes).length === 0) {
            return;
        }
        await updateConcept(transaction, concept, { ...changes, userEdited: true }, "user");
        // An edited concept is refreshed by other rules and without batches.
        await deleteConceptBatches(transaction, concept.id);
        if (await findJobByConceptId(transaction, concept.id)) {
            await requestRefresh(transaction, concept);
        }
    });
}

async function getTitleChanges(queryable: Queryable, concept: Concept, input: string): Promise<ConceptChanges> {
    const title = validateText(collapseWhitespace(input), LIMITS.conceptTitleCharacters);
    if (title === concept.title) {
        return {};
    }
    const matches = await listNameMatches(queryable, [getNameKey(title)]);
    const owner = matches.find((match) => match.kind === "title" && match.id !== concept.id);
    if (owner) {
        const code = owner.hidden ? "conceptTitleHidden" : "conceptTitleTaken";
        throw new ConceptError(code, `title has the key of concept "${owner.id}"`, {
            details: { conceptId: owner.id, title: owner.title },
        });
    }
    return { title, aliases: selectAliases(title, [concept.title, ...concept.aliases]) };
}

function getSummaryChanges(concept: Concept, input: string): ConceptChanges {
    const summary = normalizeText(input) === "" ? "" : validateText(input, LIMITS.conceptSummaryCharacters);
    return summary === concept.summary ? {} : { summary, isSummaryUserWritten: summary !== "", summaryArticleIds: [] };
}
