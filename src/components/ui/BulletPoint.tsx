import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";

/** Sets a marker beside `children`, which are reading text. The marker is text too, so it scales with them. */
export function BulletPoint({ marker = "•", children }: { marker?: string; children: ReactNode }): ReactNode {
    return (
        <View className="flex-row">
            <AppText aria-hidden variant="reading" color="primary" className="min-w-[18px] pr-1.5">
                {marker}
            </AppText>
            <View className="flex-1">{children}</View>
        </View>
    );
}
