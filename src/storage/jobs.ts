import { getJobSubjectId, LANES_BY_STEP, PRIORITIES, type Job, type JobSubject, type Priority } from "@/models/job";
import type { EntityChange } from "@/models/recordTypes";
import type { SqlValue } from "@/models/sqliteDriver";
import type { Queryable, Transaction } from "@/storage/database";

type JobRow = Omit<Job, "isRegeneration"> & { isRegeneration: number };

type NewJob = JobSubject & Pick<Job, "step" | "priority"> & Partial<Pick<Job, "isRegeneration" | "createdAt">>;

export type JobChanges = Partial<
    Pick<
        Job,
        "step" | "state" | "priority" | "outputLang" | "attemptCount" | "nextAttemptAt" | "errorCode" | "createdAt"
    >
>;

/** The ID under which a change to the jobs of any number of subjects is reported. */
export const BULK_JOB_CHANGE_ID = "*";

/** Returns the jobs selected by `clauses`, the SQL that follows "FROM jobs". */
export async function selectJobs(queryable: Queryable, clauses: string, parameters: SqlValue[] = []): Promise<Job[]> {
    const rows = await queryable.selectRows<JobRow>(`SELECT * FROM jobs ${clauses}`, parameters);
    return rows.map((row) => ({ ...row, isRegeneration: row.isRegeneration === 1 }));
}

/** Returns the first job selected by `clauses`, or null. */
export async function selectFirstJob(
    queryable: Queryable,
    clauses: string,
    parameters: SqlValue[],
): Promise<Job | null> {
    const [job] = await selectJobs(queryable, `${clauses} LIMIT 1`, parameters);
    return job ?? null;
}

/** Returns null when the job has finished, or was replaced or deleted. */
export function findJobById(queryable: Queryable, jobId: string): Promise<Job | null> {
    return selectFirstJob(queryable, "WHERE id = ?", [jobId]);
}

/** Returns the article's job on this device, or null. */
export function findJobByArticleId(queryable: Queryable, articleId: string): Promise<Job | null> {
    return selectFirstJob(queryable, "WHERE articleId = ?", [articleId]);
}

/** Returns the concept's refresh job, or null. */
export function findJobByConceptId(queryable: Queryable, conceptId: string): Promise<Job | null> {
    return selectFirstJob(queryable, "WHERE conceptId = ?", [conceptId]);
}

/** Inserts a pending job and returns its ID. It replaces the subject's previous job and that job's results. */
async function enqueueJob(transaction: Transaction, job: NewJob): Promise<string> {
    const jobId = transaction.createId();
    await transaction.runStatement(
        `INSERT OR REPLACE INTO jobs (id, articleId, conceptId, step, lane, priority, isRegeneration, createdAt)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
        [
            jobId,
            job.articleId,
            job.conceptId,
            job.step,
            LANES_BY_STEP[job.step],
            job.priority,
            Number(job.isRegeneration ?? false),
            job.createdAt ?? transaction.timestamp,
        ],
    );
    reportJobChange(transaction, job, "insert");
    return jobId;
}

/** Enqueues the article at its first step, and returns the job's ID. */
export function enqueueArticleJob(
    transaction: Transaction,
    articleId: string,
    {
        priority = PRIORITIES.interactive,
        isRegeneration,
        createdAt,
    }: Partial<Pick<Job, "priority" | "isRegeneration" | "createdAt">> = {},
): Promise<string> {
    return enqueueJob(transaction, { articleId, conceptId: null, step: "index", priority, isRegeneration, createdAt });
}

/** Gives the concept one pending refresh. A running refresh becomes stale, and a more urgent priority is kept. */
export async function enqueueConceptRefresh(
    transaction: Transaction,
    conceptId: string,
    priority: Priority = PRIORITIES.interactive,
): Promise<void> {
    const previousJob = await findJobByConceptId(transaction, conceptId);
    await enqueueJob(transaction, {
        articleId: null,
        conceptId,
        step: "refreshConcept",
        priority: previousJob && previousJob.priority < priority ? previousJob.priority : priority,
    });
}

/** Moves the concept's refresh, if it has one, ahead of long documents and bulk work. */
export async function prioritizeConceptRefresh(transaction: Transaction, conceptId: string): Promise<void> {
    const job = await findJobByConceptId(transaction, conceptId);
    if (job && job.priority > PRIORITIES.interactive) {
        await updateJob(transaction, job, { priority: PRIORITIES.interactive, createdAt: transaction.timestamp });
    }
}

/** Applies `changes` to the job. A new step also moves it to that step's lane. */
export async function updateJob(
    transaction: Transaction,
    job: JobSubject & Pick<Job, "id">,
    changes: JobChanges,
): Promise<void> {
    const assignments = Object.entries(changes.step ? { ...changes, lane: LANES_BY_STEP[changes.step] } : changes);
    await transaction.runStatement(
        `UPDATE jobs SET ${assignments.map(([columnName]) => `${columnName} = ?`).join(", ")} WHERE id = ?`,
        [...assignments.map(([, value]) => value), job.id],
    );
    reportJobChange(transaction, job, "update");
}

/** Deletes the job with its results. */
export async function deleteJob(transaction: Transaction, job: Job): Promise<void> {
    await transaction.runStatement("DELETE FROM jobs WHERE id = ?", [job.id]);
    reportJobChange(transaction, job, "delete");
}

/** Deletes the concept's refresh job, if it has one. */
export async function deleteConceptJob(transaction: Transaction, conceptId: string): Promise<void> {
    const job = await findJobByConceptId(transaction, conceptId);
    if (job) {
        await deleteJob(transaction, job);
    }
}

/** Reports a statement that changed the jobs of any number of subjects. */
export function reportBulkJobChange(transaction: Transaction, operation: EntityChange["operation"]): void {
    transaction.reportChange({ type: "job", id: BULK_JOB_CHANGE_ID, operation });
}

/** Reports the change of a job under the ID of its article or concept. */
export function reportJobChange(transaction: Transaction, job: JobSubject, operation: EntityChange["operation"]): void {
    transaction.reportChange({ type: "job", id: getJobSubjectId(job), operation });
}
