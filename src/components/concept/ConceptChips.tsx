import type { ReactNode } from "react";
import { View } from "react-native";

import { Chip } from "@/components/controls/Chip";
import type { IconName } from "@/components/ui/Icon";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import type { ConceptReference } from "@/models/concept";

type ConceptChipsProps = { label: string; concepts: ConceptReference[]; icon?: IconName };

/** A section of chips that open `concepts`. It renders nothing for an empty list. */
export function ConceptChips({ label, concepts, icon }: ConceptChipsProps): ReactNode {
    const { openScreen } = useAppNavigation();
    if (concepts.length === 0) {
        return null;
    }
    return (
        <View className="-mb-1 gap-1.5">
            <SectionLabel label={label} />
            <View className="flex-row flex-wrap gap-x-2">
                {concepts.map(({ id, title }) => (
                    <Chip key={id} icon={icon} label={title} onPress={() => openScreen("Concept", { conceptId: id })} />
                ))}
            </View>
        </View>
    );
}
