import { InputError } from "@/models/errors";
import { countCodePoints } from "@/utils/text/codePoints";

const LINE_BREAKS = /\r\n?|[\u2028\u2029]/g;
// SQLite's C interface ends a string at NUL, so a control character would cut off the rest of the text.
const CONTROL_CHARACTERS = /[\u0000-\u0008\u000B\u000C\u000E-\u001F\uFEFF]/g;

/** Converts line breaks to "\n", and removes control characters and surrounding white space. */
export function normalizeText(text: string): string {
    return text.replace(LINE_BREAKS, "\n").replace(CONTROL_CHARACTERS, "").trim();
}

/** Returns user input in normalized form. Throws `InputError` when it is empty or longer than `characterLimit`. */
export function validateText(input: string, characterLimit: number): string {
    const text = normalizeText(input);
    if (text === "") {
        throw new InputError("textEmpty", "input must contain at least one visible character");
    }
    const characterCount = countCodePoints(text);
    if (characterCount > characterLimit) {
        throw new InputError(
            "textTooLong",
            `input has ${characterCount} characters, characterLimit is ${characterLimit}`,
            { details: { limit: characterLimit } },
        );
    }
    return text;
}
