import { skipToken } from "@reduxjs/toolkit/query/react";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Conversation } from "@/components/chat/Conversation";
import { ThreadSheets, useThreadSheets } from "@/components/chat/ThreadSheets";
import { StackScreen } from "@/components/layout/StackScreen";
import { DeletedState } from "@/components/ui/DeletedState";
import { LoadErrorState } from "@/components/ui/LoadErrorState";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import type { RootScreenProps } from "@/models/navigation";
import { useFindChatThreadQuery } from "@/store/chatApi";

/** One chat thread, or a new one when the route has no `threadId`. */
export function ChatThreadScreen({ route, navigation }: RootScreenProps<"ChatThread">): ReactNode {
    const { t } = useTranslation();
    const { goBack } = useAppNavigation();
    const threadId = route.params?.threadId ?? null;
    const { currentData: thread, isError, refetch } = useFindChatThreadQuery(threadId ?? skipToken);
    const sheets = useThreadSheets();

    function renderContent(): ReactNode {
        if (isError && !thread) {
            return <LoadErrorState onRetry={refetch} />;
        }
        if (thread === null) {
            return <DeletedState namespace="chat" />;
        }
        return (
            <Conversation
                threadId={threadId}
                thread={thread}
                onQuestionSaved={(savedId) => navigation.setParams({ threadId: savedId })}
            />
        );
    }

    return (
        <StackScreen
            title={threadId === null ? t("chat.newThread") : thread?.title}
            onOpenMenu={thread ? () => sheets.menuSheet.openSheet(thread) : undefined}
        >
            {renderContent()}
            <ThreadSheets {...sheets} onDeleted={goBack} />
        </StackScreen>
    );
}
