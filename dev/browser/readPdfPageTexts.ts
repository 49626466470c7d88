import { ProcessingError } from "@/models/errors";

/** Reads the text layer of each page with PDF.js, which is loaded on first use. */
export async function readPdfPageTexts(fileUri: string): Promise<string[]> {
    const [{ extractText }, response] = await Promise.all([importPdfLibrary(), fetch(fileUri)]);
    try {
        const { text } = await extractText(new Uint8Array(await response.arrayBuffer()));
        return text;
    } catch (cause) {
        const code = /password/i.test(String(cause)) ? "pdfPasswordProtected" : "pdfCorrupt";
        throw new ProcessingError(code, "PDF.js could not open the file at fileUri", { cause });
    }
}
