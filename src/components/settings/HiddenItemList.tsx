import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { HiddenItemRow, type HiddenItem } from "@/components/settings/HiddenItemRow";
import { RowListSkeleton } from "@/components/skeletons/RowListSkeleton";
import { EmptyState } from "@/components/ui/EmptyState";
import { LoadErrorState } from "@/components/ui/LoadErrorState";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { useListHiddenConceptsQuery, useRestoreConceptMutation } from "@/store/conceptApi";
import { useListHiddenTagsQuery, useRestoreTagMutation } from "@/store/tagApi";

/** A string is a section label. */
type ListEntry = string | HiddenItem;

/** The hidden concepts and the hidden tags. */
export function HiddenItemList(): ReactNode {
    const { t } = useTranslation();
    const insets = useSafeAreaInsets();
    const concepts = useListHiddenConceptsQuery();
    const tags = useListHiddenTagsQuery();
    const [restoreConcept] = useRestoreConceptMutation();
    const [restoreTag] = useRestoreTagMutation();

    if (concepts.isError || tags.isError) {
        return <LoadErrorState onRetry={() => Promise.all([concepts.refetch(), tags.refetch()])} />;
    }
    if (!concepts.data || !tags.data) {
        return <RowListSkeleton />;
    }

    const conceptItems = concepts.data.map(({ id, title, lang, sourceCount }) => ({
        id,
        name: title,
        lang,
        description:
            sourceCount > 0 ? t("concept.sourceCount", { count: sourceCount }) : t("settings.hidden.withoutSources"),
        restoreItem: () => restoreConcept(id),
    }));
    const tagItems = tags.data.map(({ id, name, articleCount }) => ({
        id,
        name,
        description: t("tags.articleCount", { count: articleCount }),
        restoreItem: () => restoreTag(id),
    }));
    const entries = [
        ...createSection(t("settings.hidden.concepts"), conceptItems),
        ...createSection(t("tags.title"), tagItems),
    ];

    if (entries.length === 0) {
        return <EmptyState title={t("settings.hidden.emptyTitle")} message={t("settings.hidden.emptyMessage")} />;
    }
    return (
        <FlashList
            data={entries}
            keyExtractor={(entry) => (typeof entry === "string" ? entry : entry.id)}
            getItemType={(entry) => typeof entry}
            renderItem={({ item: entry }) =>
                typeof entry === "string" ? (
                    <SectionLabel label={entry} className="px-5 pt-6" />
                ) : (
                    <HiddenItemRow item={entry} />
                )
            }
            contentContainerStyle={{ paddingBottom: insets.bottom + 20 }}
        />
    );
}

function createSection(label: string, items: HiddenItem[]): ListEntry[] {
    return items.length > 0 ? [label, ...items] : [];
}
