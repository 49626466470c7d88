const REPLACEMENT_CORRECTION = /([\p{L}\p{N}]+)["”]?,? not ["“]?([\p{L}\p{N}]+)/u;

/** Applies each correction of the form "… 1989, not 1998" to `text`. Other corrections need a language model. */
export function applyCorrections(text: string, corrections: string[]): string {
    return corrections.reduce((correctedText, correction) => {
        const [, correctWord, incorrectWord] = REPLACEMENT_CORRECTION.exec(correction) ?? [];
        return correctWord
            ? correctedText.replace(/[\p{L}\p{N}]+/gu, (word) => (word === incorrectWord ? correctWord : word))
            : correctedText;
    }, text);
}
