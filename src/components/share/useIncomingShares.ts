import { useEffect, useEffectEvent } from "react";

import { readAudioDuration } from "@/components/add/readAudioDuration";
import { useDatedTitle } from "@/components/add/useDatedTitle";
import { useRuntime } from "@/context/RuntimeContext";
import type { ShareResult } from "@/domain/sharing/saveShare";
import { useSheet, type SheetController } from "@/hooks/useSheet";
import type { SharedItem } from "@/models/shareInbox";
import { useSaveShareMutation } from "@/store/shareApi";

/** Saves each share that reaches the running app, and opens the returned sheet with its result. */
export function useIncomingShares(): SheetController<ShareResult> {
    const { shareInbox } = useRuntime().services;
    const getDatedTitle = useDatedTitle();
    const [saveShare] = useSaveShareMutation();
    const resultSheet = useSheet<ShareResult>();

    function assignTitle(item: SharedItem): SharedItem {
        // The file name of a photo, such as "IMG_0042", does not describe it.
        const needsTitle = "fileUri" in item && (item.kind === "photo" || !item.title);
        return needsTitle ? { ...item, title: getDatedTitle(item.kind) } : item;
    }

    const handleShare = useEffectEvent(async (sharedItems: SharedItem[]) => {
        const items = await Promise.all(sharedItems.map(assignTitle).map(measureAudio));
        resultSheet.openSheet(await saveShare(items).unwrap());
    });

    useEffect(() => shareInbox.subscribeToShares((items) => handleShare(items).catch(console.error)), [shareInbox]);

    return resultSheet;
}

async function measureAudio(item: SharedItem): Promise<SharedItem> {
    if (item.kind !== "audio") {
        return item;
    }
    try {
        return { ...item, audioDurationSeconds: await readAudioDuration(item.fileUri) };
    } catch {
        // The system cannot decode the file.
        return { kind: "unsupported", title: item.title };
    }
}
