import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ReaderBlock } from "@/components/reader/ReaderBlock";
import { TextVersionToggle } from "@/components/reader/TextVersionToggle";
import { useReader } from "@/components/reader/useReader";
import { Notice } from "@/components/ui/Notice";
import type { ReaderRow } from "@/domain/reader/readerRows";
import type { Article } from "@/models/article";

const BOTTOM_PADDING = 48;

type ArticleReaderProps = {
    article: Article;
    /** The passage to open at and to highlight. */
    excerpt: string | undefined;
    header: ReactNode;
    onScrollOffsetChange: (offset: number) => void;
};

/** An article's text in a virtualized list. The translation toggle stays pinned once it has scrolled to the top. */
export function ArticleReader({ article, excerpt, header, onScrollOffsetChange }: ArticleReaderProps): ReactNode {
    const { t } = useTranslation();
    const insets = useSafeAreaInsets();
    const listRef = useRef<FlashListRef<ReaderRow>>(null);
    const reader = useReader(article, excerpt, listRef);
    const [toggleHeight, setToggleHeight] = useState(0);
    const [isTogglePinned, setIsTogglePinned] = useState(false);
    const { rows, version, highlightedRange } = reader;
    const lang = version === "originalText" ? article.originalLang : article.outputLang;
    const toggle = <TextVersionToggle article={article} version={version} onSelect={reader.selectVersion} />;

    function trackScrollOffset(offset: number): void {
        setIsTogglePinned(offset > (listRef.current?.getFirstItemOffset() ?? 0) - toggleHeight);
        onScrollOffsetChange(offset);
    }

    return (
        <View className="flex-1">
            <View className={`flex-1 ${reader.isPositioning ? "opacity-0" : "opacity-100"}`}>
                <FlashList
                    ref={listRef}
                    data={rows}
                    getItemType={(row) => row.kind}
                    renderItem={({ item, index }) => (
                        <ReaderBlock
                            row={item}
                            lang={lang}
                            highlightedRange={highlightedRange}
                            isContinued={rows[index + 1]?.kind === item.kind}
                        />
                    )}
                    keyExtractor={(_row, index) => String(index)}
                    onLoad={reader.markListLoaded}
                    onScroll={({ nativeEvent }) => trackScrollOffset(nativeEvent.contentOffset.y)}
                    // Sheets that the header opens are React children of this list, and need taps while the keyboard is up.
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={{ paddingBottom: insets.bottom + BOTTOM_PADDING }}
                    ListHeaderComponent={
                        <View>
                            {reader.isPassageMissing && (
                                <View className="px-5 py-2">
                                    <Notice
                                        tone="warning"
                                        icon="information-circle-outline"
                                        message={t("article.passageMissing")}
                                    />
                                </View>
                            )}
                            {header}
                            <View
                                aria-hidden={isTogglePinned}
                                className="pb-2"
                                onLayout={({ nativeEvent }) => setToggleHeight(nativeEvent.layout.height)}
                            >
                                {toggle}
                            </View>
                        </View>
                    }
                />
            </View>
            {/* The pinned toggle covers the hairline of the bar, and so becomes part of it. */}
            {isTogglePinned && (
                <View className="absolute top-0 -mt-px w-full border-b border-border bg-background">{toggle}</View>
            )}
        </View>
    );
}
