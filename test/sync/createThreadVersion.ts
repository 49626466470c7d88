import type { ChatThread } from "@/models/chat";
import type { LiveVersion } from "@/models/recordVersion";

/** Creates a version of a chat thread, the record type with the fewest fields. */
export function createThreadVersion(fields: Partial<ChatThread> = {}): LiveVersion {
    const record = { id: "thread", updatedAt: 10, userUpdatedAt: 10, title: "Tides", createdAt: 1, ...fields };
    return { type: "chatThread", deleted: false, record };
}
