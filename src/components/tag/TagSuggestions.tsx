import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Chip } from "@/components/controls/Chip";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { useListTagsQuery } from "@/store/tagApi";
import { foldCase } from "@/utils/text/foldCase";

const MAX_SUGGESTION_COUNT = 8;

type TagSuggestionsProps = { typedName: string; selectedNames: string[]; onSelectName: (name: string) => void };

/** Offers the most used tags that match `typedName` and are not selected, then the typed name itself. */
export function TagSuggestions({ typedName, selectedNames, onSelectName }: TagSuggestionsProps): ReactNode {
    const { t } = useTranslation();
    const { data: matchingTags = [] } = useListTagsQuery({
        query: typedName,
        limit: MAX_SUGGESTION_COUNT + selectedNames.length,
    });
    const selectedKeys = selectedNames.map(foldCase);
    const suggestedNames = matchingTags
        .map((tag) => tag.name)
        .filter((name) => !selectedKeys.includes(foldCase(name)))
        .slice(0, MAX_SUGGESTION_COUNT);
    const offersTypedName =
        typedName !== "" && ![...selectedKeys, ...suggestedNames.map(foldCase)].includes(foldCase(typedName));

    if (suggestedNames.length === 0 && !offersTypedName) {
        return null;
    }
    return (
        <View className="gap-1">
            <SectionLabel label={t("tags.suggestions")} />
            <View className="flex-row flex-wrap gap-x-2">
                {suggestedNames.map((name) => (
                    <Chip
                        key={name}
                        icon="add"
                        label={name}
                        accessibilityLabel={t("tags.attachLabel", { name })}
                        onPress={() => onSelectName(name)}
                    />
                ))}
                {offersTypedName && (
                    <Chip
                        icon="pricetag-outline"
                        label={t("tags.create", { name: typedName })}
                        onPress={() => onSelectName(typedName)}
                    />
                )}
            </View>
        </View>
    );
}
