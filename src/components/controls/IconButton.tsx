import type { ReactNode } from "react";

import { Touchable } from "@/components/controls/Touchable";
import { Icon, type IconName } from "@/components/ui/Icon";
import type { ColorToken } from "@/styles/colors";

type IconButtonProps = {
    icon: IconName;
    label: string;
    onPress: () => void;
    size?: number;
    color?: ColorToken;
    isDisabled?: boolean;
};

/** An icon in a 44-point touch target. */
export function IconButton({
    icon,
    label,
    onPress,
    size = 24,
    color = "primary",
    isDisabled,
}: IconButtonProps): ReactNode {
    return (
        <Touchable
            aria-label={label}
            disabled={isDisabled}
            onPress={() => onPress()}
            className="h-11 w-11 items-center justify-center"
        >
            <Icon name={icon} size={size} color={color} />
        </Touchable>
    );
}
