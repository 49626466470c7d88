import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Touchable } from "@/components/controls/Touchable";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { StatusPill } from "@/components/ui/StatusPill";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { useFormatters } from "@/hooks/useFormatters";
import { useLiveValue } from "@/hooks/useLiveValue";
import { getJobSubjectId, type QueueFailure } from "@/models/job";

/** An item whose last attempt failed, with the reason and the time of the next attempt. It opens the item. */
export function QueueFailureRow({ failure }: { failure: QueueFailure }): ReactNode {
    const { t } = useTranslation();
    const { openScreen } = useAppNavigation();
    const { formatLanguageName, formatTime } = useFormatters();
    const getErrorMessage = useErrorMessage();
    const deviceLanguageTag = useLiveValue((liveValues) => liveValues.deviceLanguageTag);
    const language = formatLanguageName(failure.languageTag ?? deviceLanguageTag);

    function openSubject(): void {
        const subjectId = getJobSubjectId(failure);
        if (failure.conceptId === null) {
            openScreen("Article", { articleId: subjectId });
        } else {
            openScreen("Concept", { conceptId: subjectId });
        }
    }

    return (
        <Touchable onPress={openSubject} className="flex-row items-center gap-3 border-t border-border py-3.5">
            <View className="flex-1 gap-1">
                <AppText variant="smallTitle" numberOfLines={2}>
                    {failure.title}
                </AppText>
                <AppText variant="callout" color="foreground-secondary">
                    {getErrorMessage({ code: failure.errorCode, details: { language } })}
                </AppText>
                {failure.nextAttemptAt > 0 && (
                    <View className="mt-1 flex-row">
                        <StatusPill
                            tone="warning"
                            icon="time-outline"
                            label={t("queue.nextAttempt", { time: formatTime(failure.nextAttemptAt) })}
                        />
                    </View>
                )}
            </View>
            <Icon name="chevron-forward" size={16} color="foreground-muted" />
        </Touchable>
    );
}
