import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Text, type TextProps } from "react-native";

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
    style,
    ...props
}: AppTextProps): ReactNode {
    const { colors } = useTheme();
    const { i18n } = useTranslation();
    const text = plainText ?? (typeof props.children === "string" ? props.children : "");
    const cjkLanguage = selectCjkLanguage(text, lang, i18n.language);

    return (
        <Text
            accessibilityLanguage={lang ?? undefined}
            maxFontSizeMultiplier={getMaxFontScale(variant)}
            lineBreakStrategyIOS="hangul-word"
            style={[getTextStyle(variant, cjkLanguage), { color: colors[color] }, style]}
            {...props}
        />
    );
}
