import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";

import { Touchable } from "@/components/controls/Touchable";
import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import { useTheme } from "@/context/ThemeContext";
import { useSingleFlight } from "@/hooks/useSingleFlight";

const VARIANTS = {
    primary: { backgroundClass: "bg-primary", color: "on-primary" },
    secondary: { backgroundClass: "bg-primary-soft", color: "primary" },
    destructive: { backgroundClass: "bg-danger", color: "on-primary" },
} as const;

type ButtonProps = {
    label: string;
    /** While a returned promise is pending, the button is busy and ignores further taps. */
    onPress: () => unknown;
    variant?: keyof typeof VARIANTS;
    icon?: IconName;
    isDisabled?: boolean;
    isBusy?: boolean;
    className?: string;
};

/** A full-width button. */
export function Button({
    label,
    onPress,
    variant = "primary",
    icon,
    isDisabled,
    isBusy = false,
    className = "",
}: ButtonProps): ReactNode {
    const { colors } = useTheme();
    const { runAction, isPending } = useSingleFlight(onPress);
    const { backgroundClass, color } = VARIANTS[variant];
    const showsSpinner = isBusy || isPending;

    return (
        <Touchable
            aria-label={label}
            aria-busy={showsSpinner}
            disabled={isDisabled}
            onPress={isBusy ? undefined : runAction}
            className={`min-h-[50px] flex-row items-center justify-center gap-2 rounded-button px-4 py-2 ${backgroundClass} ${className}`}
        >
            {showsSpinner ? (
                <ActivityIndicator aria-hidden color={colors[color]} />
            ) : (
                icon && <Icon name={icon} color={color} />
            )}
            <AppText variant="bodyStrong" color={color} className="shrink text-center">
                {label}
            </AppText>
        </Touchable>
    );
}
