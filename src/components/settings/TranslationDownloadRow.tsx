import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CardRow } from "@/components/controls/CardRow";
import { SetupStepsSheet } from "@/components/settings/SetupStepsSheet";
import { AppText } from "@/components/ui/AppText";
import { useFormatters } from "@/hooks/useFormatters";
import { useSheet } from "@/hooks/useSheet";
import type { Language } from "@/models/language";

type TranslationDownloadRowProps = { sourceLangs: string[]; targetLang: Language };

/** Names the language pairs that are not installed, and explains how to download them. */
export function TranslationDownloadRow({ sourceLangs, targetLang }: TranslationDownloadRowProps): ReactNode {
    const { t } = useTranslation();
    const { formatLanguageName } = useFormatters();
    const stepsSheet = useSheet();
    const target = formatLanguageName(targetLang);

    return (
        <>
            <CardRow
                icon="download-outline"
                label={t("language.translation.row")}
                description={t("language.translation.missingPairs", { count: sourceLangs.length })}
                onPress={stepsSheet.openSheet}
            />
            <SetupStepsSheet
                {...stepsSheet.sheetProps}
                title={t("language.translation.row")}
                message={t("language.translation.message")}
                steps={["openSettings", "openTranslateSettings", "downloadLanguages"]}
            >
                <View className="flex-row flex-wrap gap-2">
                    {sourceLangs.map((sourceLang) => (
                        <View key={sourceLang} className="max-w-full rounded-full bg-primary-soft px-3 py-1.5">
                            <AppText variant="metadataStrong" color="primary">
                                {t("language.translation.pair", { source: formatLanguageName(sourceLang), target })}
                            </AppText>
                        </View>
                    ))}
                </View>
            </SetupStepsSheet>
        </>
    );
}
