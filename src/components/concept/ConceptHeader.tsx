import { isToday } from "date-fns/isToday";
import { isYesterday } from "date-fns/isYesterday";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { WaveEdge } from "@/components/concept/WaveEdge";
import { AppText } from "@/components/ui/AppText";
import { WaveLines } from "@/components/ui/WaveLines";
import { useFormatters } from "@/hooks/useFormatters";
import { useLiveValue } from "@/hooks/useLiveValue";
import type { ConceptPage } from "@/models/concept";

/** A longer title is set smaller, so that a compound word fits one line of a small phone. */
const MAX_LARGE_TITLE_LENGTH = 18;

type ConceptHeaderProps = { page: ConceptPage; isUpdating: boolean; onMeasureHeight: (height: number) => void };

/** The tinted top of a concept page: its names, source count, date and language. */
export function ConceptHeader({ page, isUpdating, onMeasureHeight }: ConceptHeaderProps): ReactNode {
    const { title, lang, aliases, sources, updatedAt } = page;
    const { t } = useTranslation();
    const { formatDay, formatLanguageName, joinDetails } = useFormatters();
    const { height: windowHeight } = useWindowDimensions();
    const isInOtherLanguage = useLiveValue(({ settings }) => settings.generationLang !== lang);

    function formatUpdateDay(): string {
        if (isToday(updatedAt)) {
            return t("concept.updated.today");
        }
        return isYesterday(updatedAt)
            ? t("concept.updated.yesterday")
            : t("concept.updated.date", { date: formatDay(updatedAt) });
    }

    const details = [
        t("concept.sourceCount", { count: sources.length }),
        isInOtherLanguage && t("common.writtenIn", { language: formatLanguageName(lang) }),
        isUpdating ? t("concept.status.updating") : formatUpdateDay(),
    ];

    return (
        <View>
            {/* Continues the tint into the area that pulling the page down reveals. */}
            <View
                className="absolute w-full bg-primary-soft"
                style={{ top: -windowHeight, height: windowHeight + 1 }}
            />
            <View
                className="gap-1.5 bg-primary-soft px-5 pb-2 pt-2"
                onLayout={({ nativeEvent }) => onMeasureHeight(nativeEvent.layout.height)}
            >
                <AppText
                    role="heading"
                    variant={title.length > MAX_LARGE_TITLE_LENGTH ? "pageTitle" : "screenTitle"}
                    lang={lang}
                >
                    {title}
                </AppText>
                {aliases.length > 0 && (
                    <AppText variant="callout" color="foreground-secondary" numberOfLines={3}>
                        {t("concept.aliases", { names: aliases.join(t("concept.listSeparator")) })}
                    </AppText>
                )}
                <View className="flex-row items-center gap-2">
                    <AppText variant="metadata" color="foreground-muted" className="shrink">
                        {joinDetails(details)}
                    </AppText>
                    {isUpdating && <WaveLines width={28} lineCount={1} amplitude={1.5} isDrifting />}
                </View>
            </View>
            <WaveEdge />
        </View>
    );
}
