import { normalizeExtractedText } from "@/domain/extraction/normalizeExtractedText";
import { ProcessingError } from "@/models/errors";

/** U+FFFD, or a three-byte UTF-8 sequence of a CJK character that was decoded as windows-1252. */
const DECODING_ERROR = /\uFFFD|[ã-í][\u0080-\u00BFŒœŠšŸŽžƒˆ˜\u2013-\u203A€™]{2}/g;
const MAX_DECODING_ERROR_RATIO = 0.01;

/** Returns the text of a page in normalized form. Throws `ProcessingError` when it is empty, too long or garbled. */
export function validateExtractedText(extractedText: string): string {
    const text = normalizeExtractedText(extractedText);
    if (text === "") {
        throw new ProcessingError("pageNotArticle", "extractedText is empty");
    }
    const errorCount = text.match(DECODING_ERROR)?.length ?? 0;
    if (errorCount > text.length * MAX_DECODING_ERROR_RATIO) {
        const message = `extractedText has ${errorCount} decoding errors in ${text.length} characters`;
        throw new ProcessingError("pageUndecodable", message);
    }
    return text;
}
