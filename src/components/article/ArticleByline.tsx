import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Linking, View } from "react-native";

import { Touchable } from "@/components/controls/Touchable";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { useToast } from "@/components/ui/useToast";
import { estimateReadingMinutes } from "@/domain/reader/estimateReadingMinutes";
import { useArticleOrigin } from "@/hooks/useArticleOrigin";
import { useFormatters } from "@/hooks/useFormatters";
import type { Article } from "@/models/article";
import { parseWebUrl } from "@/utils/url/parseWebUrl";

/** The line under an article's title: its source link, original language, reading time and saved date. */
export function ArticleByline({ article }: { article: Article }): ReactNode {
    const { t } = useTranslation();
    const { formatDay, formatLanguageLabel, joinDetails } = useFormatters();
    const { showErrorToast } = useToast();
    const getArticleOrigin = useArticleOrigin();
    const origin = getArticleOrigin(article);
    const webUrl = article.sourceUrl && parseWebUrl(article.sourceUrl);
    const minutes = estimateReadingMinutes(article.originalText);
    const details = [
        !webUrl && origin,
        article.originalLang && formatLanguageLabel(article.originalLang),
        minutes > 0 && t("article.readingTime", { minutes }),
        formatDay(article.createdAt),
    ];

    return (
        <View className="flex-row flex-wrap items-center gap-x-2 py-1.5">
            {webUrl ? (
                <Touchable
                    role="link"
                    aria-label={t("article.openSource", { site: origin })}
                    onPress={() => Linking.openURL(webUrl).catch(showErrorToast)}
                    className="-my-3 min-h-11 max-w-full flex-row items-center gap-1 py-3"
                >
                    <AppText variant="metadataStrong" color="primary" numberOfLines={1} className="shrink">
                        {origin}
                    </AppText>
                    <Icon name="open-outline" size={14} color="primary" />
                </Touchable>
            ) : null}
            <AppText variant="metadata" color="foreground-muted" className="shrink">
                {joinDetails(details)}
            </AppText>
        </View>
    );
}
