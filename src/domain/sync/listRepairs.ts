import { splitJoinRecordId } from "@/models/record";
import type { DeletedVersion, LiveVersion, RecordVersion } from "@/models/recordVersion";
import type { PendingRepair, RepairKind } from "@/storage/pendingRepairs";

export type MergeSource = "pull" | "backup";

export type MergeOutcome = { local: RecordVersion | null; incoming: RecordVersion; merged: RecordVersion };

/** Returns the repairs that are due after a merge has changed a record. */
export function listRepairs(outcome: MergeOutcome, source: MergeSource): PendingRepair[] {
    const { merged } = outcome;
    return [
        ...(merged.deleted ? listDeletionRepairs(merged) : listWriteRepairs(merged)),
        ...(source === "pull" ? listLostSourceRepairs(outcome) : listMissingPageRepairs(outcome)),
    ];
}

function listWriteRepairs({ type, record }: LiveVersion): PendingRepair[] {
    switch (type) {
        case "article":
            return createRepairs(record.id, "searchIndex", "orphanedSources", "duplicateArticle");
        case "correction":
            return createRepairs(record.articleId, "deletedArticle");
        case "tag":
        case "concept":
            return createRepairs(record.id, type);
        case "articleTag":
            return [...createRepairs(record.articleId, "deletedArticle"), ...createRepairs(record.tagId, "tag")];
        case "conceptSource":
            return [
                ...createRepairs(record.articleId, "deletedArticle", "orphanedSources"),
                ...createRepairs(record.conceptId, "concept"),
            ];
        case "conceptLink":
            return [...createRepairs(record.fromId, "concept"), ...createRepairs(record.toId, "concept")];
        case "chatThread":
            return [];
        case "chatMessage":
            return createRepairs(record.threadId, "deletedThread");
    }
}

function listDeletionRepairs({ type, record }: DeletedVersion): PendingRepair[] {
    switch (type) {
        case "article":
            return createRepairs(record.id, "searchIndex", "deletedArticle");
        case "chatThread":
            return createRepairs(record.id, "deletedThread");
        case "concept":
            return createRepairs(record.id, "concept");
        case "conceptLink":
            return splitJoinRecordId(record.id).flatMap((conceptId) => createRepairs(conceptId, "concept"));
        case "conceptSource":
            return createRepairs(splitJoinRecordId(record.id)[0], "concept");
        default:
            return [];
    }
}

/** An article can be left without sources by a deleted source, or by an edit that revives only the article. */
function listLostSourceRepairs({ local, merged }: MergeOutcome): PendingRepair[] {
    if (merged.type === "article" && !merged.deleted && local?.deleted) {
        return createRepairs(merged.record.id, "lostSources");
    }
    if (merged.deleted && local?.type === "conceptSource" && !local.deleted) {
        return createRepairs(local.record.articleId, "lostSources");
    }
    return [];
}

/** A backup holds no jobs, so the first refresh of a concept that was still queued has to be requested again. */
function listMissingPageRepairs({ merged }: MergeOutcome): PendingRepair[] {
    const isEmptyConcept = merged.type === "concept" && !merged.deleted && merged.record.keyPoints.length === 0;
    return isEmptyConcept ? createRepairs(merged.record.id, "conceptRefresh") : [];
}

function createRepairs(recordId: string, ...kinds: RepairKind[]): PendingRepair[] {
    return kinds.map((kind) => ({ kind, recordId }));
}
