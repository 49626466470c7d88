import { useRef, useState } from "react";

/** Wraps `action` so that a call made while an earlier one is pending, such as a double tap, is ignored. */
export function useSingleFlight(action: () => unknown): { runAction: () => void; isPending: boolean } {
    const isPendingRef = useRef(false);
    const [isPending, setIsPending] = useState(false);

    function setPending(value: boolean): void {
        isPendingRef.current = value;
        setIsPending(value);
    }

    function runAction(): void {
        if (isPendingRef.current) {
            return;
        }
        const result = action();
        if (result instanceof Promise) {
            setPending(true);
            result.catch(console.error).finally(() => setPending(false));
        }
    }

    return { runAction, isPending };
}
