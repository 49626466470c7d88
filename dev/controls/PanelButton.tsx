import type { ReactNode } from "react";
import { Pressable, Text } from "react-native";

import { usePanelColors } from "@dev/controls/usePanelColors";

type PanelButtonProps = {
    label: string;
    onPress: () => void;
    /** Makes the button one choice of a group. */
    isSelected?: boolean;
};

/** A compact button of the developer controls. */
export function PanelButton({ label, onPress, isSelected }: PanelButtonProps): ReactNode {
    const colors = usePanelColors();
    return (
        <Pressable
            role={isSelected === undefined ? "button" : "radio"}
            aria-checked={isSelected}
            hitSlop={3}
            onPress={onPress}
            className="min-h-8 items-center justify-center rounded-lg px-2.5 active:opacity-60"
            style={{ backgroundColor: isSelected ? colors.primary : colors.surface }}
        >
            <Text className="text-[13px]" style={{ color: isSelected ? colors["on-primary"] : colors.foreground }}>
                {label}
            </Text>
        </Pressable>
    );
}
