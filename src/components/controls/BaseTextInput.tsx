import type { ComponentProps, ReactNode } from "react";
import { TextInput } from "react-native";

import { useTheme } from "@/context/ThemeContext";

/** A text input in the theme's colors, without a background. */
export function BaseTextInput({ className = "", ...props }: ComponentProps<typeof TextInput>): ReactNode {
    const { colors, scheme } = useTheme();
    return (
        <TextInput
            placeholderTextColor={colors["foreground-muted"]}
            cursorColor={colors.primary}
            keyboardAppearance={scheme}
            className={`min-h-11 min-w-0 flex-1 text-[16px] text-foreground ${className}`}
            {...props}
        />
    );
}
