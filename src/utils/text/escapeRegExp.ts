/** Returns the source of a pattern that matches `text` literally. Hermes has no `RegExp.escape`. */
export function escapeRegExp(text: string): string {
    return text.replace(/[\\^$.*+?()[\]{}|]/g, "\\$&");
}
