/** The directory names and headings of an export, in the interface language. */
export type NoteLabels = Record<
    "concepts" | "articles" | "keyPoints" | "summary" | "related" | "sources" | "text" | "original" | "untitled",
    string
>;

export type NoteContext = { labels: NoteLabels; namesById: Map<string, string> };

/** Returns the [[link]] to the note of a record, or null when the record is not in the export. */
export function formatLink({ namesById }: NoteContext, recordId: string): string | null {
    const name = namesById.get(recordId);
    return name === undefined ? null : `[[${name}]]`;
}

/** Returns a bullet list of the items that are not null. */
export function formatList(items: (string | null)[]): string {
    return items.flatMap((item) => (item === null ? [] : [`- ${item}`])).join("\n");
}

/** Returns `content` under a heading, or nothing when it is empty. */
export function formatSection(heading: string, content: string): string {
    return content === "" ? "" : `## ${heading}\n\n${content}`;
}

/** Joins the YAML properties that have a value and the sections that have content. */
export function formatNote(properties: Record<string, string | string[] | null>, sections: string[]): string {
    // JSON is valid YAML, and its quoting keeps a title such as "No" or "a: b" a string.
    const propertyLines = Object.entries(properties)
        .filter(([, value]) => value !== null && value.length > 0)
        .map(([name, value]) => `${name}: ${JSON.stringify(value)}`);
    const frontMatter = ["---", ...propertyLines, "---"].join("\n");
    return `${[frontMatter, ...sections].filter((section) => section !== "").join("\n\n")}\n`;
}
