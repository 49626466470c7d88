import type { ReactNode } from "react";
import { Pressable, type PressableProps } from "react-native";

/** The base of every control: a button role, and the pressed and disabled appearance. */
export function Touchable({ className = "", disabled, ...props }: PressableProps): ReactNode {
    return (
        <Pressable
            role="button"
            disabled={disabled}
            className={`active:opacity-60 ${disabled ? "opacity-40" : ""} ${className}`}
            {...props}
        />
    );
}
