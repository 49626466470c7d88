import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";

import { Touchable } from "@/components/controls/Touchable";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { ThemeScope } from "@/components/ui/ThemeScope";
import { SHEET_EXIT_DURATION_MS } from "@/hooks/useSheetPresentation";

const ENTRY_TIMING = { duration: 280, easing: Easing.out(Easing.cubic) };
const EXIT_TIMING = { duration: SHEET_EXIT_DURATION_MS, easing: Easing.in(Easing.quad) };
const DISMISS_DISTANCE = 90;
const DISMISS_VELOCITY = 800;

type SheetFrameProps = {
    isOpen: boolean;
    title: string;
    isTall: boolean;
    onRequestClose: () => void;
    children: ReactNode;
};

/** The backdrop, the sliding panel and the draggable header of `BottomSheet`. */
export function SheetFrame({ isOpen, title, isTall, onRequestClose, children }: SheetFrameProps): ReactNode {
    const { t } = useTranslation();
    const insets = useSafeAreaInsets();
    const { height: windowHeight } = useWindowDimensions();
    const openProgress = useSharedValue(0);
    const dragOffset = useSharedValue(0);

    useEffect(() => {
        openProgress.set(isOpen ? withTiming(1, ENTRY_TIMING) : withTiming(0, EXIT_TIMING));
    }, [isOpen, openProgress]);

    function handleBackdropPress(): void {
        // The second tap of a double tap lands on the backdrop while the sheet is still opening.
        if (openProgress.get() === 1) {
            onRequestClose();
        }
    }

    const dragGesture = Gesture.Pan()
        .activeOffsetY(8)
        .onUpdate((event) => {
            dragOffset.set(Math.max(0, event.translationY));
        })
        .onEnd((event) => {
            if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) {
                scheduleOnRN(onRequestClose);
            }
            dragOffset.set(withTiming(0, EXIT_TIMING));
        });

    const backdropStyle = useAnimatedStyle(() => ({ opacity: openProgress.get() }));
    const panelStyle = useAnimatedStyle(() => ({
        transform: [{ translateY: (1 - openProgress.get()) * windowHeight + dragOffset.get() }],
    }));

    return (
        <GestureHandlerRootView style={[styles.fill, !isOpen && styles.inert]}>
            <ThemeScope className="flex-1">
                <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
                    <Pressable aria-hidden tabIndex={-1} className="flex-1 bg-scrim" onPress={handleBackdropPress} />
                </Animated.View>
                <KeyboardAvoidingView
                    behavior="padding"
                    keyboardVerticalOffset={-insets.bottom}
                    pointerEvents="box-none"
                    style={styles.container}
                >
                    <Animated.View
                        style={[{ marginTop: insets.top + 12, flexShrink: 1, flexGrow: isTall ? 1 : 0 }, panelStyle]}
                    >
                        <View
                            // VoiceOver sends the escape gesture only to native ancestors of the focused element.
                            collapsable={false}
                            onAccessibilityEscape={onRequestClose}
                            className="shrink grow rounded-t-sheet border-t border-border bg-background"
                            style={{ paddingBottom: insets.bottom }}
                        >
                            <GestureDetector gesture={dragGesture}>
                                <View collapsable={false} className="pb-2 pl-5 pr-3">
                                    <View className="mb-2 mt-2 h-[5px] w-9 self-center rounded-full bg-border" />
                                    <View className="flex-row items-start gap-2">
                                        <AppText
                                            role="heading"
                                            variant="sheetTitle"
                                            numberOfLines={3}
                                            className="flex-1 pb-1 pt-2"
                                        >
                                            {title}
                                        </AppText>
                                        <Touchable
                                            aria-label={t("common.close")}
                                            onPress={onRequestClose}
                                            className="h-11 w-11 items-center justify-center"
                                        >
                                            <View className="h-[30px] w-[30px] items-center justify-center rounded-full bg-surface-muted">
                                                <Icon name="close" size={18} />
                                            </View>
                                        </Touchable>
                                    </View>
                                </View>
                            </GestureDetector>
                            {children}
                        </View>
                    </Animated.View>
                </KeyboardAvoidingView>
            </ThemeScope>
        </GestureHandlerRootView>
    );
}

// These components do not accept class names.
const styles = StyleSheet.create({
    fill: { flex: 1 },
    inert: { pointerEvents: "none" },
    container: { flex: 1, justifyContent: "flex-end" },
});
