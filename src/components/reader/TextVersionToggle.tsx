import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SegmentedControl } from "@/components/controls/SegmentedControl";
import type { TextVersion } from "@/domain/reader/locatePassage";
import { useFormatters } from "@/hooks/useFormatters";
import type { Article } from "@/models/article";

type TextVersionToggleProps = { article: Article; version: TextVersion; onSelect: (version: TextVersion) => void };

/** Switches between an article's translation and its original. An untranslated article has no toggle. */
export function TextVersionToggle({ article, version, onSelect }: TextVersionToggleProps): ReactNode {
    const { t } = useTranslation();
    const { formatLanguageName, formatLanguageLabel } = useFormatters();
    const { translatedText, outputLang, originalLang } = article;

    if (translatedText === null || outputLang === null || originalLang === null) {
        return null;
    }
    return (
        <View className="bg-background px-5 py-2">
            <SegmentedControl<TextVersion>
                label={t("article.textLanguage")}
                selectedValue={version}
                onSelect={onSelect}
                options={[
                    { value: "translatedText", label: formatLanguageLabel(outputLang) },
                    {
                        value: "originalText",
                        label: t("article.original", { language: formatLanguageName(originalLang) }),
                    },
                ]}
            />
        </View>
    );
}
