import { updateConcept } from "@/domain/concepts/conceptRecords";
import { getContentWithoutArticles } from "@/domain/concepts/content/conceptContent";
import { requestRefresh } from "@/domain/concepts/content/requestRefresh";
import { deleteConceptLinks } from "@/domain/concepts/updateLinks";
import type { Concept, ConceptSource, LocatedExcerpt } from "@/models/concept";
import type { Priority } from "@/models/job";
import { getJoinRecordId } from "@/models/record";
import { deleteConceptBatches, deleteOrphanedBatches } from "@/storage/conceptBatches";
import { findConceptById, listConceptRedirects } from "@/storage/concepts";
import { getNextSourceOrdinal, hasSources } from "@/storage/conceptSources";
import type { Transaction } from "@/storage/database";
import { deleteConceptJob } from "@/storage/jobs";
import { deleteRecord, findRecord, insertRecord, updateRecord } from "@/storage/records";

type SourceKey = Pick<ConceptSource, "conceptId" | "articleId">;

/** Appends an article to the sources of a concept, or replaces its excerpt when it already is one. */
export async function saveSource(
    transaction: Transaction,
    { conceptId, articleId }: SourceKey,
    { excerpt, blockIndex }: LocatedExcerpt,
): Promise<void> {
    const id = getJoinRecordId(conceptId, articleId);
    const source = await findRecord(transaction, "conceptSource", id);
    if (!source) {
        const ordinal = await getNextSourceOrdinal(transaction, conceptId);
        const fields = { id, conceptId, articleId, ordinal, blockIndex, excerpt };
        await insertRecord(transaction, "conceptSource", fields, "system");
    } else if (source.excerpt !== excerpt || source.blockIndex !== blockIndex) {
        await updateRecord(transaction, "conceptSource", id, { excerpt, blockIndex }, "system");
    }
}

/** Removes a source and everything that its concept derived from it. The caller updates the article's links. */
export async function removeSource(
    transaction: Transaction,
    { conceptId, articleId }: SourceKey,
    priority?: Priority,
): Promise<void> {
    await deleteRecord(transaction, "conceptSource", getJoinRecordId(conceptId, articleId), "system");
    const concept = await findConceptById(transaction, conceptId);
    if (!concept || concept.mergedInto !== null) {
        return;
    }
    if (!(await hasSources(transaction, conceptId))) {
        await removeEmptyConcept(transaction, concept);
        return;
    }
    await updateConcept(transaction, concept, getContentWithoutArticles(concept, [articleId]), "system");
    await deleteOrphanedBatches(transaction, conceptId);
    await requestRefresh(transaction, concept, priority);
}

/** Deletes a concept that has no sources. A hidden one keeps its names, so that it is never created again. */
export async function removeEmptyConcept(transaction: Transaction, concept: Concept): Promise<void> {
    await deleteConceptLinks(transaction, concept.id);
    await deleteConceptBatches(transaction, concept.id);
    await deleteConceptJob(transaction, concept.id);
    if (concept.hidden && concept.mergedInto === null) {
        const emptyContent = { keyPoints: [], summary: "", summaryArticleIds: [], isSummaryUserWritten: false };
        await updateConcept(transaction, concept, emptyContent, "system");
        return;
    }
    await deleteRecord(transaction, "concept", concept.id, "system");
    for (const redirect of await listConceptRedirects(transaction, concept.id)) {
        await removeEmptyConcept(transaction, redirect);
    }
}
