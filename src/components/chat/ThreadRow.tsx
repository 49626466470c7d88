import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SwipeableRow } from "@/components/controls/SwipeableRow";
import { AppText } from "@/components/ui/AppText";
import { StatusPill } from "@/components/ui/StatusPill";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useFormatters } from "@/hooks/useFormatters";
import { useLiveValue } from "@/hooks/useLiveValue";
import { isAnswerRunning, type ChatThreadSummary } from "@/models/chat";

type ThreadRowProps = {
    thread: ChatThreadSummary;
    onOpenMenu: (thread: ChatThreadSummary) => void;
    onDelete: (thread: ChatThreadSummary) => void;
};

/** One thread of the Chat tab. A long press opens its menu, and a swipe offers Delete. */
export const ThreadRow = memo(function ThreadRow({ thread, onOpenMenu, onDelete }: ThreadRowProps): ReactNode {
    const { t } = useTranslation();
    const { openScreen } = useAppNavigation();
    const { formatDay } = useFormatters();
    const isAnswering = useLiveValue(({ chatActivity }) => isAnswerRunning(chatActivity[thread.id]));
    const preview = thread.lastAnswerText ?? t("chat.list.unanswered");
    const day = formatDay(thread.lastMessageAt);

    return (
        <SwipeableRow
            itemId={thread.id}
            action={{
                label: t("common.delete"),
                icon: "trash-outline",
                tone: "danger",
                onPress: () => onDelete(thread),
            }}
            aria-label={[thread.title, day, isAnswering ? t("chat.list.answering") : preview].join(", ")}
            onPress={() => openScreen("ChatThread", { threadId: thread.id })}
            onLongPress={() => onOpenMenu(thread)}
            className="mx-5 gap-1 border-b border-border py-3.5"
        >
            <AppText variant="rowTitle" numberOfLines={2}>
                {thread.title}
            </AppText>
            <AppText variant="callout" color="foreground-secondary" numberOfLines={2}>
                {preview}
            </AppText>
            <View className="min-h-6 flex-row flex-wrap items-center justify-between gap-x-3">
                <AppText variant="metadata" color="foreground-muted">
                    {day}
                </AppText>
                {isAnswering && <StatusPill tone="primary" label={t("chat.list.answering")} />}
            </View>
        </SwipeableRow>
    );
});
