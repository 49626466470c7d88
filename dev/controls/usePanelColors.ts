import { useColorScheme } from "react-native";

import { COLORS, type ThemeColors } from "@/styles/colors";

/** Returns the system's color scheme. The controls are outside the app, so they cannot use its theme provider. */
export function usePanelColors(): ThemeColors {
    return COLORS[useColorScheme() === "dark" ? "dark" : "light"];
}
