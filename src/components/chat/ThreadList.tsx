import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ThreadRow } from "@/components/chat/ThreadRow";
import { ThreadSheets, useThreadSheets } from "@/components/chat/ThreadSheets";
import { Button } from "@/components/controls/Button";
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from "@/components/controls/FloatingButton";
import { BannerScrollView } from "@/components/layout/BannerScrollView";
import { TabList } from "@/components/layout/TabList";
import { ThreadListSkeleton } from "@/components/skeletons/ThreadListSkeleton";
import { EmptyState } from "@/components/ui/EmptyState";
import { LoadErrorState } from "@/components/ui/LoadErrorState";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useListChatThreadsQuery } from "@/store/chatApi";

const FIRST_PAGE_SIZE = 40;

/** The content of the Chat tab in each of its states. */
export function ThreadList(): ReactNode {
    const { t } = useTranslation();
    const { openScreen } = useAppNavigation();
    const [limit, setLimit] = useState(FIRST_PAGE_SIZE);
    const { data: threads, isError, refetch } = useListChatThreadsQuery(limit);
    const sheets = useThreadSheets();

    function renderContent(): ReactNode {
        if (isError || !threads) {
            return (
                <BannerScrollView>
                    {isError ? <LoadErrorState onRetry={refetch} /> : <ThreadListSkeleton />}
                </BannerScrollView>
            );
        }
        if (threads.length === 0) {
            return (
                <BannerScrollView>
                    <EmptyState title={t("chat.list.emptyTitle")} message={t("chat.list.emptyMessage")}>
                        <Button
                            icon="create-outline"
                            label={t("chat.newThread")}
                            onPress={() => openScreen("ChatThread")}
                        />
                    </EmptyState>
                </BannerScrollView>
            );
        }
        return (
            <>
                <TabList
                    data={threads}

                    renderItem={({ item }) => (
                        <ThreadRow
                            thread={item}
                            onOpenMenu={sheets.menuSheet.openSheet}
                            onDelete={sheets.deleteSheet.openSheet}
                        />
                    )}
                    onEndReached={() => threads.length === limit && setLimit(limit * 2)}
                    bottomPadding={FLOATING_BUTTON_CLEARANCE}
                />
                <FloatingButton
                    icon="create-outline"
                    label={t("chat.newThread")}
                    onPress={() => openScreen("ChatThread")}
                />
            </>
        );
    }

    return (
        <>
            {renderContent()}
            <ThreadSheets {...sheets} />
        </>
    );
}
