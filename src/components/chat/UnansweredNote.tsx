import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AnswerBubble } from "@/components/chat/AnswerBubble";
import { TextButton } from "@/components/controls/TextButton";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";

type UnansweredNoteProps = { title: string; message: string; isError?: boolean; onRetry?: () => void };

/** Says why a question has no answer, and offers Retry. */
export function UnansweredNote({ title, message, isError, onRetry }: UnansweredNoteProps): ReactNode {
    const { t } = useTranslation();
    return (
        <AnswerBubble>
            <View className="flex-row gap-2.5">
                <Icon
                    name={isError ? "alert-circle-outline" : "pause-circle-outline"}
                    color={isError ? "danger" : "foreground-muted"}
                />
                <View className="flex-1 gap-0.5">
                    <AppText variant="calloutStrong">{title}</AppText>
                    <AppText variant="callout" color="foreground-secondary">
                        {message}
                    </AppText>
                    {onRetry && (
                        <TextButton
                            icon="refresh-outline"
                            label={t("common.retry")}
                            onPress={onRetry}
                            className="-mb-2.5 self-start"
                        />
                    )}
                </View>
            </View>
        </AnswerBubble>
    );
}
