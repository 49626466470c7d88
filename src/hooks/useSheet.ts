import { useState } from "react";

/** The props that control every sheet. */
export type SheetProps = { isOpen: boolean; onClose: () => void };

export type SheetController<Value> = {
    /** The argument of the last `openSheet` call. It outlives closing, so the content stays while the sheet slides out. */
    value: Value | undefined;
    openSheet: (value: Value) => void;
    closeSheet: () => void;
    sheetProps: SheetProps;
};

/** Holds whether a sheet is open, and the value that it was opened for. */
export function useSheet<Value = void>(): SheetController<Value> {
    const [state, setState] = useState<{ isOpen: boolean; value?: Value }>({ isOpen: false });

    function closeSheet(): void {
        setState((previous) => ({ ...previous, isOpen: false }));
    }

    return {
        value: state.value,
        openSheet: (value) => setState({ isOpen: true, value }),
        closeSheet,
        sheetProps: { isOpen: state.isOpen, onClose: closeSheet },
    };
}
