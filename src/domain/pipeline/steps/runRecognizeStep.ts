import { writeArticleText } from "@/domain/articles/writeArticleText";
import { joinPdfPages } from "@/domain/extraction/joinPdfPages";
import { joinWrappedLines } from "@/domain/extraction/joinWrappedLines";
import { normalizeExtractedText } from "@/domain/extraction/normalizeExtractedText";
import { getArticleFileUri, readPdfPages } from "@/domain/pipeline/steps/articleFiles";
import type { JobContext } from "@/domain/pipeline/workerTypes";
import type { Article } from "@/models/article";
import { ModelError, ProcessingError } from "@/models/errors";
import { runWithTimeout } from "@/utils/async/runWithTimeout";
import { hasWords } from "@/utils/text/hasWords";

const RECOGNITION_TIMEOUT_MS = 60_000;
/** Includes the download of the language's speech assets. */
const TRANSCRIPTION_TIMEOUT_MS = 3_600_000;

const EMPTY_RESULT_CODES = { photo: "photoWithoutText", audio: "audioWithoutSpeech", pdf: "pdfWithoutText" } as const;

/** Obtains the text of a photo, a recording or scanned PDF pages. None of them needs the language model. */
export async function runRecognizeStep(context: JobContext, article: Article): Promise<void> {
    const kind = article.kind === "photo" || article.kind === "audio" ? article.kind : "pdf";
    const recognizeFile = { photo: recognizePhoto, audio: transcribeRecording, pdf: recognizePdf }[kind];
    const text = normalizeExtractedText(
        await recognizeFile(context, await getArticleFileUri(context, article), article),
    );
    if (!hasWords(text)) {
        throw new ProcessingError(EMPTY_RESULT_CODES[kind], `The file with fileRef "${article.fileRef}" has no text`);
    }
    await context.completeStep(async (transaction) => {
        await writeArticleText(transaction, article.id, { title: "", text }, "system");
        return { step: "detectLanguage" };
    });
}

async function recognizePhoto(context: JobContext, fileUri: string): Promise<string> {
    return joinWrappedLines(await recognizeImage(context, { fileUri }));
}

async function recognizePdf(context: JobContext, fileUri: string): Promise<string> {
    const pageTexts = [...(await readPdfPages(context, fileUri))];
    for (const [pdfPageIndex, pageText] of pageTexts.entries()) {
        if (!hasWords(pageText)) {
            pageTexts[pdfPageIndex] = await context.runWithCheckpoint(`page:${pdfPageIndex}`, () =>
                recognizeImage(context, { fileUri, pdfPageIndex }),
            );
            context.reportProgress((pdfPageIndex + 1) / pageTexts.length);
        }
    }
    return joinPdfPages(pageTexts);
}

async function recognizeImage(
    context: JobContext,
    request: { fileUri: string; pdfPageIndex?: number },
): Promise<string> {
    await context.throwIfPreempted();
    return runRecognizer(context, RECOGNITION_TIMEOUT_MS, (signal) =>
        context.services.systemAI.recognizeText(request, signal),
    );
}

function transcribeRecording(context: JobContext, fileUri: string, { spokenLang }: Article): Promise<string> {
    const languageTag = spokenLang ?? context.services.getDeviceLanguageTag();
    return runRecognizer(context, TRANSCRIPTION_TIMEOUT_MS, (signal) =>
        context.services.systemAI.transcribeAudio({ fileUri, languageTag }, signal),
    );
}

function runRecognizer(
    { signal }: JobContext,
    timeoutMs: number,
    recognize: (signal: AbortSignal) => Promise<string>,
): Promise<string> {
    return runWithTimeout(recognize, {
        timeoutMs,
        signal,
        createError: (reason) => new ModelError(reason, `The recognizer was interrupted with reason "${reason}"`),
    });
}
