import {
    getUserWrittenContent,
    listCitedArticleIds,
    listUsedArticleIds,
} from "@/domain/concepts/content/conceptContent";
import { absorbConcept } from "@/domain/concepts/merging/absorbConcept";
import { findMergeRoot } from "@/domain/concepts/merging/mergeRoots";
import type { MergeOutcome } from "@/domain/sync/listRepairs";
import type { Concept } from "@/models/concept";
import type { Tag } from "@/models/tag";
import { listRemovedArticleIds } from "@/storage/conceptTombstones";
import type { Transaction } from "@/storage/database";
import { addPendingRepairs } from "@/storage/pendingRepairs";
import { findRecord, updateRecord } from "@/storage/records";

/**
 * Redoes the background work on concepts and tags that lost a conflict, on top of the version that won.
 * `unpushedIds` are the records that had a local change when their version was pulled.
 */
export async function recoverDiscardedWork(
    transaction: Transaction,
    outcomes: MergeOutcome[],
    unpushedIds: string[],
): Promise<void> {
    for (const { local, incoming, merged } of outcomes) {
        if (!local || merged.deleted) {
            continue;
        }
        const mayBeConcurrent =
            unpushedIds.includes(merged.record.id) || local.record.userUpdatedAt !== incoming.record.userUpdatedAt;
        const discardedVersions = mayBeConcurrent ? [local, incoming].filter((version) => version !== merged) : [];
        for (const discarded of discardedVersions.filter((version) => !version.deleted)) {
            if (merged.type === "concept" && discarded.type === "concept") {
                await recoverKeyPoints(transaction, merged.record, discarded.record);
                await recoverAutomaticMerge(transaction, "concept", merged.record, discarded.record);
            } else if (merged.type === "tag" && discarded.type === "tag") {
                await recoverAutomaticMerge(transaction, "tag", merged.record, discarded.record);
            }
        }
        if (local.type === "concept" && incoming.type === "concept" && !local.deleted && !incoming.deleted) {
            await recoverMergedSummary(transaction, [local.record, incoming.record]);
        }
    }
}

/** Moves a summary that the user wrote on one device to the concept that a second device has merged its own into. */
async function recoverMergedSummary(transaction: Transaction, versions: Concept[]): Promise<void> {
    const edited = versions.find((version) => version.mergedInto === null && version.isSummaryUserWritten);
    const targetId = versions.find((version) => !version.userEdited)?.mergedInto;
    if (!edited || !targetId) {
        return;
    }
    const concept = await findRecord(transaction, "concept", edited.id);
    const target = await findMergeRoot(transaction, targetId);
    if (concept && target && target.id !== concept.id) {
        await absorbConcept(transaction, concept, target, "system");
    }
}

/** Requests a refresh when the discarded page cited a current source that the kept page was not generated from. */
async function recoverKeyPoints(transaction: Transaction, kept: Concept, discarded: Concept): Promise<void> {
    const coveredIds = new Set(listUsedArticleIds(kept));
    const uncoveredIds = listCitedArticleIds(discarded.keyPoints).filter((articleId) => !coveredIds.has(articleId));
    if (uncoveredIds.length === 0) {
        return;
    }
    const removedIds = await listRemovedArticleIds(transaction, kept.id, uncoveredIds);
    if (removedIds.length < uncoveredIds.length) {
        await addPendingRepairs(transaction, [{ kind: "conceptRefresh", recordId: kept.id }]);
    }
}

/**
 * One device merged a record into another of the same name, and moved its articles there, while the user edited it on
 * a second device. Merging in the opposite direction keeps both the edit and the articles.
 */
async function recoverAutomaticMerge(
    transaction: Transaction,
    type: "concept" | "tag",
    kept: Concept | Tag,
    discarded: Concept | Tag,
): Promise<void> {
    const lostToUserEdit = discarded.userUpdatedAt < Math.min(discarded.updatedAt, kept.userUpdatedAt);
    if (discarded.mergedInto === null || kept.mergedInto !== null || !lostToUserEdit) {
        return;
    }
    const target = await findRecord(transaction, type, discarded.mergedInto);
    if (target?.mergedInto === null && target.userUpdatedAt === 0) {
        // A merged concept has no sources, so it must not keep the points and the summary generated from them.
        const content = "keyPoints" in target ? getUserWrittenContent(target) : {};
        await updateRecord(transaction, type, target.id, { ...content, mergedInto: kept.id }, "system");
        await addPendingRepairs(transaction, [{ kind: type, recordId: target.id }]);
    }
}
