import { runConceptRefreshStep } from "@/domain/pipeline/steps/runConceptRefreshStep";
import { runExtractStep } from "@/domain/pipeline/steps/runExtractStep";
import { runFetchStep } from "@/domain/pipeline/steps/runFetchStep";
import { runIndexStep } from "@/domain/pipeline/steps/runIndexStep";
import { runLanguageDetectionStep } from "@/domain/pipeline/steps/runLanguageDetectionStep";
import { runLinkStep } from "@/domain/pipeline/steps/runLinkStep";
import { runRecognizeStep } from "@/domain/pipeline/steps/runRecognizeStep";
import { runSummarizeStep } from "@/domain/pipeline/steps/runSummarizeStep";
import { runTagStep } from "@/domain/pipeline/steps/runTagStep";
import { runTranslateStep } from "@/domain/pipeline/steps/runTranslateStep";
import { StepInterruptedError } from "@/domain/pipeline/StepInterruptedError";
import type { JobContext } from "@/domain/pipeline/workerTypes";
import type { Article } from "@/models/article";
import { getJobSubjectId, type JobStep } from "@/models/job";
import { findRecord } from "@/storage/records";

type ArticleStep = (context: JobContext, article: Article) => Promise<void>;

const ARTICLE_STEPS: Record<Exclude<JobStep, "refreshConcept">, ArticleStep> = {
    index: runIndexStep,
    fetch: runFetchStep,
    extract: runExtractStep,
    recognize: runRecognizeStep,
    detectLanguage: runLanguageDetectionStep,
    translate: runTranslateStep,
    summarize: runSummarizeStep,
    tag: runTagStep,
    link: runLinkStep,
};

/** Runs the job's current step. Every step ends by calling `context.completeStep`, or rejects. */
export async function runStep(context: JobContext): Promise<void> {
    const { job, database } = context;
    const subjectId = getJobSubjectId(job);
    if (job.step === "refreshConcept") {
        return runConceptRefreshStep(context, subjectId);
    }
    const article = await findRecord(database, "article", subjectId);
    if (!article) {
        throw new StepInterruptedError(`The article of job "${job.id}" was deleted`);
    }
    return ARTICLE_STEPS[job.step](context, article);
}
