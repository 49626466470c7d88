import type { ReactNode } from "react";
import { View } from "react-native";

/** Holds a scroll view, and separates it from the title above with a hairline while `isScrolled`. */
export function ScrollEdge({ isScrolled, children }: { isScrolled: boolean; children: ReactNode }): ReactNode {
    return <View className={`flex-1 border-t ${isScrolled ? "border-border" : "border-background"}`}>{children}</View>;
}
