const UNTRANSLATED_MARKER = "[Untranslated] ";

/** Labels text that the stand-in returns in place of a translation. */
export function addUntranslatedMarker(text: string): string {
    return UNTRANSLATED_MARKER + text;
}

/** Removes every label, so that it is not mistaken for a frequent phrase. */
export function removeUntranslatedMarkers(text: string): string {
    return text.replaceAll(UNTRANSLATED_MARKER, "");
}
