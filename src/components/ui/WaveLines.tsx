import { useEffect, type ReactNode } from "react";
import { View } from "react-native";
import Animated, {
    cancelAnimation,
    Easing,
    useAnimatedStyle,
    useReducedMotion,
    useSharedValue,
    withRepeat,
    withTiming,
} from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";

import { useTheme } from "@/context/ThemeContext";
import { createWavePath } from "@/styles/createWavePath";

const DRIFT_PERIOD_MS = 3200;
const STROKE_WIDTH = 1.4;

type WaveLinesProps = {
    width: number;
    lineCount: number;
    periodCount?: number;
    amplitude?: number;
    lineSpacing?: number;
    /** Moves the lines sideways on the UI thread, unless Reduce Motion is on. */
    isDrifting?: boolean;
};

/** The wave motif: thin lines that fade towards the bottom. */
export function WaveLines({
    width,
    lineCount,
    periodCount = 2,
    amplitude = 2.5,
    lineSpacing = 6,
    isDrifting = false,
}: WaveLinesProps): ReactNode {
    const { colors } = useTheme();
    const shouldAnimate = !useReducedMotion() && isDrifting;
    const phase = useSharedValue(0);
    const wavelength = width / periodCount;
    const margin = amplitude + STROKE_WIDTH;
    const height = margin * 2 + lineSpacing * (lineCount - 1);

    useEffect(() => {
        if (!shouldAnimate) {
            return undefined;
        }
        phase.set(withRepeat(withTiming(phase.get() + 1, { duration: DRIFT_PERIOD_MS, easing: Easing.linear }), -1));
        return () => cancelAnimation(phase);
    }, [shouldAnimate, phase]);

    const driftStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -(phase.get() % 1) * wavelength }] }));

    return (
        <View aria-hidden className="overflow-hidden" style={{ width, height }}>
            <Animated.View style={[{ width: width + wavelength }, driftStyle]}>
                <Svg width={width + wavelength} height={height}>
                    {Array.from({ length: lineCount }, (_, index) => (
                        <Path
                            key={index}
                            d={createWavePath({
                                centerY: margin + index * lineSpacing,
                                amplitude,
                                wavelength,
                                periodCount: periodCount + 1,
                            })}
                            fill="none"
                            stroke={colors.primary}
                            strokeWidth={STROKE_WIDTH}
                            strokeOpacity={1 - (0.9 * index) / lineCount}
                        />
                    ))}
                </Svg>
            </Animated.View>
        </View>
    );
}
