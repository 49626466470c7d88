const QUOTED_STRING = /"((?:[^"\\]|\\.)*)"|'((?:[^'\\]|\\.)*)'/g;
const ESCAPE_SEQUENCE = /\\(?:u([0-9a-f]{4})|(.))/gi;
const MAX_TAG_LIST_LENGTH = 2_000;

/** Splits a tag cell: a JSON array, a Python list, or names that "|" or else "," separates. */
export function parseTagList(cell: string): string[] {
    const text = cell.trim().slice(0, MAX_TAG_LIST_LENGTH);
    const names = /^\[\s*["'\]]/.test(text)
        ? [...text.matchAll(QUOTED_STRING)].map((match) => decodeEscapes(match[1] ?? match[2] ?? ""))
        : text.split(text.includes("|") ? "|" : ",");
    return names.map((name) => name.trim()).filter((name) => name !== "");
}

function decodeEscapes(text: string): string {
    return text.replace(ESCAPE_SEQUENCE, (_sequence, hexCode: string | undefined, character: string) =>
        hexCode ? String.fromCharCode(parseInt(hexCode, 16)) : character,
    );
}
