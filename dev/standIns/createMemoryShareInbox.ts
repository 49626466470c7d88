import type { ShareInbox } from "@/models/shareInbox";
import type { MemoryFileStore } from "@dev/standIns/createMemoryFileStore";

const ENTRY_URI = /^file:\/\/\/inbox\/([^/]+)\//;

/** Creates a `ShareInbox` over the files of `files` whose URI is in the inbox directory. */
export function createMemoryShareInbox(files: Pick<MemoryFileStore, "bytesByUri">): ShareInbox {
    return {
        listEntryIds: async () => [
            ...new Set([...files.bytesByUri.keys()].flatMap((uri) => ENTRY_URI.exec(uri)?.[1] ?? [])),
        ],
    };
}
