import { useCallback, useState } from "react";

/** The props that control every sheet. */
export type SheetProps = { isOpen: boolean; onClose: () => void };

export type SheetController<Value> = {
    /** The argument of the last `openSheet` call. It outlives closing, so content stays while the sheet slides out. */
    value: Value | undefined;
    /** Keeps its identity, so that it can be passed to memoized list rows. */
    openSheet: (value: Value) => void;
    closeSheet: () => void;
    sheetProps: SheetProps;
};

/** Holds whether a sheet is open, and the value that it was opened for. */
export function useSheet<Value = void>(): SheetController<Value> {
    const [state, setState] = useState<{ isOpen: boolean; value?: Value }>({ isOpen: false });
    const openSheet = useCallback((value: Value) => setState({ isOpen: true, value }), []);

    function closeSheet(): void {
        setState((previous) => ({ ...previous, isOpen: false }));
    }

    return { value: state.value, openSheet, closeSheet, sheetProps: { isOpen: state.isOpen, onClose: closeSheet } };
}
