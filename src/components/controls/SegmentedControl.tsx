import type { ReactNode } from "react";
import { View } from "react-native";

import { Touchable } from "@/components/controls/Touchable";
import { AppText } from "@/components/ui/AppText";
import { useTheme } from "@/context/ThemeContext";

type SegmentedControlProps<Value> = {
    label: string;
    options: { value: Value; label: string }[];
    selectedValue: Value;
    onSelect: (value: Value) => void;
};

/** In the dark scheme `surface` is darker than the track, so it would not read as selected. */
const SELECTED_CLASSES = { light: "border-border bg-surface", dark: "border-primary bg-primary-soft" };

/** A choice between two or three views of the same content. */
export function SegmentedControl<Value extends string>({
    label,
    options,
    selectedValue,
    onSelect,
}: SegmentedControlProps<Value>): ReactNode {
    const { scheme } = useTheme();
    return (
        <View role="radiogroup" aria-label={label} className="flex-row rounded-input bg-surface-muted">
            {options.map((option) => {
                const isSelected = option.value === selectedValue;
                return (
                    <Touchable
                        key={option.value}
                        role="radio"
                        aria-checked={isSelected}
                        aria-label={option.label}
                        onPress={() => onSelect(option.value)}
                        className="min-h-11 flex-1 p-[3px]"
                    >
                        <View
                            className={`grow justify-center rounded-[9px] border p-1 ${isSelected ? SELECTED_CLASSES[scheme] : "border-surface-muted bg-surface-muted"}`}
                        >
                            <AppText
                                variant="chipLabel"
                                color={isSelected ? "foreground" : "foreground-secondary"}
                                className="text-center"
                            >
                                {option.label}
                            </AppText>
                        </View>
                    </Touchable>
                );
            })}
        </View>
    );
}
