import { StepInterruptedError } from "@/domain/pipeline/StepInterruptedError";
import type { JobContext } from "@/domain/pipeline/workerTypes";
import type { Article } from "@/models/article";
import type { Language } from "@/models/language";
import { LIMITS } from "@/models/limits";
import { listCorrections } from "@/storage/corrections";
import { findJobResult, type StepResults } from "@/storage/jobResults";
import { truncateCodePoints } from "@/utils/text/codePoints";

/** The cut moves back to a line break by at most this many characters. */
const MAX_CUT_SHIFT = 5_000;

/** What every AI step passes to the model. `title` and `text` are translated once the translation step has run. */
export type StepInput = { title: string; text: string; outputLang: Language; corrections: string[] };

/** Reads the organized part of the article's text, with its title, corrections and the job's output language. */
export async function loadStepInput({ database, job }: JobContext, article: Article): Promise<StepInput> {
    if (job.outputLang === null) {
        throw new Error(`Job "${job.id}" reached step "${job.step}" without an outputLang`);
    }
    const translation = await findJobResult(database, job.id, "translation");
    const corrections = await listCorrections(database, [article.id]);
    return {
        title: translation?.title ?? article.originalTitle ?? article.title,
        text: translation?.text ?? article.originalText.slice(0, getOrganizedLength(article.originalText)),
        outputLang: job.outputLang,
        corrections: corrections.map(({ text }) => text),
    };
}

/** Returns the result of an earlier step. It is missing only when the job has been deleted or replaced. */
export async function loadStepResult<Key extends keyof StepResults>(
    { database, job }: JobContext,
    key: Key,
): Promise<StepResults[Key]> {
    const result = await findJobResult(database, job.id, key);
    if (result === null) {
        throw new StepInterruptedError(`Job "${job.id}" no longer has the result "${key}"`);
    }
    return result;
}

/** Returns the UTF-16 length of the prefix of `text` that the AI steps cover. */
export function getOrganizedLength(text: string): number {
    const maxLength = truncateCodePoints(text, LIMITS.organizedCharacters).length;
    const lineBreakIndex = text.lastIndexOf("\n", maxLength);
    return maxLength < text.length && maxLength - lineBreakIndex <= MAX_CUT_SHIFT ? lineBreakIndex : maxLength;
}
