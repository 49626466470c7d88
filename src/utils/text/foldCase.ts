/** Returns a key that is equal for texts that differ only in case or character width, such as "Straße" and "STRASSE". */
export function foldCase(text: string): string {
    // The round trip through upper case expands "ß" and unifies the two lower-case sigmas.
    return text.normalize("NFKC").toLowerCase().toUpperCase().toLowerCase();
}
