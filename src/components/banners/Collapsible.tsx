import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View, type LayoutChangeEvent } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

const TIMING = { duration: 240 };

/**
 * Animates its height when `children` appear, resize or become null, so that the content below slides.
 * Children of the first render are laid out without an animation. `withTiming` honors Reduce Motion.
 */
export function Collapsible({ children }: { children: ReactElement | null }): ReactNode {
    const isExpanded = children !== null;
    const [renderedChildren, setRenderedChildren] = useState(children);
    // Both heights are null until the children of the first render have been measured.
    const [contentHeight, setContentHeight] = useState(isExpanded ? null : 0);
    const height = useSharedValue(contentHeight);
    const opacity = useSharedValue(isExpanded ? 1 : 0);

    if (isExpanded && children !== renderedChildren) {
        setRenderedChildren(children);
    }

    useEffect(() => {
        opacity.set(withTiming(isExpanded ? 1 : 0, TIMING));
        if (contentHeight !== null) {
            height.set(withTiming(isExpanded ? contentHeight : 0, TIMING));
        }
        if (isExpanded) {
            return undefined;
        }
        const unmountTimer = setTimeout(() => setRenderedChildren(null), TIMING.duration);
        return () => clearTimeout(unmountTimer);
    }, [isExpanded, contentHeight, height, opacity]);

    function measureContent({ nativeEvent: { layout } }: LayoutChangeEvent): void {
        // A detached tab reports a height of 0.
        if (layout.height === 0) {
            return;
        }
        if (contentHeight === null) {
            height.set(layout.height);
        }
        setContentHeight(layout.height);
    }

    const animatedStyle = useAnimatedStyle(() => ({ height: height.get() ?? "auto", opacity: opacity.get() }));

    return (
        <Animated.View aria-hidden={!isExpanded} style={[styles.container, !isExpanded && styles.inert, animatedStyle]}>
            <View onLayout={measureContent} style={contentHeight !== null && styles.measuredContent}>
                {renderedChildren}
            </View>
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    container: { overflow: "hidden" },
    inert: { pointerEvents: "none" },
    // Out of the flow, the content keeps its own height while the container's height is animated.
    measuredContent: { position: "absolute", top: 0, left: 0, right: 0 },
});
