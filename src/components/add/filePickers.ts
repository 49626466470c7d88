import { getDocumentAsync } from "expo-document-picker";
import { launchImageLibraryAsync } from "expo-image-picker";

import { convertFileNameToTitle } from "@/utils/text/convertFileNameToTitle";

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
    const asset = assets?.[0];
    return asset ? { uri: asset.uri, title: "" } : null;
}
