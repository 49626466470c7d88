import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { useTheme } from "@/context/ThemeContext";

const HEIGHT = 64;
const BAR_WIDTH = 3;
const BAR_SPACING = 7;

/** Draws recent input `levels`, each from 0 to 1, as bars around a center line. */
export function LevelMeter({ levels, isLive }: { levels: number[]; isLive: boolean }): ReactNode {
    const { colors } = useTheme();
    const bars = levels.map((level, index) => {
        const barHeight = 1 + level * (HEIGHT - BAR_WIDTH - 1);
        return `M${(index + 0.5) * BAR_SPACING} ${(HEIGHT - barHeight) / 2} v${barHeight}`;
    });

    return (
        <View aria-hidden>
            <Svg width={levels.length * BAR_SPACING} height={HEIGHT}>
                <Path
                    d={bars.join(" ")}
                    stroke={colors.primary}
                    strokeOpacity={isLive ? 1 : 0.35}
                    strokeWidth={BAR_WIDTH}
                    strokeLinecap="round"
                />
            </Svg>
        </View>
    );
}
