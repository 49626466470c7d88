import { Platform, type TextStyle } from "react-native";

const LATIN_SERIF_STYLES = {
    regular: { fontFamily: "Newsreader-Regular" },
    medium: { fontFamily: "Newsreader-Medium" },
    // Without `fontStyle`, iOS selects the family's upright face. With it, Android falls back to the system font.
    italic: { fontFamily: "Newsreader-Italic", fontStyle: Platform.OS === "ios" ? "italic" : "normal" },
} satisfies Record<string, TextStyle>;

const CJK_SERIF_FAMILIES = {
    ja: "NotoSerifJP-Medium",
    "zh-Hans": "NotoSerifSC-Medium",
    "zh-Hant": "NotoSerifTC-Medium",
    ko: "NotoSerifKR-Medium",
};

export const NO_BREAK_SPACE = "\u00A0";

export type CjkLanguage = keyof typeof CJK_SERIF_FAMILIES;

type VariantDefinition = {
    style: TextStyle;
    serif?: keyof typeof LATIN_SERIF_STYLES;
    cjkStyle?: TextStyle;
    /** Limit of Dynamic Type scaling, for text that is already large. */
    maxScale?: number;
};

const VARIANTS = {
    screenTitle: {
        serif: "medium",
        style: { fontSize: 34, lineHeight: 40 },
        cjkStyle: { fontSize: 28 },
        maxScale: 1.4,
    },
    pageTitle: { serif: "medium", style: { fontSize: 29, lineHeight: 35 }, cjkStyle: { fontSize: 24 }, maxScale: 1.5 },
    sheetTitle: { serif: "medium", style: { fontSize: 26, lineHeight: 31 }, cjkStyle: { fontSize: 21 }, maxScale: 1.5 },
    rowTitle: { serif: "medium", style: { fontSize: 20, lineHeight: 25 }, cjkStyle: { fontSize: 17, lineHeight: 26 } },
    smallTitle: {
        serif: "medium",
        style: { fontSize: 18, lineHeight: 23 },
        cjkStyle: { fontSize: 16, lineHeight: 24 },
    },
    reading: { serif: "regular", style: { fontSize: 18, lineHeight: 27 }, cjkStyle: { fontSize: 16, lineHeight: 28 } },
    excerpt: { serif: "italic", style: { fontSize: 16, lineHeight: 23 }, cjkStyle: { fontSize: 14, lineHeight: 24 } },
    body: { style: { fontSize: 16, lineHeight: 22 } },
    bodyStrong: { style: { fontSize: 16, lineHeight: 22, fontWeight: "600" } },
    callout: { style: { fontSize: 15, lineHeight: 21 } },
    calloutStrong: { style: { fontSize: 15, lineHeight: 21, fontWeight: "600" } },
    chipLabel: { style: { fontSize: 14, lineHeight: 19, fontWeight: "500" } },
    metadata: { style: { fontSize: 13, lineHeight: 18 } },
    metadataStrong: { style: { fontSize: 13, lineHeight: 18, fontWeight: "600" } },
    sectionLabel: {
        style: { fontSize: 12, lineHeight: 16, fontWeight: "600", letterSpacing: 0.9, textTransform: "uppercase" },
    },
    code: {
        style: { fontSize: 13, lineHeight: 20, fontFamily: Platform.select({ ios: "Menlo", default: "monospace" }) },
    },
} satisfies Record<string, VariantDefinition>;

export type TextVariant = keyof typeof VARIANTS;

/** Returns the font, size and line height of `variant` for Latin text, or for text in `cjkLanguage`. */
export function getTextStyle(variant: TextVariant, cjkLanguage: CjkLanguage | null): TextStyle {
    const { style, serif, cjkStyle }: VariantDefinition = VARIANTS[variant];
    if (!serif) {
        // The family is explicit because nested text inherits its parent's serif.
        return { fontFamily: "System", ...style };
    }
    return cjkLanguage
        ? { ...style, ...cjkStyle, fontFamily: CJK_SERIF_FAMILIES[cjkLanguage] }
        : { ...style, ...LATIN_SERIF_STYLES[serif] };
}

/** Returns the limit of Dynamic Type scaling for `variant`, or undefined when it scales freely. */
export function getMaxFontScale(variant: TextVariant): number | undefined {
    const { maxScale }: VariantDefinition = VARIANTS[variant];
    return maxScale;
}

/** Tells whether `languageTag` is set in one of the bundled CJK serifs. */
export function isCjkLanguage(languageTag: string | null | undefined): languageTag is CjkLanguage {
    return typeof languageTag === "string" && Object.hasOwn(CJK_SERIF_FAMILIES, languageTag);
}
