import { colorScheme as nativeColorScheme } from "nativewind";
import { createContext, use, useEffect, type ReactNode } from "react";
import { useColorScheme } from "react-native";

import type { Appearance } from "@/models/settings";
import { COLORS, type ColorScheme, type ThemeColors } from "@/styles/colors";

const ThemeContext = createContext<ColorScheme>("light");

/** Resolves `appearance` to a color scheme, and applies it to system views such as the keyboard and the pickers. */
export function ThemeProvider({ appearance, children }: { appearance: Appearance; children: ReactNode }): ReactNode {
    const systemScheme = useColorScheme() === "dark" ? "dark" : "light";

    useEffect(() => {
        nativeColorScheme.set(appearance);
    }, [appearance]);

    return <ThemeContext value={appearance === "system" ? systemScheme : appearance}>{children}</ThemeContext>;
}

/** Returns the active color scheme and its token values, for props that do not accept a class name. */
export function useTheme(): { scheme: ColorScheme; colors: ThemeColors } {
    const scheme = use(ThemeContext);
    return { scheme, colors: COLORS[scheme] };
}
