import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";

type RowTextProps = {
    title: string;
    lang?: string;
    description: string;
    /** Follows `description` on its line. */
    children?: ReactNode;
};

/** The name of a concept or a tag above its count. It takes the free width of its row. */
export function RowText({ title, lang, description, children }: RowTextProps): ReactNode {
    return (
        <View className="min-w-[45%] flex-1 gap-0.5">
            <AppText variant="smallTitle" lang={lang}>
                {title}
            </AppText>
            <View className="flex-row flex-wrap items-center gap-x-2">
                <AppText variant="metadata" color="foreground-muted" className="shrink">
                    {description}
                </AppText>
                {children}
            </View>
        </View>
    );
}
