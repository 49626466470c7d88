/** Returns `text` as one trimmed line, with each run of white space or zero-width spaces reduced to one space. */
export function collapseWhitespace(text: string): string {
    return text.replace(/[\s\u200B]+/g, " ").trim();
}
