import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PixelRatio, Text, type TextProps, type TextStyle } from "react-native";

import { useTheme } from "@/context/ThemeContext";
import type { ColorToken } from "@/styles/colors";
import { selectCjkLanguage } from "@/styles/selectCjkLanguage";
import { getMaxFontScale, getTextStyle, type TextVariant } from "@/styles/typography";

export type AppTextProps = TextProps & {
    variant?: TextVariant;
    color?: ColorToken;
    /** BCP 47 tag of the content. It selects the serif and the screen reader's voice. Omit it for interface text. */
    lang?: string | null;
    /** The content as a string, when `children` contains nested elements. Its script selects the serif. */
    plainText?: string;
};

/** The only text primitive: it owns the type scale, the fonts and the text colors. */
export function AppText({
    variant = "body",
    color = "foreground",
    lang,
    plainText,
    maxFontSizeMultiplier = getMaxFontScale(variant),
    style,
    ...props
}: AppTextProps): ReactNode {
    const { colors } = useTheme();
    const { i18n } = useTranslation();
    const text = plainText ?? (typeof props.children === "string" ? props.children : "");
    const textStyle = getTextStyle(variant, selectCjkLanguage(text, lang, i18n.language));
    const fittingStyle = props.adjustsFontSizeToFit && getFittingStyle(textStyle, maxFontSizeMultiplier ?? Infinity);

    return (
        <Text
            accessibilityLanguage={lang ?? undefined}
            maxFontSizeMultiplier={maxFontSizeMultiplier}
            lineBreakStrategyIOS="hangul-word"
            style={[textStyle, fittingStyle, { color: colors[color] }, style]}
            {...props}
        />
    );
}

/** iOS shrinks fitted text to 4 points when rounding leaves its frame lower than its line (react-native#52642). */
function getFittingStyle({ lineHeight = 0 }: TextStyle, maxFontScale: number): TextStyle {
    return { minHeight: lineHeight * Math.min(PixelRatio.getFontScale(), maxFontScale) + 1 };
}
