import { useIsFocused } from "@react-navigation/native";
import { useKeepAwake } from "expo-keep-awake";
import type { ReactNode } from "react";

import { useLiveValue } from "@/hooks/useLiveValue";

/** Keeps the display on while the enclosing screen is focused and the queue works: iOS grants little background time. */
export function KeepAwakeWhileWorking(): ReactNode {
    const isFocused = useIsFocused();
    const isWorking = useLiveValue(({ queueActivity }) => queueActivity.isWorking);
    return isFocused && isWorking ? <KeepAwake /> : null;
}

function KeepAwake(): ReactNode {
    // Deactivation rejects when Android has already destroyed the activity, which has then released the lock.
    useKeepAwake(undefined, { suppressDeactivateWarnings: true });
    return null;
}
