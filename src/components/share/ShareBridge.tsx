import type { ReactNode } from "react";

import { ShareResultSheet } from "@/components/share/ShareResultSheet";
import { useExtensionPreferencesExport } from "@/components/share/useExtensionPreferencesExport";
import { useIncomingShares } from "@/components/share/useIncomingShares";

/** Keeps the iOS share extension's tags and language current, and shows the result of a share on Android. */
export function ShareBridge(): ReactNode {
    useExtensionPreferencesExport();
    const resultSheet = useIncomingShares();

    return resultSheet.value && <ShareResultSheet {...resultSheet.sheetProps} result={resultSheet.value} />;
}
