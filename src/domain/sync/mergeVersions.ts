import { repairArticleJobs } from "@/domain/articles/repairArticleJobs";
import { listRepairs, type MergeOutcome, type MergeSource } from "@/domain/sync/listRepairs";
import { recoverDiscardedWork } from "@/domain/sync/recoverDiscardedWork";
import { replaceClonedDeviceId } from "@/domain/sync/replaceClonedDeviceId";
import { compareVersions, resolveConflict, stampAfter } from "@/domain/sync/resolveConflict";
import { getOrganizedText } from "@/models/article";
import type { EntityChange, RecordType } from "@/models/recordTypes";
import { isSameKind, TRANSFER_ORDER, type RecordVersion } from "@/models/recordVersion";
import { hasSources } from "@/storage/conceptSources";
import type { Transaction } from "@/storage/database";
import { addOutboxEntries, listUnpushedIds, removeOutboxEntries } from "@/storage/outbox";
import { addConceptRepairsForArticles, addPendingRepairs } from "@/storage/pendingRepairs";
import { getParentIds } from "@/storage/recordRows";
import { findVersions, saveVersions } from "@/storage/recordVersions";

/**
 * Merges a batch of validated versions into the library. Merging a version again changes nothing.
 * Call `runPendingRepairs` after the last batch, to restore the rules that span several records.
 */
export async function mergeVersions(
    transaction: Transaction,
    versions: RecordVersion[],
    source: MergeSource,
): Promise<void> {
    const changedOutcomes: MergeOutcome[] = [];
    for (const kind of TRANSFER_ORDER) {
        const versionsOfKind = versions.filter((version) => isSameKind(version, kind));
        if (versionsOfKind.length > 0) {
            changedOutcomes.push(...(await mergeVersionsOfType(transaction, kind.type, versionsOfKind, source)));
        }
    }
    if (changedOutcomes.length === 0) {
        return;
    }
    await addPendingRepairs(
        transaction,
        changedOutcomes.flatMap((outcome) => listRepairs(outcome, source)),
    );
    await addConceptRepairsForArticles(
        transaction,
        changedOutcomes.filter(hasChangedText).map(({ merged }) => merged.record.id),
    );
    if (source === "pull") {
        await replaceClonedDeviceId(transaction, changedOutcomes);
    }
    // Jobs cannot wait for the repairs: a step in flight must not commit a result for text that was just replaced.
    await repairArticleJobs(transaction, [...new Set(changedOutcomes.flatMap(listProcessedArticleIds))]);
}

/** Returns the outcomes that changed a local record. */
async function mergeVersionsOfType(
    transaction: Transaction,
    type: RecordType,
    versions: RecordVersion[],
    source: MergeSource,
): Promise<MergeOutcome[]> {
    const incomingVersions = keepLatestVersions(versions);
    const localVersions = await findVersions(transaction, type, [...incomingVersions.keys()]);
    const outcomes: MergeOutcome[] = [];
    for (const [id, incoming] of incomingVersions) {
        const local = localVersions.get(id) ?? null;
        outcomes.push({ local, incoming, merged: local ? await mergeVersion(transaction, local, incoming) : incoming });
    }

    const changedOutcomes = outcomes.filter(({ local, merged }) => !local || compareVersions(local, merged) !== 0);
    await saveVersions(
        transaction,
        type,
        changedOutcomes.map(({ merged }) => merged),
    );
    changedOutcomes.forEach((outcome) => transaction.reportChange(getEntityChange(outcome)));

    if (source === "backup") {
        await enqueuePushes(transaction, type, changedOutcomes);
        return changedOutcomes;
    }
    const unpushedIds = await listUnpushedIds(transaction, type, [...localVersions.keys()]);
    const acceptedIds = outcomes
        .filter(({ incoming, merged }) => merged === incoming)
        .map(({ merged }) => merged.record.id);
    await removeOutboxEntries(transaction, type, acceptedIds);
    await enqueuePushes(
        transaction,
        type,
        changedOutcomes.filter(({ incoming, merged }) => merged !== incoming),
    );
    await recoverDiscardedWork(transaction, outcomes, unpushedIds);
    return changedOutcomes;
}

function keepLatestVersions(versions: RecordVersion[]): Map<string, RecordVersion> {
    const versionsById = new Map<string, RecordVersion>();
    for (const version of versions) {
        const previous = versionsById.get(version.record.id);
        if (!previous || compareVersions(previous, version) < 0) {
            versionsById.set(version.record.id, version);
        }
    }
    return versionsById;
}

async function mergeVersion(
    transaction: Transaction,
    local: RecordVersion,
    incoming: RecordVersion,
): Promise<RecordVersion> {
    const merged = resolveConflict(local, incoming);
    const liveVersion = [local, incoming].find((version) => !version.deleted);
    if (merged.type !== "concept" || !merged.deleted || !liveVersion) {
        return merged;
    }
    // A concept is deleted only for lack of sources, so a source that the deleting device had not seen keeps it.
    return (await hasSources(transaction, merged.record.id)) ? stampAfter(liveVersion, merged) : merged;
}

async function enqueuePushes(transaction: Transaction, type: RecordType, outcomes: MergeOutcome[]): Promise<void> {
    for (const deleted of [false, true]) {
        const recordIds = outcomes
            .filter(({ merged }) => merged.deleted === deleted)
            .map(({ merged }) => merged.record.id);
        if (recordIds.length > 0) {
            await addOutboxEntries(transaction, { type, deleted }, recordIds);
        }
    }
}

function getEntityChange({ local, merged }: MergeOutcome): EntityChange {
    const liveOperation = local && !local.deleted ? "update" : "insert";
    return {
        type: merged.type,
        id: merged.record.id,
        operation: merged.deleted ? "delete" : liveOperation,
        parentIds: [...getParentIds(local?.record ?? {}), ...getParentIds(merged.record)],
    };
}

function hasChangedText({ local, merged }: MergeOutcome): boolean {
    return findOrganizedText(local) !== findOrganizedText(merged);
}

function findOrganizedText(version: RecordVersion | null): string | null {
    return version?.type === "article" && !version.deleted ? getOrganizedText(version.record) : null;
}

function listProcessedArticleIds({ local, merged }: MergeOutcome): string[] {
    const version = merged.deleted && local ? local : merged;
    if (version.type === "article") {
        return [version.record.id];
    }
    return version.type === "correction" && !version.deleted ? [version.record.articleId] : [];
}
