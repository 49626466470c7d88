import { vars } from "nativewind";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useTheme } from "@/context/ThemeContext";

/** Defines the CSS variables of the color classes. Each root view needs one, and a modal is a root view. */
export function ThemeScope({ className, children }: { className: string; children: ReactNode }): ReactNode {
    const { colors } = useTheme();
    const variables = Object.fromEntries(Object.entries(colors).map(([token, value]) => [`--color-${token}`, value]));

    return (
        <View className={className} style={vars(variables)}>
            {children}
        </View>
    );
}
