import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";

import { TextButton } from "@/components/controls/TextButton";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { useTheme } from "@/context/ThemeContext";

export type ToastProps = { message: string; isError?: boolean; action?: { label: string; onPress: () => unknown } };

/** A brief floating notice. Show it with `useToast`. */
export function Toast({ message, isError = false, action }: ToastProps): ReactNode {
    const { colors } = useTheme();

    return (
        <Animated.View entering={FadeInDown.duration(180)}>
            <View
                role="alert"
                className="mx-5 min-h-12 max-w-[350px] flex-row items-center gap-2.5 rounded-button bg-foreground px-4"
                style={{ boxShadow: `0 6px 18px ${colors.shadow}` }}
            >
                <Icon name={isError ? "alert-circle-outline" : "checkmark-circle-outline"} color="background" />
                <AppText variant="callout" color="background" className="shrink py-3">
                    {message}
                </AppText>
                {action && (
                    <TextButton label={action.label} color="primary-soft" className="ml-1" onPress={action.onPress} />
                )}
            </View>
        </Animated.View>
    );
}
