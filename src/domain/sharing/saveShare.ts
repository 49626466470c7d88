import { saveSharedItem } from "@/domain/sharing/saveSharedItem";
import { CodedError, serializeError, type SerializedAppError } from "@/models/errors";
import type { Services } from "@/models/services";
import type { SharedItem } from "@/models/shareInbox";
import type { Database } from "@/storage/database";

export type ShareResult = { savedItemIds: string[]; failures: { title?: string; error: SerializedAppError }[] };

/** Saves the items of a share that reached the running app. A refused item does not affect the others. */
export async function saveShare(
    { services, database }: { services: Pick<Services, "files" | "createId" | "getCurrentTime">; database: Database },
    items: SharedItem[],
): Promise<ShareResult> {
    const result: ShareResult = { savedItemIds: [], failures: [] };
    for (const item of items) {
        const itemId = services.createId();
        try {
            await saveSharedItem(
                { database, files: services.files, itemId, sharedAt: services.getCurrentTime() },
                item,
            );
            result.savedItemIds.push(itemId);
        } catch (error) {
            if (!(error instanceof CodedError)) {
                console.error(`Cannot save a shared item of kind "${item.kind}"`, error);
            }
            result.failures.push({ title: item.title, error: serializeError(error) });
        }
    }
    return result;
}
