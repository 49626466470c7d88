const LIGHT_COLORS = {
    background: "#F8F4EB",
    surface: "#FFFDF8",
    "surface-muted": "#EFE9DC",
    border: "#E2DBCB",
    foreground: "#1C2430",
    "foreground-secondary": "#474F5E",
    "foreground-muted": "#62666F",
    primary: "#23466E",
    "on-primary": "#FFFDF8",
    "primary-soft": "#E2E9F0",
    warning: "#74500F",
    "warning-soft": "#F5E9CD",
    danger: "#A0362A",
    "danger-soft": "#F7E3DD",
    success: "#33604A",
    "success-soft": "#E1EBDF",
    highlight: "#F6E5AC",
    scrim: "#12161C80",
    shadow: "#12161C40",
};

export type ColorToken = keyof typeof LIGHT_COLORS;

export type ThemeColors = Record<ColorToken, string>;

const DARK_COLORS: ThemeColors = {
    background: "#12161C",
    surface: "#1A2029",
    "surface-muted": "#232A35",
    border: "#2C3440",
    foreground: "#EDE7DA",
    "foreground-secondary": "#C2BFB6",
    "foreground-muted": "#9A9DA3",
    primary: "#9FC1E6",
    "on-primary": "#12161C",
    "primary-soft": "#21334A",
    warning: "#E6C67F",
    "warning-soft": "#332B19",
    danger: "#F0A093",
    "danger-soft": "#3B2220",
    success: "#9BCBAF",
    "success-soft": "#1D3027",
    highlight: "#4A4020",
    scrim: "#000000A6",
    shadow: "#00000080",
};

export const COLORS = { light: LIGHT_COLORS, dark: DARK_COLORS };

export type ColorScheme = keyof typeof COLORS;
