import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Chip } from "@/components/controls/Chip";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import type { ConceptReference } from "@/models/concept";

/** Chips that open the linked concepts. */
export function RelatedConcepts({ concepts }: { concepts: ConceptReference[] }): ReactNode {
    const { t } = useTranslation();
    const { openScreen } = useAppNavigation();

    return (
        <View className="-mb-1 gap-1.5">
            <SectionLabel label={t("concept.related")} />
            <View className="flex-row flex-wrap gap-x-2">
                {concepts.map(({ id, title }) => (
                    <Chip key={id} label={title} onPress={() => openScreen("Concept", { conceptId: id })} />
                ))}
            </View>
        </View>
    );
}
