import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CardRow } from "@/components/controls/CardRow";
import { CardRowGroup } from "@/components/controls/CardRowGroup";
import { RegenerationProgress } from "@/components/queue/RegenerationProgress";
import { GenerationLanguageSheets } from "@/components/settings/GenerationLanguageSheets";
import { InterfaceLanguageRow } from "@/components/settings/InterfaceLanguageRow";
import { TranslationDownloadRow } from "@/components/settings/TranslationDownloadRow";
import { useDownloadableSourceLanguages } from "@/components/settings/useDownloadableSourceLanguages";
import { useGenerationLanguageFlow } from "@/components/settings/useGenerationLanguageFlow";
import { LANGUAGE_ENDONYMS } from "@/models/language";
import { useCountRegenerableArticlesQuery, useGetRegenerationProgressQuery } from "@/store/queueApi";

/** The Settings rows for both languages, with "Regenerate all" and the translation downloads when they apply. */
export function LanguageSection(): ReactNode {
    const { t } = useTranslation();
    const flow = useGenerationLanguageFlow();
    const downloadableLangs = useDownloadableSourceLanguages();
    const { data: articleCount = 0 } = useCountRegenerableArticlesQuery();
    const { data: regenerationProgress } = useGetRegenerationProgressQuery();

    return (
        <View className="gap-3">
            <CardRowGroup label={t("settings.sections.language")}>
                <CardRow
                    icon="sparkles-outline"
                    label={t("language.generationLanguage")}
                    value={LANGUAGE_ENDONYMS[flow.generationLang]}
                    onPress={flow.pickerSheet.openSheet}
                />
                <InterfaceLanguageRow />
                {articleCount > 0 && regenerationProgress === null && (
                    <CardRow
                        icon="refresh-outline"
                        label={t("language.regenerate.action")}
                        description={t("settings.regenerableArticles", { count: articleCount })}
                        onPress={() =>
                            flow.regenerationSheet.openSheet({ language: flow.generationLang, articleCount })
                        }
                    />
                )}
                {downloadableLangs.length > 0 && (
                    <TranslationDownloadRow sourceLangs={downloadableLangs} targetLang={flow.generationLang} />
                )}
            </CardRowGroup>
            <RegenerationProgress />
            <GenerationLanguageSheets flow={flow} />
        </View>
    );
}
