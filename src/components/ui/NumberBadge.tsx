import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";

/** The number of a source in a list of sources. */
export function NumberBadge({ number }: { number: number }): ReactNode {
    return (
        <View className="min-h-6 min-w-6 items-center justify-center rounded-full bg-primary-soft px-1.5">
            <AppText variant="metadataStrong" color="primary">
                {number}
            </AppText>
        </View>
    );
}
