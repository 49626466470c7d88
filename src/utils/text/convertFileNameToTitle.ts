/** Returns the name of a file without its extension, in readable form. */
export function convertFileNameToTitle(fileName: string): string {
    // Apple's file systems return names with decomposed accents and Hangul.
    return fileName
        .normalize("NFC")
        .replace(/\.\w+$/, "")
        .replaceAll("_", " ")
        .trim();
}
