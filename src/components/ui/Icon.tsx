import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactNode } from "react";

import { useTheme } from "@/context/ThemeContext";
import type { ColorToken } from "@/styles/colors";

/** An icon up to this size sits beside text, and grows with it. */
const MAX_INLINE_SIZE = 20;

export type IconName = keyof typeof Ionicons.glyphMap;

type IconProps = { name: IconName; size?: number; color?: ColorToken };

/** A decorative icon. The control that contains it carries the accessibility label. */
export function Icon({ name, size = 20, color = "foreground-secondary" }: IconProps): ReactNode {
    const { colors } = useTheme();
    return (
        <Ionicons
            name={name}
            size={size}
            color={colors[color]}
            allowFontScaling={size <= MAX_INLINE_SIZE}
            maxFontSizeMultiplier={1.5}
            aria-hidden
        />
    );
}
