/** Creates a case-insensitive pattern that matches any of the regular expression sources in `alternatives`. */
export function createPhrasePattern(alternatives: string[], { before = "", after = "" } = {}): RegExp {
    return new RegExp(`${before}(?:${alternatives.join("|")})${after}`, "i");
}
