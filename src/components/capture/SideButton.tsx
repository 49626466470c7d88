import type { ReactNode } from "react";
import { ActivityIndicator, View } from "react-native";

import { Touchable } from "@/components/controls/Touchable";
import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import { useTheme } from "@/context/ThemeContext";
import { TONE_BACKGROUND_CLASSES, type Tone } from "@/styles/tones";

type SideButtonProps = {
    label: string;
    icon: IconName;
    onPress: () => void;
    tone?: Tone;
    isDisabled?: boolean;
    isBusy?: boolean;
};

/** A small round button with a caption, beside a `CaptureButton`. */
export function SideButton({ label, icon, onPress, tone = "primary", isDisabled, isBusy }: SideButtonProps): ReactNode {
    const { colors } = useTheme();
    return (
        <Touchable
            aria-label={label}
            aria-busy={isBusy}
            disabled={isDisabled}
            onPress={() => onPress()}
            className="flex-1 items-center gap-1.5 pt-3.5"
        >
            <View
                className={`h-[52px] w-[52px] items-center justify-center rounded-full ${TONE_BACKGROUND_CLASSES[tone]}`}
            >
                {isBusy ? (
                    <ActivityIndicator aria-hidden color={colors[tone]} />
                ) : (
                    <Icon name={icon} size={22} color={tone} />
                )}
            </View>
            <AppText
                variant="metadata"
                color="foreground-secondary"
                maxFontSizeMultiplier={1.4}
                className="text-center"
            >
                {label}
            </AppText>
        </Touchable>
    );
}
