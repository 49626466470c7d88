import { skipToken } from "@reduxjs/toolkit/query/react";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ArticleStatusPill } from "@/components/article/ArticleStatusPill";
import { SwipeableRow } from "@/components/controls/SwipeableRow";
import { ArticleTile } from "@/components/library/ArticleTile";
import { AppText } from "@/components/ui/AppText";
import { HighlightedText } from "@/components/ui/HighlightedText";
import { getDisplayStatus } from "@/domain/library/getDisplayStatus";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useArticleOrigin } from "@/hooks/useArticleOrigin";
import { useFormatters } from "@/hooks/useFormatters";
import { useLiveValue } from "@/hooks/useLiveValue";
import type { LibraryItem } from "@/models/library";
import { useFindSearchMatchQuery } from "@/store/libraryApi";
import { isHaltedStatus } from "@/styles/haltedAppearances";

type LibraryRowProps = { item: LibraryItem; query: string; onDelete: (item: LibraryItem) => void };

/** One article of the Library. During a search it shows the match, and opens the article there. */
export const LibraryRow = memo(function LibraryRow({ item, query, onDelete }: LibraryRowProps): ReactNode {
    const { t } = useTranslation();
    const { openScreen } = useAppNavigation();
    const { formatDay, joinDetails } = useFormatters();
    const getArticleOrigin = useArticleOrigin();
    const status = useLiveValue(({ isOnline }) => getDisplayStatus(item, isOnline));
    const { currentData: match } = useFindSearchMatchQuery(query === "" ? skipToken : { articleId: item.id, query });
    const metadata = [getArticleOrigin(item), formatDay(item.createdAt)];
    const snippet = match?.snippet;
    const isInProgress = status !== "done" && !isHaltedStatus(status);

    return (
        <SwipeableRow
            itemId={item.id}
            action={{ label: t("common.delete"), icon: "trash-outline", tone: "danger", onPress: () => onDelete(item) }}
            aria-label={[item.title, snippet?.text, ...metadata, t(`library.status.${status}`)]
                .filter(Boolean)
                .join(", ")}
            onPress={() => openScreen("Article", { articleId: item.id, excerpt: snippet?.excerpt })}
            className="mx-5 flex-row gap-3.5 border-b border-border py-3.5"
        >
            <ArticleTile kind={item.kind} sourceUrl={item.sourceUrl} />
            <View className="flex-1 gap-1">
                <HighlightedText
                    variant="rowTitle"
                    lang={item.outputLang ?? item.originalLang}
                    numberOfLines={3}
                    text={item.title}
                    ranges={match?.titleRanges ?? []}
                />
                {snippet && (
                    <HighlightedText
                        variant="callout"
                        color="foreground-secondary"
                        numberOfLines={3}
                        text={snippet.text}
                        ranges={snippet.ranges}
                    />
                )}
                <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
                    {/* A wrapping pill would change the row height at every step, so the text is truncated instead. */}
                    <AppText
                        variant="metadata"
                        color="foreground-muted"
                        numberOfLines={isInProgress ? 1 : undefined}
                        className={`flex-1 ${isInProgress ? "min-w-11" : "min-w-[60%]"}`}
                    >
                        {joinDetails(metadata)}
                    </AppText>
                    <ArticleStatusPill status={status} />
                </View>
            </View>
        </SwipeableRow>
    );
});
