import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { RefreshStatusPill } from "@/components/concept/RefreshStatusPill";
import { useHideConcept } from "@/components/concept/useHideConcept";
import { SwipeableRow } from "@/components/controls/SwipeableRow";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { getRefreshStatus } from "@/domain/concepts/getRefreshStatus";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useFormatters } from "@/hooks/useFormatters";
import { useLiveValue } from "@/hooks/useLiveValue";
import type { ConceptListItem } from "@/models/concept";

/** One concept of the Knowledge tab. It renders again only when its own concept changes. */
export const ConceptCard = memo(function ConceptCard({ concept }: { concept: ConceptListItem }): ReactNode {
    const { id, title, lang, previewText, sourceCount, updatedAt, refreshJob } = concept;
    const { t } = useTranslation();
    const { openScreen } = useAppNavigation();
    const { formatDay, formatLanguageLabel, joinDetails } = useFormatters();
    const hideConcept = useHideConcept();
    const status = useLiveValue(({ aiAvailability }) => refreshJob && getRefreshStatus(refreshJob, aiAvailability));
    const isInOtherLanguage = useLiveValue(({ settings }) => settings.generationLang !== lang);
    const details = [
        t("concept.sourceCount", { count: sourceCount }),
        formatDay(updatedAt),
        ...(isInOtherLanguage ? [formatLanguageLabel(lang)] : []),
    ];
    const statusLabels = status ? [t(`concept.status.${status}`)] : [];

    return (
        <SwipeableRow
            itemId={id}
            aria-label={[title, previewText, ...details, ...statusLabels].join(", ")}
            action={{
                label: t("common.hide"),
                icon: "eye-off-outline",
                tone: "warning",
                onPress: () => hideConcept(concept),
            }}
            onPress={() => openScreen("Concept", { conceptId: id })}
            className="px-5 py-1.5"
        >
            <Card className="gap-1.5 p-4">
                <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
                    <AppText variant="rowTitle" lang={lang} className="max-w-full">
                        {title}
                    </AppText>
                    {status && <RefreshStatusPill status={status} />}
                </View>
                <AppText variant="callout" color="foreground-secondary" lang={lang} numberOfLines={3}>
                    {previewText}
                </AppText>
                <View className="mt-0.5 flex-row items-center gap-1.5">
                    <Icon name="documents-outline" size={14} color="foreground-muted" />
                    <AppText variant="metadata" color="foreground-muted" className="shrink">
                        {joinDetails(details)}
                    </AppText>
                </View>
            </Card>
        </SwipeableRow>
    );
});
