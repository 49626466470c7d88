const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

/** Returns true when `text` has more than white space and punctuation. */
export function hasWords(text: string): boolean {
    return LETTER_OR_DIGIT.test(text);
}
