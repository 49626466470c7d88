import { Paths } from "expo-file-system";
import { ShareIntentModule } from "expo-share-intent";
import { Platform } from "react-native";
import { z } from "zod";

import type { SharedItem } from "@/models/shareInbox";
import { deleteCachedFile } from "@/services/files/fileOperations";
import type { Unsubscribe } from "@/utils/async/createObservableValue";
import { convertFileNameToTitle } from "@/utils/text/convertFileNameToTitle";

// The library's own parser is not used: it prefers a file's path, which scoped storage can make unreadable, to its URI.
const shareIntentSchema = z.object({
    text: z.string().nullish(),
    meta: z.object({ title: z.string().nullish() }).nullish().catch(null),
    files: z.array(z.unknown()).nullish(),
});

const sharedFileSchema = z.object({
    contentUri: z.string(),
    filePath: z.string().nullish(),
    fileName: z.string().nullish(),
    mimeType: z.string().nullish(),
});

const FILE_KINDS = [
    { kind: "pdf", mimeTypePrefix: "application/pdf" },
    { kind: "photo", mimeTypePrefix: "image/" },
    { kind: "audio", mimeTypePrefix: "audio/" },
] as const;

/** Reports the items of each Android share intent, starting with the intent that launched the app. */
export function subscribeToShareIntents(listener: (items: SharedItem[]) => void): Unsubscribe {
    if (Platform.OS !== "android" || !ShareIntentModule) {
        return () => undefined;
    }
    const subscriptions = [
        ShareIntentModule.addListener("onChange", (event) => listener(readSharedItems(event.value))),
        ShareIntentModule.addListener("onError", (event) => {
            console.error("expo-share-intent could not read an intent", event.value);
            listener([{ kind: "unsupported" }]);
        }),
    ];
    // The function is asynchronous on Android, although its declared result is a string.
    Promise.resolve(ShareIntentModule.getShareIntent("")).catch(console.error);
    return () => subscriptions.forEach((subscription) => subscription.remove());
}

function readSharedItems(intent: unknown): SharedItem[] {
    const { text, meta, files } = shareIntentSchema.parse(intent);
    if (text) {
        return [{ kind: "text", text, title: meta?.title ?? undefined }];
    }
    // For a single file, the library appends an element that is not a file.
    const sharedFiles = (files ?? []).flatMap((file) => sharedFileSchema.safeParse(file).data ?? []);
    return sharedFiles.length > 0 ? sharedFiles.map(readSharedFile) : [{ kind: "unsupported" }];
}

function readSharedFile({ contentUri, filePath, fileName, mimeType }: z.infer<typeof sharedFileSchema>): SharedItem {
    if (filePath) {
        // The library's own copy in the cache directory would outlive the article.
        deleteCachedFile(Paths.join("file:///", filePath));
    }
    const title = convertFileNameToTitle(fileName ?? "");
    const kind = FILE_KINDS.find(({ mimeTypePrefix }) => mimeType?.startsWith(mimeTypePrefix))?.kind;
    return kind ? { kind, fileUri: contentUri, title } : { kind: "unsupported", title };
}
