import type { RecordTitle } from "@/storage/exportTitles";
import { collapseWhitespace } from "@/utils/text/collapseWhitespace";
import { foldCase } from "@/utils/text/foldCase";

/** Characters that a file system rejects, or that end or change an Obsidian [[link]]. */
const UNSAFE_CHARACTERS = /[\\/:*?"<>|^[\]`\p{Cc}\p{Cf}\p{Cs}]|%{2,}/gu;
const SURROUNDING_DOTS = /^[. ]+|[. ]+$/g;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;
/** File systems allow 255 bytes. The rest is for the number, the extension and the directories on Windows. */
const MAX_NAME_BYTES = 150;

/**
 * Returns a file name without its extension for each record, by ID. The names differ even on a file system that
 * ignores case and Unicode normalization, and across directories, so that a [[link]] needs no path.
 */
export function assignNoteNames(records: RecordTitle[], untitledName: string): Map<string, string> {
    const namesById = new Map<string, string>();
    const usedKeys = new Set<string>();
    const lastNumbersByKey = new Map<string, number>();
    for (const { id, title } of records) {
        const baseName = sanitizeName(title) || untitledName;
        const baseKey = foldCase(baseName);
        let number = lastNumbersByKey.get(baseKey) ?? 1;
        let name = baseName;
        while (usedKeys.has(foldCase(name))) {
            number += 1;
            name = `${baseName} (${number})`;
        }
        lastNumbersByKey.set(baseKey, number);
        usedKeys.add(foldCase(name));
        namesById.set(id, name);
    }
    return namesById;
}

function sanitizeName(title: string): string {
    // "#" starts a heading reference in a link. Its full-width form keeps "C#" apart from "C".
    const safeTitle = title.normalize("NFC").replaceAll("#", "＃").replace(UNSAFE_CHARACTERS, " ");
    return truncateToBytes(collapseWhitespace(safeTitle), MAX_NAME_BYTES)
        .replace(SURROUNDING_DOTS, "")
        .replace(/\.(md)$/i, " $1")
        .replace(WINDOWS_DEVICE_NAME, "$1_");
}

function truncateToBytes(text: string, maxByteCount: number): string {
    const { read } = new TextEncoder().encodeInto(text, new Uint8Array(maxByteCount));
    return text.slice(0, read);
}
