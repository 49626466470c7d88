import { normalizeText } from "@/domain/validateText";
import { ProcessingError } from "@/models/errors";
import { LIMITS } from "@/models/limits";
import { countCodePoints } from "@/utils/text/codePoints";

/** Returns the text of a page or a file in its stored form. Throws `ProcessingError` when it exceeds the limit. */
export function normalizeExtractedText(input: string): string {
    const text = normalizeText(input);
    const characterCount = countCodePoints(text);
    if (characterCount > LIMITS.extractedCharacters) {
        throw new ProcessingError(
            "extractedTextTooLong",
            `characterCount ${characterCount} exceeds ${LIMITS.extractedCharacters}`,
        );
    }
    return text;
}
