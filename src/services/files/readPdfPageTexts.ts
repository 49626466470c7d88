import { extractTextFromPage, getPageCount, isPasswordProtected } from "expo-pdf-text-extract";

import { ProcessingError } from "@/models/errors";

/** Returns the text layer of each page. Rejects with `ProcessingError` "pdfPasswordProtected" or "pdfCorrupt". */
export async function readPdfPageTexts(fileUri: string): Promise<string[]> {
    function throwCorruptPdfError(cause: unknown): never {
        throw new ProcessingError("pdfCorrupt", `Cannot parse the PDF at fileUri "${fileUri}"`, { cause });
    }

    if (await isPasswordProtected(fileUri).catch(throwCorruptPdfError)) {
        throw new ProcessingError("pdfPasswordProtected", `The PDF at fileUri "${fileUri}" requires a password`);
    }
    const pageCount = await getPageCount(fileUri).catch(throwCorruptPdfError);
    const pageTexts: string[] = [];
    for (let pageNumber = 1; pageNumber <= pageCount; pageNumber += 1) {
        pageTexts.push(await extractTextFromPage(fileUri, pageNumber).catch(throwCorruptPdfError));
    }
    return pageTexts;
}
