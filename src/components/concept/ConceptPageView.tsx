import { FlashList } from "@shopify/flash-list";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ConceptChips } from "@/components/concept/ConceptChips";
import { ConceptHeader } from "@/components/concept/ConceptHeader";
import { ConceptSummary } from "@/components/concept/ConceptSummary";
import { KeyPointList } from "@/components/concept/KeyPointList";
import { PointSourcesSheet } from "@/components/concept/PointSourcesSheet";
import { RefreshNotice } from "@/components/concept/RefreshNotice";
import { SourceRow } from "@/components/concept/SourceRow";
import { useConceptRefresh } from "@/components/concept/useConceptRefresh";
import { StackScreen } from "@/components/layout/StackScreen";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { useSheet } from "@/hooks/useSheet";
import type { ConceptPage, NumberedKeyPoint } from "@/models/concept";

/** A concept page as one virtualized list: its sections are the header, and its sources are the rows. */
export function ConceptPageView({ page, onOpenMenu }: { page: ConceptPage; onOpenMenu: () => void }): ReactNode {
    const { t } = useTranslation();
    const insets = useSafeAreaInsets();
    const refreshStatus = useConceptRefresh(page.id);
    const pointSheet = useSheet<NumberedKeyPoint>();
    const [headerHeight, setHeaderHeight] = useState(0);
    const [isHeaderVisible, setIsHeaderVisible] = useState(true);

    return (
        <StackScreen
            title={isHeaderVisible ? undefined : page.title}
            titleLang={page.lang}
            isTinted={isHeaderVisible}
            onOpenMenu={onOpenMenu}
        >
            <FlashList
                data={page.sources}
                keyExtractor={(source) => source.articleId}
                renderItem={({ item, index }) => (
                    <View className="px-5">
                        <SourceRow source={item} hasSeparator={index > 0} />
                    </View>
                )}
                onScroll={({ nativeEvent }) => setIsHeaderVisible(nativeEvent.contentOffset.y <= headerHeight)}
                // Anchoring to a source row would scroll the title away when a refresh adds key points above it.
                maintainVisibleContentPosition={{ disabled: isHeaderVisible }}
                contentContainerStyle={{ paddingBottom: insets.bottom + 20 }}
                ListHeaderComponent={
                    <View>
                        <ConceptHeader
                            page={page}
                            isUpdating={refreshStatus === "updating"}
                            onMeasureHeight={setHeaderHeight}
                        />
                        <View className="gap-6 px-5 pt-4">
                            <RefreshNotice conceptId={page.id} status={refreshStatus} />
                            <KeyPointList page={page} onSelectPoint={pointSheet.openSheet} />
                            {page.summary !== "" && <ConceptSummary page={page} />}
                            <ConceptChips label={t("concept.related")} concepts={page.relatedConcepts} />
                            <SectionLabel label={t("common.sources")} />
                        </View>
                    </View>
                }
            />
            {pointSheet.value && <PointSourcesSheet {...pointSheet.sheetProps} page={page} point={pointSheet.value} />}
        </StackScreen>
    );
}
