import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Touchable } from "@/components/controls/Touchable";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { NumberBadge } from "@/components/ui/NumberBadge";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useArticleOrigin } from "@/hooks/useArticleOrigin";
import { useFormatters } from "@/hooks/useFormatters";
import type { NumberedSource } from "@/models/concept";

type SourceRowProps = { source: NumberedSource; hasSeparator: boolean; onOpen?: () => void };

/** A numbered source with its excerpt and its article's corrections. It opens the article at the excerpt. */
export function SourceRow({ source, hasSeparator, onOpen }: SourceRowProps): ReactNode {
    const { articleId, sourceNumber, title, excerpt, corrections, originalLang, outputLang } = source;
    const { t } = useTranslation();
    const { openScreen } = useAppNavigation();
    const { formatDay, formatLanguageName, joinDetails } = useFormatters();
    const getOrigin = useArticleOrigin();
    const details = [
        getOrigin(source),
        source.isTranslated && originalLang !== null
            ? t("concept.translatedFrom", { language: formatLanguageName(originalLang) })
            : formatDay(source.createdAt),
    ];
    const label = [
        t("concept.sourceNumbers", { count: 1, numbers: sourceNumber }),
        title,
        ...details,
        excerpt,
        ...corrections.flatMap((correction) => [t("concept.correction"), correction]),
    ].join(", ");

    function openArticle(): void {
        onOpen?.();
        openScreen("Article", { articleId, excerpt });
    }

    return (
        <Touchable
            aria-label={label}
            accessibilityHint={t("concept.sourceHint")}
            onPress={openArticle}
            className={`flex-row items-start gap-3 border-border py-3.5 ${hasSeparator ? "border-t" : ""}`}
        >
            <NumberBadge number={sourceNumber} />
            <View className="flex-1 gap-1">
                <View className="flex-row gap-2">
                    <AppText variant="smallTitle" lang={outputLang} numberOfLines={3} className="flex-1 pt-0.5">
                        {title}
                    </AppText>
                    <View className="pt-1">
                        <Icon name="chevron-forward" size={16} color="foreground-muted" />
                    </View>
                </View>
                <AppText variant="metadata" color="foreground-muted">
                    {joinDetails(details)}
                </AppText>
                <AppText variant="excerpt" color="foreground-secondary" lang={outputLang} className="mt-0.5 pr-4">
                    {t("concept.quotation", { text: excerpt, lng: outputLang ?? undefined })}
                </AppText>
                {corrections.map((correction, index) => (
                    <View key={index} className="mt-1.5 gap-0.5 rounded-input bg-success-soft px-3 py-2">
                        <AppText variant="metadataStrong" color="success">
                            {t("concept.correction")}
                        </AppText>
                        <AppText variant="callout">{correction}</AppText>
                    </View>
                ))}
            </View>
        </Touchable>
    );
}
