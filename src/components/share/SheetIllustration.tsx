import type { ReactNode } from "react";
import { View } from "react-native";

/** The outline of a sheet that rises from the lower edge of an illustration. */
export function SheetIllustration({ children }: { children: ReactNode }): ReactNode {
    return (
        <View className="mt-4 h-36 w-56 gap-2.5 rounded-sheet border-2 border-primary bg-surface px-4 pt-2">
            <View className="h-1 w-7 self-center rounded-full bg-border" />
            {children}
        </View>
    );
}
