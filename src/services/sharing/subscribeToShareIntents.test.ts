import { File, Paths } from "expo-file-system";
import { ShareIntentModule } from "expo-share-intent";
import { Platform } from "react-native";

import type { SharedItem } from "@/models/shareInbox";
import { subscribeToShareIntents } from "@/services/sharing/subscribeToShareIntents";

jest.mock("expo-share-intent", () => ({ ShareIntentModule: new globalThis.expo.NativeModule() }));
jest.replaceProperty(Platform, "OS", "android");

const PDF_FILE = { contentUri: "content://files/1", fileName: "Tide_tables.pdf", mimeType: "application/pdf" };
const PDF_ITEM = { kind: "pdf", fileUri: "content://files/1", title: "Tide tables" };

/** Returns the items reported for the intent that launched the app, given in the native module's format. */
function receiveLaunchIntent(value: object): SharedItem[] {
    const listener = jest.fn();
    ShareIntentModule.getShareIntent = () => ShareIntentModule.emit("onChange", { value });
    const unsubscribe = subscribeToShareIntents(listener);
    unsubscribe();
    return listener.mock.calls[0][0];
}

test.each([
    ["text", { text: "A note", meta: { title: null } }, [{ kind: "text", text: "A note" }]],
    ["one file", { files: [PDF_FILE, ["type", "file"]] }, [PDF_ITEM]],
    [
        "a file beside a video",
        { files: [PDF_FILE, { contentUri: "content://files/2", fileName: "Clip.mp4", mimeType: "video/mp4" }] },
        [PDF_ITEM, { kind: "unsupported", title: "Clip" }],
    ],
    ["no content", { text: null }, [{ kind: "unsupported" }]],
])("reads an intent with %s", (_content, intent, expectedItems) => {
    expect(receiveLaunchIntent(intent)).toEqual(expectedItems);
});

test("deletes the library's cached copy of a shared file", () => {
    const cachedCopy = new File(Paths.cache, "Tide tables.pdf");
    cachedCopy.write("content");

    receiveLaunchIntent({ files: [{ ...PDF_FILE, filePath: "/mock/cache/Tide tables.pdf" }] });

    expect(cachedCopy.exists).toBe(false);
});
