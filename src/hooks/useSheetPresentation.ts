import { use, useEffect, useState } from "react";

import { SheetContext } from "@/context/SheetContext";
import { waitForDelay } from "@/utils/async/waitForDelay";

export const SHEET_EXIT_DURATION_MS = 180;

/** Time for iOS to remove a hidden modal before the next one is presented. */
const MODAL_DISMISSAL_DELAY_MS = 60;

/** Returns true from the moment that an open sheet may be presented until its exit animation has ended. */
export function useSheetPresentation(isOpen: boolean): boolean {
    const { enqueuePresentation } = use(SheetContext);
    const [isPresented, setIsPresented] = useState(false);

    useEffect(() => {
        if (!isOpen) {
            return undefined;
        }
        const closeController = new AbortController();
        enqueuePresentation(async () => {
            if (closeController.signal.aborted) {
                return;
            }
            setIsPresented(true);
            await new Promise((resolve) => closeController.signal.addEventListener("abort", resolve));
            await waitForDelay(SHEET_EXIT_DURATION_MS);
            setIsPresented(false);
            await waitForDelay(MODAL_DISMISSAL_DELAY_MS);
        }).catch(console.error);
        return () => closeController.abort();
    }, [isOpen, enqueuePresentation]);

    return isPresented;
}
