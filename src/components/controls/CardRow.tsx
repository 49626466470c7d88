import type { ReactNode } from "react";
import { View } from "react-native";

import { Touchable } from "@/components/controls/Touchable";
import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";

type CardRowProps = {
    label: string;
    description?: string;
    value?: string;
    icon?: IconName;
    onPress?: () => void;
    /** Replaces the chevron of a tappable row. Pass null for none. */
    trailingControl?: ReactNode;
    /** Makes the row one choice of a group. */
    isSelected?: boolean;
    isDestructive?: boolean;
    isDisabled?: boolean;
};

/** One row of a `CardRowGroup`: a setting, a menu item or an option. */
export function CardRow({
    label,
    description,
    value,
    icon,
    onPress,
    trailingControl,
    isSelected,
    isDestructive,
    isDisabled,
}: CardRowProps): ReactNode {
    const className = "min-h-[50px] flex-row items-center gap-3";
    const showsChevron = onPress !== undefined && trailingControl === undefined && isSelected === undefined;
    const content = (
        <>
            {icon && (
                <View className={description && !onPress ? "self-start pt-3" : ""}>
                    <Icon name={icon} color={isDestructive ? "danger" : "primary"} />
                </View>
            )}
            <View className="flex-1 gap-0.5 py-2.5">
                <View className="flex-row flex-wrap items-center justify-between gap-x-3">
                    <AppText color={isDestructive ? "danger" : "foreground"} className="max-w-full">
                        {label}
                    </AppText>
                    {value ? (
                        <AppText variant="callout" color="foreground-muted" className="max-w-full">
                            {value}
                        </AppText>
                    ) : null}
                </View>
                {description ? (
                    <AppText variant="metadata" color="foreground-muted">
                        {description}
                    </AppText>
                ) : null}
            </View>
            {trailingControl}
            {isSelected && <Icon name="checkmark" color="primary" />}
            {showsChevron && <Icon name="chevron-forward" size={16} color="foreground-muted" />}
        </>
    );

    if (!onPress) {
        return <View className={className}>{content}</View>;
    }
    return (
        <Touchable
            role={isSelected === undefined ? "button" : "radio"}
            aria-checked={isSelected}
            aria-label={[label, value, description].filter(Boolean).join(", ")}
            disabled={isDisabled}
            onPress={() => onPress()}
            className={className}
        >
            {content}
        </Touchable>
    );
}
