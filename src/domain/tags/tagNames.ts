import { normalizeText, validateText } from "@/domain/validateText";
import { LIMITS } from "@/models/limits";
import { countCodePoints } from "@/utils/text/codePoints";
import { collapseWhitespace } from "@/utils/text/collapseWhitespace";

const LEADING_NUMBER_SIGNS = /^[#＃\s]+/;

/** Removes a hashtag's number sign and collapses white space. */
export function normalizeTagName(input: string): string {
    return collapseWhitespace(normalizeText(input)).replace(LEADING_NUMBER_SIGNS, "");
}

/** Returns a typed name in normalized form. Throws `InputError` when it is empty or too long. */
export function validateTagName(input: string): string {
    return validateText(normalizeTagName(input), LIMITS.tagNameCharacters);
}

/** Normalizes names from a model or a file, and drops those that are empty or too long. */
export function filterValidTagNames(inputs: string[]): string[] {
    return inputs
        .map(normalizeTagName)
        .filter((name) => name !== "" && countCodePoints(name) <= LIMITS.tagNameCharacters);
}
