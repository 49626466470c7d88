import type { ReactNode } from "react";
import { View } from "react-native";

import { Touchable } from "@/components/controls/Touchable";
import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";

type ChipProps = {
    label: string;
    onPress: () => void;
    accessibilityLabel?: string;
    icon?: IconName;
    trailingIcon?: IconName;
    /** Makes the chip one choice of a group. Omit it for a chip that performs an action. */
    isSelected?: boolean;
};

/** A 34-point pill in a 44-point touch target. Rows of chips therefore need no vertical gap. */
export function Chip({ label, onPress, accessibilityLabel, icon, trailingIcon, isSelected }: ChipProps): ReactNode {
    const color = isSelected ? "on-primary" : "foreground-secondary";
    const colorClasses = isSelected ? "border-primary bg-primary" : "border-border bg-surface";

    return (
        <Touchable
            role={isSelected === undefined ? "button" : "radio"}
            aria-checked={isSelected}
            aria-label={accessibilityLabel ?? label}
            onPress={() => onPress()}
            className="min-h-11 min-w-11 max-w-full justify-center py-1"
        >
            <View
                className={`min-h-[34px] flex-row items-center justify-center gap-1.5 rounded-full border px-[13px] py-1 ${colorClasses}`}
            >
                {icon && <Icon name={icon} size={15} color={color} />}
                <AppText variant="chipLabel" color={color} numberOfLines={1} className="shrink">
                    {label}
                </AppText>
                {trailingIcon && <Icon name={trailingIcon} size={15} color={color} />}
            </View>
        </Touchable>
    );
}
