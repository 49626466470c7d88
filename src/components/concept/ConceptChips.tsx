import type { ReactNode } from "react";
import { View } from "react-native";

import { Chip } from "@/components/controls/Chip";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import type { ConceptReference } from "@/models/concept";

/** A section of chips that open `concepts`. It renders nothing for an empty list. */
export function ConceptChips({ label, concepts }: { label: string; concepts: ConceptReference[] }): ReactNode {
    const { openScreen } = useAppNavigation();
    if (concepts.length === 0) {
        return null;
    }
    return (
        <View className="-mb-1 mt-1 gap-1.5">
            <SectionLabel label={label} />
            <View className="flex-row flex-wrap gap-x-2">
                {concepts.map(({ id, title }) => (
                    <Chip
                        key={id}
                        icon="book-outline"
                        label={title}
                        onPress={() => openScreen("Concept", { conceptId: id })}
                    />
                ))}
            </View>
        </View>
    );
}
