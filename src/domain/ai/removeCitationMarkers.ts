const CITATION_MARKERS = /\s*(?<!\w)\[\d+(?:, ?\d+)*\]/g;

/** Removes numbers such as "[2]" from generated text. They index the prompt, and would pass for the app's citations. */
export function removeCitationMarkers(text: string): string {
    return text.replace(CITATION_MARKERS, "");
}
