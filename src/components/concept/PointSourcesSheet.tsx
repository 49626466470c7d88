import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SourceRow } from "@/components/concept/SourceRow";
import { BottomSheet } from "@/components/sheets/BottomSheet";
import { AppText } from "@/components/ui/AppText";
import type { SheetProps } from "@/hooks/useSheet";
import type { ConceptPage, NumberedKeyPoint } from "@/models/concept";

/** With more sources than this, the sheet is tall and its list is virtualized. */
const MAX_COMPACT_SOURCE_COUNT = 4;

type PointSourcesSheetProps = SheetProps & { page: ConceptPage; point: NumberedKeyPoint };

/** "Where this comes from": the excerpts that one key point cites. It closes when one of them is removed. */
export function PointSourcesSheet({ page, point, isOpen, onClose }: PointSourcesSheetProps): ReactNode {
    const { t } = useTranslation();
    const sources = page.sources.filter((source) => point.articleIds.includes(source.articleId));
    const isCompact = sources.length <= MAX_COMPACT_SOURCE_COUNT;
    const pointText = (
        <AppText variant="callout" color="foreground-secondary" lang={page.lang}>
            {point.text}
        </AppText>
    );

    return (
        <BottomSheet
            isOpen={isOpen && sources.length === point.articleIds.length}
            onClose={onClose}
            title={t("concept.trace.title")}
            layout={isCompact ? "content" : "list"}
        >
            {isCompact ? (
                <View>
                    {pointText}
                    {sources.map((source, index) => (
                        <SourceRow key={source.articleId} source={source} hasSeparator={index > 0} onOpen={onClose} />
                    ))}
                </View>
            ) : (
                <View className="flex-1">
                    <FlashList
                        data={sources}
                        keyExtractor={(source) => source.articleId}
                        renderItem={({ item, index }) => (
                            <SourceRow source={item} hasSeparator={index > 0} onOpen={onClose} />
                        )}
                        ListHeaderComponent={pointText}
                        contentContainerStyle={{ paddingHorizontal: 20 }}
                    />
                </View>
            )}
        </BottomSheet>
    );
}
