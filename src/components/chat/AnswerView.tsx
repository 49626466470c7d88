import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AnswerBubble } from "@/components/chat/AnswerBubble";
import { AnswerSources } from "@/components/chat/AnswerSources";
import { CitedParagraph } from "@/components/chat/CitedParagraph";
import { useCopyText } from "@/components/chat/useCopyText";
import { IconButton } from "@/components/controls/IconButton";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { groupAnswerParagraphs } from "@/domain/chat/answerLayout";
import { formatAnswerText } from "@/domain/chat/formatAnswerText";
import type { ArticleTitles, ChatMessage } from "@/models/chat";

type AnswerViewProps = { answer: ChatMessage; articleTitles: ArticleTitles; onRetry?: () => void };

/** A finished answer: its paragraphs, its sources, and Copy and Retry below it. */
export function AnswerView({ answer, articleTitles, onRetry }: AnswerViewProps): ReactNode {
    const { t } = useTranslation();
    const copyText = useCopyText();
    const hasSources = answer.citations.length > 0;
    const labels = { generalKnowledge: t("chat.generalKnowledge"), sourceDeleted: t("chat.sourceDeleted") };

    return (
        <View className="-mb-3">
            <AnswerBubble>
                {!hasSources && <AppText variant="reading">{t("chat.noSources")}</AppText>}
                {groupAnswerParagraphs(answer).map(({ general, segments }, index) => {
                    const paragraph = (
                        <CitedParagraph
                            key={index}
                            segments={segments}
                            lang={answer.lang}
                            articleTitles={articleTitles}
                        />
                    );
                    return general ? <GeneralKnowledgeBlock key={index}>{paragraph}</GeneralKnowledgeBlock> : paragraph;
                })}
                {hasSources && <AnswerSources citations={answer.citations} articleTitles={articleTitles} />}
            </AnswerBubble>
            <View className="flex-row pl-1">
                <IconButton
                    icon="copy-outline"
                    size={18}
                    color="foreground-muted"
                    label={t("chat.copyAnswer")}
                    onPress={() => copyText(formatAnswerText(answer, articleTitles, labels))}
                />
                {onRetry && (
                    <IconButton
                        icon="refresh-outline"
                        size={19}
                        color="foreground-muted"
                        label={t("chat.answerAgain")}
                        onPress={onRetry}
                    />
                )}
            </View>
        </View>
    );
}

function GeneralKnowledgeBlock({ children }: { children: ReactNode }): ReactNode {
    const { t } = useTranslation();
    return (
        <View role="group" aria-label={t("chat.generalKnowledge")} className="gap-1 rounded-input bg-warning-soft p-3">
            <View className="flex-row items-center gap-1.5">
                <Icon name="globe-outline" size={15} color="warning" />
                <AppText variant="metadataStrong" color="warning" className="flex-1">
                    {t("chat.generalKnowledge")}
                </AppText>
            </View>
            {children}
        </View>
    );
}
