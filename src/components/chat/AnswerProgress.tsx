import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { AnswerBubble } from "@/components/chat/AnswerBubble";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { useTheme } from "@/context/ThemeContext";
import type { AnswerActivity } from "@/models/chat";

/** Shown in place of a running answer, with the articles that the model is reading. */
export function AnswerProgress({ stage, articleTitles }: Pick<AnswerActivity, "stage" | "articleTitles">): ReactNode {
    const { t } = useTranslation();
    const { colors } = useTheme();

    function getStatusText(): string {
        if (stage === "retrieving") {
            return t("chat.progress.searching");
        }
        return articleTitles.length > 0
            ? t("chat.progress.reading", { count: articleTitles.length })
            : t("chat.progress.writing");
    }

    return (
        <AnswerBubble>
            <View accessible role="status" className="gap-2">
                <View className="flex-row items-center gap-2.5">
                    <ActivityIndicator aria-hidden color={colors.primary} />
                    <AppText variant="calloutStrong" color="primary" className="flex-1">
                        {getStatusText()}
                    </AppText>
                </View>
                {articleTitles.map((title, index) => (
                    <View key={index} className="flex-row items-center gap-3 pl-0.5">
                        <Icon name="document-text-outline" size={16} color="foreground-muted" />
                        <AppText variant="callout" color="foreground-secondary" numberOfLines={1} className="flex-1">
                            {title}
                        </AppText>
                    </View>
                ))}
            </View>
        </AnswerBubble>
    );
}
