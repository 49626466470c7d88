import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactNode } from "react";

import { useTheme } from "@/context/ThemeContext";
import type { ColorToken } from "@/styles/colors";

export type IconName = keyof typeof Ionicons.glyphMap;

type IconProps = { name: IconName; size?: number; color?: ColorToken };

/** A decorative icon. The control that contains it carries the accessibility label. */
export function Icon({ name, size = 20, color = "foreground-secondary" }: IconProps): ReactNode {
    const { colors } = useTheme();
    return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
