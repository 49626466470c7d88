import { getDocumentAsync } from "expo-document-picker";
import { launchImageLibraryAsync } from "expo-image-picker";

import { waitForDelay } from "@/utils/async/waitForDelay";
import { convertFileNameToTitle } from "@/utils/text/convertFileNameToTitle";

const PHOTO_PICKER_DISMISSAL_MS = 450;

/** A copy in the cache directory. `title` is empty when the file has no meaningful name. */
export type PickedFile = { uri: string; title: string };

/** Opens the system's file picker. Returns null when the user cancels. */
export async function pickDocument(mimeType: string): Promise<PickedFile | null> {
    const { assets } = await getDocumentAsync({ type: mimeType, copyToCacheDirectory: true });
    const asset = assets?.[0];
    return asset ? { uri: asset.uri, title: convertFileNameToTitle(asset.name) } : null;
}

/** Opens the system's photo picker, which needs no permission. Returns null when the user cancels. */
export async function pickPhoto(): Promise<PickedFile | null> {
    // At quality 1 the picker copies the original file, also a HEIC, without decoding it.
    const { assets } = await launchImageLibraryAsync({ mediaTypes: ["images"], quality: 1 });
    // The result arrives while the picker is still sliding out, and iOS cannot dismiss the sheet below it until then.
    await waitForDelay(PHOTO_PICKER_DISMISSAL_MS);
    const asset = assets?.[0];
    return asset ? { uri: asset.uri, title: "" } : null;
}
