import { normalizeText } from "@/domain/validateText";
import { ProcessingError } from "@/models/errors";
import { LIMITS } from "@/models/limits";
import { countCodePoints } from "@/utils/text/codePoints";

const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

/** Returns true when `text` has more than white space and punctuation. */
export function hasWords(text: string): boolean {
    return LETTER_OR_DIGIT.test(text);
}

/** Returns the text of a file in its stored form. Throws `ProcessingError` when it exceeds the limit. */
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
