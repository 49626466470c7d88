import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useReanimatedKeyboardAnimation } from "react-native-keyboard-controller";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

const MIN_BOTTOM_OFFSET = 144;

/** Lifts a toast above the keyboard, the tab bar and the add button, which stay tappable through the spacer. */
export function ToastContainer({ children }: { children: ReactNode }): ReactNode {
    // The offset is negative while the keyboard is open.
    const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
    const spacerStyle = useAnimatedStyle(() => ({ height: Math.max(MIN_BOTTOM_OFFSET, -keyboardOffset.get()) }));

    return (
        <View testID="toast-container" style={styles.container}>
            {children}
            <Animated.View style={spacerStyle} />
        </View>
    );
}

// Centering leaves the spacer without a width, so that it receives no touches.
const styles = StyleSheet.create({ container: { alignItems: "center", pointerEvents: "box-none" } });
