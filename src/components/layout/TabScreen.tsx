import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/ui/AppText";
import { WaveLines } from "@/components/ui/WaveLines";
import { useLiveValue } from "@/hooks/useLiveValue";

/** The frame of a tab: its serif title beside the wave, which drifts while the queue is working. */
export function TabScreen({ title, children }: { title: string; children: ReactNode }): ReactNode {
    const insets = useSafeAreaInsets();
    const isFocused = useIsFocused();
    const isWorking = useLiveValue((liveValues) => liveValues.queueActivity.isWorking);

    return (
        <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
            <View className="flex-row items-center gap-3 px-5 pb-2.5 pt-4">
                <AppText role="heading" variant="screenTitle" numberOfLines={1} adjustsFontSizeToFit className="shrink">
                    {title}
                </AppText>
                {/* A long title takes its room from the wave. */}
                <View className="flex-1 items-end overflow-hidden">
                    <WaveLines width={68} lineCount={3} isDrifting={isWorking && isFocused} />
                </View>
            </View>
            {children}
        </View>
    );
}
