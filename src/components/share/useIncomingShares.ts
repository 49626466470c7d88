import { useEffect, useEffectEvent } from "react";

import { useRuntime } from "@/context/RuntimeContext";
import type { ShareResult } from "@/domain/sharing/saveShare";
import { useSheet, type SheetController } from "@/hooks/useSheet";
import type { SharedItem } from "@/models/shareInbox";
import { useSaveShareMutation } from "@/store/shareApi";

/** Saves each share that reaches the running app, and opens the returned sheet with its result. */
export function useIncomingShares(): SheetController<ShareResult> {
    const { shareInbox } = useRuntime().services;
    const [saveShare] = useSaveShareMutation();
    const resultSheet = useSheet<ShareResult>();

    const handleShare = useEffectEvent(async (items: SharedItem[]) => {
        resultSheet.openSheet(await saveShare(items).unwrap());
    });

    useEffect(() => shareInbox.subscribeToShares((items) => handleShare(items).catch(console.error)), [shareInbox]);

    return resultSheet;
}
