import { FlashList } from "@shopify/flash-list";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SearchField } from "@/components/controls/SearchField";
import { Touchable } from "@/components/controls/Touchable";
import { Skeleton, SkeletonBar } from "@/components/skeletons/Skeleton";
import { AppText } from "@/components/ui/AppText";
import { EmptyState } from "@/components/ui/EmptyState";
import { Icon } from "@/components/ui/Icon";
import { LoadErrorState } from "@/components/ui/LoadErrorState";
import { StatusPill } from "@/components/ui/StatusPill";
import type { MergeCandidate, MergeTarget } from "@/models/concept";
import { useListMergeCandidatesQuery } from "@/store/conceptApi";

type MergePickerProps = { conceptId: string; onSelect: (target: MergeTarget) => void };

/** A searchable list of the concepts that `conceptId` can be merged into, likely duplicates first. */
export function MergePicker({ conceptId, onSelect }: MergePickerProps): ReactNode {
    const { t } = useTranslation();
    const [query, setQuery] = useState("");
    const { data: candidates, isError, refetch } = useListMergeCandidatesQuery({ conceptId, query });

    function renderCandidates(): ReactNode {
        if (isError) {
            return <LoadErrorState onRetry={refetch} />;
        }
        if (!candidates) {
            return (
                <Skeleton className="gap-10 p-5">
                    <SkeletonBar className="h-5 w-1/2" />
                    <SkeletonBar className="h-5 w-2/3" />
                    <SkeletonBar className="h-5 w-1/3" />
                </Skeleton>
            );
        }
        if (candidates.length === 0) {
            const state = query.trim() === "" ? "merge.empty" : "noResults";
            return <EmptyState title={t(`concept.${state}.title`)} message={t(`concept.${state}.message`)} />;
        }
        return (
            <FlashList
                data={candidates}
                keyExtractor={(candidate) => candidate.id}
                renderItem={({ item }) => <CandidateRow candidate={item} onPress={() => onSelect(item)} />}
                maintainVisibleContentPosition={{ disabled: true }}
                keyboardDismissMode="on-drag"
                keyboardShouldPersistTaps="handled"
            />
        );
    }

    return (
        <View className="flex-1 gap-1">
            <View className="px-5">
                <SearchField value={query} onChangeText={setQuery} placeholder={t("concept.merge.searchPlaceholder")} />
            </View>
            {renderCandidates()}
        </View>
    );
}

function CandidateRow({ candidate, onPress }: { candidate: MergeCandidate; onPress: () => void }): ReactNode {
    const { title, lang, sourceCount, isLikelyDuplicate } = candidate;
    const { t } = useTranslation();
    const sourceCountText = t("concept.sourceCount", { count: sourceCount });
    const label = [title, sourceCountText, ...(isLikelyDuplicate ? [t("concept.merge.likelyDuplicate")] : [])].join(
        ", ",
    );

    return (
        <Touchable
            aria-label={label}
            onPress={onPress}
            className="mx-5 flex-row items-center gap-3 border-b border-border py-3"
        >
            <View className="flex-1 gap-0.5">
                <AppText variant="smallTitle" lang={lang}>
                    {title}
                </AppText>
                <View className="flex-row flex-wrap items-center gap-x-2">
                    <AppText variant="metadata" color="foreground-muted">
                        {sourceCountText}
                    </AppText>
                    {isLikelyDuplicate && (
                        <StatusPill tone="primary" icon="copy-outline" label={t("concept.merge.likelyDuplicate")} />
                    )}
                </View>
            </View>
            <Icon name="chevron-forward" size={16} color="foreground-muted" />
        </Touchable>
    );
}
