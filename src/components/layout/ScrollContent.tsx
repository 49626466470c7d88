import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** The scrolling body of a `StackScreen`, with the screen margin, the section gap and the bottom inset. */
export function ScrollContent({ children }: { children: ReactNode }): ReactNode {
    const insets = useSafeAreaInsets();
    return (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={{ paddingBottom: insets.bottom }}>
            <View className="gap-6 p-5">{children}</View>
        </ScrollView>
    );
}
