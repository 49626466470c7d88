import type { ReactNode } from "react";
import { View } from "react-native";

/** The frame of everything that appears in reply to a question. */
export function AnswerBubble({ children }: { children: ReactNode }): ReactNode {
    return (
        <View className="mr-3.5 gap-3.5 rounded-card rounded-bl border border-border bg-surface px-4 py-3.5">
            {children}
        </View>
    );
}
