import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/controls/Button";
import { FloatingButton } from "@/components/controls/FloatingButton";
import { BannerScrollView } from "@/components/layout/BannerScrollView";
import { LibraryList } from "@/components/library/LibraryList";
import { LibrarySkeleton } from "@/components/skeletons/LibrarySkeleton";
import { EmptyState } from "@/components/ui/EmptyState";
import { LoadErrorState } from "@/components/ui/LoadErrorState";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useLibraryItems } from "@/hooks/useLibraryItems";

/** The body of the Library tab in its loading, error, empty and filled states. */
export function LibraryContent({ onAddItem }: { onAddItem: () => void }): ReactNode {
    const { t } = useTranslation();
    const { openScreen } = useAppNavigation();
    const { result, isError, filter, changeFilter, reloadItems, loadMoreItems } = useLibraryItems();

    if (isError || !result) {
        return (
            <BannerScrollView>
                {isError ? <LoadErrorState onRetry={reloadItems} /> : <LibrarySkeleton />}
            </BannerScrollView>
        );
    }
    const { items, request } = result;
    if (items.length === 0 && request.query === "" && request.tagId === null) {
        return (
            <BannerScrollView>
                <EmptyState title={t("library.empty.title")} message={t("library.empty.message")}>
                    <Button icon="add" label={t("library.addItem")} onPress={onAddItem} />
                    <Button
                        variant="secondary"
                        icon="share-outline"
                        label={t("share.guide.title")}
                        onPress={() => openScreen("ShareGuide")}
                    />
                </EmptyState>
            </BannerScrollView>
        );
    }
    return (
        <>
            <LibraryList
                items={items}
                matchedQuery={request.query}
                filter={filter}
                onChangeFilter={changeFilter}
                onEndReached={loadMoreItems}
            />
            {items.length > 0 && <FloatingButton icon="add" label={t("library.addItem")} onPress={onAddItem} />}
        </>
    );
}
