import type { ReactNode } from "react";
import { View } from "react-native";

import { CardRow } from "@/components/controls/CardRow";
import { CardRowGroup } from "@/components/controls/CardRowGroup";
import { BottomSheet } from "@/components/sheets/BottomSheet";
import type { SheetProps } from "@/hooks/useSheet";

type OptionSheetProps<Value> = SheetProps & {
    title: string;
    options: { value: Value; label: string; description?: string }[];
    selectedValue: Value;
    onSelect: (value: Value) => unknown;
    footnote?: string;
};

/** A picker for one of a few options. Choosing one closes the sheet. */
export function OptionSheet<Value extends string | null>({
    options,
    selectedValue,
    onSelect,
    footnote,
    ...props
}: OptionSheetProps<Value>): ReactNode {
    function selectOption(value: Value): void {
        props.onClose();
        onSelect(value);
    }

    return (
        <BottomSheet {...props}>
            <View role="radiogroup" aria-label={props.title}>
                <CardRowGroup footnote={footnote}>
                    {options.map(({ value, label, description }) => (
                        <CardRow
                            key={String(value)}
                            label={label}
                            description={description}
                            isSelected={value === selectedValue}
                            onPress={() => selectOption(value)}
                        />
                    ))}
                </CardRowGroup>
            </View>
        </BottomSheet>
    );
}
