import type { JobContext } from "@/domain/pipeline/workerTypes";
import type { Article } from "@/models/article";
import { ProcessingError } from "@/models/errors";
import { runWithTimeout } from "@/utils/async/runWithTimeout";

const PDF_TIMEOUT_MS = 300_000;

/** Returns the URI of the article's PDF, photo or recording. Throws when the file is on another device. */
export async function getArticleFileUri({ services }: JobContext, { fileRef }: Article): Promise<string> {
    const fileUri = fileRef === null ? null : await services.files.findFileUri(fileRef);
    if (fileUri === null) {
        throw new ProcessingError("fileMissing", `No file on this device has fileRef "${fileRef}"`);
    }
    return fileUri;
}

/** Returns the text layer of each page of the PDF at `fileUri`. */
export function readPdfPages({ services, signal }: JobContext, fileUri: string): Promise<string[]> {
    return runWithTimeout(() => services.pdfReader.readPageTexts(fileUri), {
        timeoutMs: PDF_TIMEOUT_MS,
        signal,
        createError: (reason) => new ProcessingError("unexpected", `readPageTexts ended with reason "${reason}"`),
    });
}
