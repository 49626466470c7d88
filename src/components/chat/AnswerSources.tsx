import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Touchable } from "@/components/controls/Touchable";
import { AppText } from "@/components/ui/AppText";
import { NumberBadge } from "@/components/ui/NumberBadge";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { listSources } from "@/domain/chat/answerLayout";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import type { ArticleTitles, ChatCitation } from "@/models/chat";

const ROW_CLASSES = "min-h-11 flex-row items-center gap-2.5 py-1";

/** The footer of an answer: one numbered row per cited article, which opens its first cited passage. */
export function AnswerSources({
    citations,
    articleTitles,
}: {
    citations: ChatCitation[];
    articleTitles: ArticleTitles;
}): ReactNode {
    const { t } = useTranslation();
    return (
        <View className="-mb-1.5 border-t border-border pt-3.5">
            <SectionLabel label={t("common.sources")} className="mb-1" />
            {listSources(citations).map((citation) => (
                <AnswerSourceRow
                    key={citation.articleId}
                    citation={citation}
                    title={articleTitles[citation.articleId]}
                />
            ))}
        </View>
    );
}

function AnswerSourceRow({ citation, title }: { citation: ChatCitation; title?: string }): ReactNode {
    const { t } = useTranslation();
    const { openScreen } = useAppNavigation();
    const { citationNumber, articleId, excerpt } = citation;

    if (title === undefined) {
        return (
            <View accessible className={ROW_CLASSES}>
                <NumberBadge number={citationNumber} />
                <AppText variant="callout" color="foreground-muted" className="flex-1">
                    {t("chat.sourceDeleted")}
                </AppText>
            </View>
        );
    }
    return (
        <Touchable
            aria-label={t("chat.sourceLabel", { number: citationNumber, title })}
            onPress={() => openScreen("Article", { articleId, excerpt })}
            className={ROW_CLASSES}
        >
            <NumberBadge number={citationNumber} />
            <AppText variant="callout" numberOfLines={2} className="flex-1">
                {title}
            </AppText>
        </Touchable>
    );
}
