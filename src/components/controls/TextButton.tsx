import type { ReactNode } from "react";

import { Touchable } from "@/components/controls/Touchable";
import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import { useSingleFlight } from "@/hooks/useSingleFlight";
import type { ColorToken } from "@/styles/colors";

type TextButtonProps = {
    label: string;
    /** While a returned promise is pending, the button ignores further taps. */
    onPress: () => unknown;
    /** Replaces `label` for the screen reader when the label alone is ambiguous, as in a list. */
    accessibilityLabel?: string;
    icon?: IconName;
    color?: ColorToken;
    className?: string;
};

/** An inline action without a background. */
export function TextButton({
    label,
    onPress,
    accessibilityLabel,
    icon,
    color = "primary",
    className = "",
}: TextButtonProps): ReactNode {
    const { runAction, isPending } = useSingleFlight(onPress);

    return (
        <Touchable
            aria-label={accessibilityLabel ?? label}
            aria-busy={isPending}
            onPress={runAction}
            className={`min-h-11 min-w-11 max-w-full flex-row items-center gap-1.5 ${className}`}
        >
            {icon && <Icon name={icon} size={17} color={color} />}
            <AppText variant="calloutStrong" color={color} className="shrink">
                {label}
            </AppText>
        </Touchable>
    );
}
