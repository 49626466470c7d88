import { importInbox, type InboxContext } from "@/domain/sharing/importInbox";
import { createSerialQueue } from "@/utils/async/createSerialQueue";

export interface InboxImporter {
    /** Resolves when every entry that existed at the call has been handled. */
    importInbox(): Promise<void>;
    /** Resolves when the running import has ended. */
    stopImporter(): Promise<void>;
}

/** Imports the share inbox now and on every return to the foreground, one import at a time. */
export function startInboxImporter(context: InboxContext): InboxImporter {
    const enqueueTask = createSerialQueue();

    function enqueueImport(): Promise<void> {
        return enqueueTask(() => importInbox(context));
    }

    const unsubscribe = context.services.isForeground.subscribe((isForeground) => {
        if (isForeground) {
            enqueueImport().catch(console.error);
        }
    });
    enqueueImport().catch(console.error);

    return {
        importInbox: enqueueImport,
        stopImporter() {
            unsubscribe();
            return enqueueTask(() => Promise.resolve());
        },
    };
}
