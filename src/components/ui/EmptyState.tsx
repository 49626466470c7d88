import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { WaveLines } from "@/components/ui/WaveLines";

type EmptyStateProps = {
    title: string;
    message?: string;
    /** Buttons for the next step. */
    children?: ReactNode;
};

/** Fills the space of absent content with the wave, an explanation and the next step. It scrolls when it overflows. */
export function EmptyState({ title, message, children }: EmptyStateProps): ReactNode {
    return (
        <ScrollView
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerClassName="grow items-center px-5 py-6"
        >
            <View className="grow-[2]" />
            <View className="w-full max-w-80 items-center">
                <WaveLines width={152} lineCount={6} periodCount={2.5} amplitude={4.5} lineSpacing={12} />
                <AppText role="heading" variant="sheetTitle" className="mt-7 text-center">
                    {title}
                </AppText>
                {message ? (
                    <AppText variant="callout" color="foreground-secondary" className="mt-2 text-center">
                        {message}
                    </AppText>
                ) : null}
                {children ? <View className="mt-6 gap-2.5 self-stretch">{children}</View> : null}
            </View>
            <View className="grow-[3]" />
        </ScrollView>
    );
}
