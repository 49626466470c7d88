import { createContext, use, useEffect } from "react";

import { createSerialQueue, type EnqueueTask } from "@/utils/async/createSerialQueue";

type SheetScope = {
    /** Presents the sheets of one scope one at a time: iOS drops a modal whose presenter is still showing another. */
    enqueuePresentation: EnqueueTask;
    /** Absent outside a sheet. */
    setHasUnsavedInput?: (hasUnsavedInput: boolean) => void;
};

export const SheetContext = createContext<SheetScope>({ enqueuePresentation: createSerialQueue() });

/** Makes the enclosing sheet ask before it is dismissed, while `hasUnsavedInput` is true. */
export function useUnsavedInputGuard(hasUnsavedInput: boolean): void {
    const { setHasUnsavedInput } = use(SheetContext);

    useEffect(() => {
        setHasUnsavedInput?.(hasUnsavedInput);
        return () => setHasUnsavedInput?.(false);
    }, [hasUnsavedInput, setHasUnsavedInput]);
}
