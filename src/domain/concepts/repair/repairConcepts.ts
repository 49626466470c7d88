import { indexConcept, updateConcept } from "@/domain/concepts/conceptRecords";
import { getContentWithoutArticles, listUsedArticleIds } from "@/domain/concepts/content/conceptContent";
import { requestRefresh } from "@/domain/concepts/content/requestRefresh";
import { repairLinks } from "@/domain/concepts/repair/repairLinks";
import { repairMerges } from "@/domain/concepts/repair/repairMerges";
import { relocateExcerpt } from "@/domain/concepts/sources/relocateExcerpt";
import { removeEmptyConcept, saveSource } from "@/domain/concepts/sources/sourceRecords";
import { deleteConceptLinks } from "@/domain/concepts/updateLinks";
import type { Concept } from "@/models/concept";
import { PRIORITIES } from "@/models/job";
import { deleteOrphanedBatches } from "@/storage/conceptBatches";
import { findConceptById, listConceptRedirects } from "@/storage/concepts";
import { hasSources, hasUnsummarizedLocalSource, listMisalignedSources } from "@/storage/conceptSources";
import { hasRemovedSources, listRemovedArticleIds, listSourcesOfDeletedArticles } from "@/storage/conceptTombstones";
import type { Queryable, Transaction } from "@/storage/database";
import { findJobByConceptId } from "@/storage/jobs";
import { deleteRecord, findRecord } from "@/storage/records";
import { getSettings } from "@/storage/settings";
import { getSyncState } from "@/storage/syncState";
import { findTombstone } from "@/storage/tombstones";

/**
 * Restores the invariants of concepts whose records, sources, links or articles a pull or a restore has written.
 * It changes no record of a consistent concept. A missing record may still arrive, so only a tombstone removes data.
 */
export async function repairConcepts(transaction: Transaction, conceptIds: string[]): Promise<void> {
    const { deviceId } = await getSettings(transaction);
    for (const conceptId of conceptIds) {
        const concept = await findConceptById(transaction, conceptId);
        if (concept) {
            await indexConcept(transaction, concept);
            await repairConcept(transaction, conceptId, deviceId);
        } else if (await findTombstone(transaction, "concept", conceptId)) {
            await deleteConceptLinks(transaction, conceptId);
            for (const redirect of await listConceptRedirects(transaction, conceptId)) {
                await repairConcept(transaction, redirect.id, deviceId);
            }
        }
    }
}

async function repairConcept(transaction: Transaction, conceptId: string, deviceId: string): Promise<void> {
    const concept = await repairMerges(transaction, conceptId);
    if (!concept) {
        return;
    }
    const hasRepairedSources = await repairSources(transaction, concept);
    const usedArticleIds = listUsedArticleIds(concept);
    const removedArticleIds = await listRemovedArticleIds(transaction, concept.id, usedArticleIds);
    if (!(await hasSources(transaction, concept.id))) {
        const hasLostSources = removedArticleIds.length > 0 || (await hasRemovedSources(transaction, concept.id));
        // The remaining sources can be on a page that an interrupted pull has not reached.
        if (hasLostSources && !(await getSyncState(transaction)).isPullIncomplete) {
            await removeEmptyConcept(transaction, concept);
        }
        return;
    }
    await updateConcept(transaction, concept, getContentWithoutArticles(concept, removedArticleIds), "system");
    await deleteOrphanedBatches(transaction, concept.id);
    await repairLinks(transaction, concept.id);
    if (hasRepairedSources || removedArticleIds.length > 0 || (await hasStaleRefresh(transaction, concept, deviceId))) {
        await requestRefresh(transaction, concept, PRIORITIES.bulk);
    }
}

/** Removes the sources of deleted articles and quotes changed articles again. Returns true when it changed any. */
async function repairSources(transaction: Transaction, concept: Concept): Promise<boolean> {
    const sources = [
        ...(await listSourcesOfDeletedArticles(transaction, concept.id)),
        ...(await listMisalignedSources(transaction, concept.id)),
    ];
    for (const source of sources) {
        const article = await findRecord(transaction, "article", source.articleId);
        const excerpt = article && relocateExcerpt(article, concept, source);
        if (excerpt) {
            await saveSource(transaction, source, excerpt);
        } else {
            await deleteRecord(transaction, "conceptSource", source.id, "system");
        }
    }
    return sources.length > 0;
}

/**
 * A queued refresh may have read the records from before the pull. A finished one may have been replaced by another
 * device's version, which lacks a source that this device added.
 */
async function hasStaleRefresh(queryable: Queryable, concept: Concept, deviceId: string): Promise<boolean> {
    if (await findJobByConceptId(queryable, concept.id)) {
        return true;
    }
    return !concept.userEdited && hasUnsummarizedLocalSource(queryable, concept, deviceId);
}
