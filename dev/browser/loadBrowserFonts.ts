import { Asset } from "expo-asset";

const LATIN_FONTS = {
    "Newsreader-Regular": require("@assets/fonts/Newsreader-Regular.ttf"),
    "Newsreader-Medium": require("@assets/fonts/Newsreader-Medium.ttf"),
    "Newsreader-Italic": require("@assets/fonts/Newsreader-Italic.ttf"),
};

const CJK_FONTS = {
    "NotoSerifJP-Medium": require("@assets/fonts/NotoSerifJP-Medium.ttf"),
    "NotoSerifSC-Medium": require("@assets/fonts/NotoSerifSC-Medium.ttf"),
    "NotoSerifTC-Medium": require("@assets/fonts/NotoSerifTC-Medium.ttf"),
    "NotoSerifKR-Medium": require("@assets/fonts/NotoSerifKR-Medium.ttf"),
};

/** Registers the fonts that a native build embeds. The browser downloads a CJK font only when text uses it. */
export async function loadBrowserFonts(): Promise<void> {
    registerFonts(CJK_FONTS);
    await Promise.all(registerFonts(LATIN_FONTS).map((fontFace) => fontFace.load()));
}

function registerFonts(assetsByFamily: Record<string, number>): FontFace[] {
    return Object.entries(assetsByFamily).map(([family, asset]) => {
        const fontFace = new FontFace(family, `url("${Asset.fromModule(asset).uri}")`, { display: "swap" });
        document.fonts.add(fontFace);
        return fontFace;
    });
}
