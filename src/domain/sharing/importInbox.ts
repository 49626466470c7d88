import { applyTagSelection } from "@/domain/sharing/applyTagSelection";
import { readManifest, readSharedItem } from "@/domain/sharing/readInboxEntry";
import { saveSharedItem } from "@/domain/sharing/saveSharedItem";
import { CodedError } from "@/models/errors";
import type { Services } from "@/models/services";
import type { ItemManifest, TagSelection } from "@/models/shareInbox";
import type { Database } from "@/storage/database";
import { findShareReceipt } from "@/storage/shareReceipts";

/** Far longer than the extension takes to complete an entry. */
const UNUSABLE_ENTRY_RETENTION_MS = 24 * 60 * 60_000;

export type InboxContext = {
    services: Pick<Services, "shareInbox" | "files" | "isForeground" | "getCurrentTime">;
    database: Database;
};

/**
 * Imports every complete entry exactly once: an entry is deleted only after its commit, and its receipt prevents a
 * second import when the app is terminated in between. A failing entry does not affect the others.
 */
export async function importInbox(context: InboxContext): Promise<void> {
    const selectionsByEntryId = new Map<string, TagSelection>();
    for (const entryId of await context.services.shareInbox.listEntryIds()) {
        await isolateFailure(context, entryId, async () => {
            const manifest = await readManifest(context.services.shareInbox, entryId);
            if (manifest === null) {
                await deleteExpiredEntry(context, entryId);
            } else if (manifest.kind === "tags") {
                selectionsByEntryId.set(entryId, manifest);
            } else {
                await importItemEntry(context, entryId, manifest);
            }
        });
    }
    for (const [entryId, selection] of selectionsByEntryId) {
        await isolateFailure(context, entryId, () => importTagEntry(context, entryId, selection));
    }
}

async function importItemEntry(
    { services: { shareInbox, files }, database }: InboxContext,
    entryId: string,
    manifest: ItemManifest,
): Promise<void> {
    if (!(await findShareReceipt(database, entryId))) {
        const item = await readSharedItem(shareInbox, entryId, manifest);
        await saveSharedItem({ database, files, itemId: entryId, sharedAt: manifest.createdAt }, item);
    }
    await shareInbox.deleteEntry(entryId);
}

async function importTagEntry(
    { services: { shareInbox }, database }: InboxContext,
    entryId: string,
    selection: TagSelection,
): Promise<void> {
    await applyTagSelection(database, selection);
    const remainingEntryIds = await shareInbox.listEntryIds();
    const hasPendingItem = selection.itemIds.some((itemId) => remainingEntryIds.includes(itemId));
    if (!hasPendingItem) {
        await shareInbox.deleteEntry(entryId);
    }
}

async function isolateFailure(context: InboxContext, entryId: string, importEntry: () => Promise<void>): Promise<void> {
    try {
        await importEntry();
    } catch (error) {
        console.error(`Cannot import the inbox entry "${entryId}"`, error);
        // After a full disk or an unknown failure, the entry stays for the next import.
        if (error instanceof CodedError && error.code !== "storageFull") {
            await deleteExpiredEntry(context, entryId).catch(console.error);
        }
    }
}

async function deleteExpiredEntry({ services }: InboxContext, entryId: string): Promise<void> {
    const modificationTime = await services.shareInbox.getEntryModificationTime(entryId);
    if (modificationTime !== null && services.getCurrentTime() - modificationTime > UNUSABLE_ENTRY_RETENTION_MS) {
        await services.shareInbox.deleteEntry(entryId);
    }
}
