import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Chip } from "@/components/controls/Chip";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useListArticleConceptsQuery } from "@/store/articleApi";

/** Links to the concepts that an article is a source of. */
export function ArticleConcepts({ articleId }: { articleId: string }): ReactNode {
    const { t } = useTranslation();
    const { openScreen } = useAppNavigation();
    const { data: concepts = [] } = useListArticleConceptsQuery(articleId);

    if (concepts.length === 0) {
        return null;
    }
    return (
        <View className="mt-2 gap-1.5">
            <SectionLabel label={t("article.concepts")} />
            <View className="flex-row flex-wrap gap-x-2">
                {concepts.map((concept) => (
                    <Chip
                        key={concept.id}
                        icon="book-outline"
                        label={concept.title}
                        onPress={() => openScreen("Concept", { conceptId: concept.id })}
                    />
                ))}
            </View>
        </View>
    );
}
