import type { ProposedTag } from "@/models/systemAI";
import type { Queryable, Transaction } from "@/storage/database";

/** What an article's steps hand to later steps. */
export type StepResults = {
    /** The rendered page that the share extension supplied. */
    sharedHtml: string;
    /** Identifies the text and the corrections that the AI steps started from. */
    inputVersion: string;
    /** `text` covers the organized part of the article only. */
    translation: { title: string | null; text: string };
    summary: { title: string | null; points: string[]; isGenerated: boolean };
    tags: ProposedTag[];
};

/** A checkpoint wraps its result, so that a null result differs from a missing checkpoint. */
type JobResults = StepResults & Record<`checkpoint:${string}`, { result: unknown }>;

/** Returns the value that the job stored under `key`, or null. */
export async function findJobResult<Key extends keyof JobResults>(
    queryable: Queryable,
    jobId: string,
    key: Key,
): Promise<JobResults[Key] | null> {
    const row = await queryable.selectFirstRow<{ value: string }>(
        "SELECT value FROM jobResults WHERE jobId = ? AND key = ?",
        [jobId, key],
    );
    return row ? JSON.parse(row.value) : null;
}

/** Stores `value` until the job is deleted. */
export async function saveJobResult<Key extends keyof JobResults>(
    transaction: Transaction,
    jobId: string,
    key: Key,
    value: JobResults[Key],
): Promise<void> {
    await transaction.runStatement("INSERT OR REPLACE INTO jobResults (jobId, key, value) VALUES (?, ?, ?)", [
        jobId,
        key,
        JSON.stringify(value),
    ]);
}

/** Returns true when the job has stored a value under `key`, without reading the value. */
export async function hasJobResult(queryable: Queryable, jobId: string, key: keyof JobResults): Promise<boolean> {
    const row = await queryable.selectFirstRow("SELECT 1 FROM jobResults WHERE jobId = ? AND key = ?", [jobId, key]);
    return row !== null;
}
