import type { ReactNode } from "react";

import { Touchable } from "@/components/controls/Touchable";
import { Icon, type IconName } from "@/components/ui/Icon";
import { useTheme } from "@/context/ThemeContext";

/** Bottom padding that lets the last row of a list scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 88;

type FloatingButtonProps = { icon: IconName; label: string; onPress: () => void };

/** The main action of a tab, in its lower right corner. */
export function FloatingButton({ icon, label, onPress }: FloatingButtonProps): ReactNode {
    const { colors } = useTheme();
    return (
        <Touchable
            aria-label={label}
            onPress={() => onPress()}
            className="absolute bottom-4 right-5 h-14 w-14 items-center justify-center rounded-full bg-primary"
            style={{ boxShadow: `0 6px 16px ${colors.shadow}` }}
        >
            <Icon name={icon} size={28} color="on-primary" />
        </Touchable>
    );
}
