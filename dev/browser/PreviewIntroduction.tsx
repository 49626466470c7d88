import type { ReactNode } from "react";
import { Text, View } from "react-native";

import { getTextStyle } from "@/styles/typography";
import { usePanelColors } from "@dev/controls/usePanelColors";

const PARAGRAPHS = [
    { variant: "screenTitle", color: "foreground", text: "Tidefolio" },
    {
        variant: "reading",
        color: "foreground",
        text: "An iPhone app that turns what you read into a personal encyclopedia.",
    },
    {
        variant: "callout",
        color: "foreground-secondary",
        text: "To see how, open a concept in the second tab, tap a key point, and follow it to the passage behind it.",
    },
    {
        variant: "metadata",
        color: "foreground-secondary",
        text: "This preview has no language model. The sample library was prepared in advance, and anything you add is summarized by picking its sentences.",
    },
] as const;

/** Tells a first-time visitor what the app is, what to try, and what the preview simulates. */
export function PreviewIntroduction(): ReactNode {
    const colors = usePanelColors();
    return (
        <View className="flex-1 justify-center gap-4 pl-6 pr-10">
            {PARAGRAPHS.map(({ variant, color, text }) => (
                <Text key={variant} style={[getTextStyle(variant, null), { color: colors[color] }]}>
                    {text}
                </Text>
            ))}
        </View>
    );
}
