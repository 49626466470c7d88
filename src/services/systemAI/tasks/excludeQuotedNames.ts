/** Drops the names that occur in `sourceTexts`. A term that the article itself uses is never a wrong language. */
export function excludeQuotedNames(names: string[], sourceTexts: string[]): string[] {
    const sourceText = sourceTexts.join("\n").toLowerCase();
    return names.filter((name) => !sourceText.includes(name.toLowerCase()));
}
