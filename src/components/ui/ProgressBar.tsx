import type { ReactNode } from "react";
import { View } from "react-native";

/** A determinate progress bar. `fraction` is from 0 to 1, and `label` is for the screen reader. */
export function ProgressBar({ fraction, label }: { fraction: number; label: string }): ReactNode {
    const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            className="h-1.5 overflow-hidden rounded-full bg-border"
        >
            <View className="h-full rounded-full bg-primary" style={{ width: `${percent}%` }} />
        </View>
    );
}
