import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { useTheme } from "@/context/ThemeContext";
import { createWavePath } from "@/styles/createWavePath";

const VIEW_BOX_WIDTH = 390;
const HEIGHT = 26;
const LAYERS = [
    { centerY: 18, amplitude: 6, wavelength: 270, opacity: 0.5 },
    { centerY: 10, amplitude: -6, wavelength: 240, opacity: 1 },
];

/** The filled wave that ends the tinted header of a concept page. */
export function WaveEdge(): ReactNode {
    const { colors } = useTheme();

    // The negative margin hides the seam that a header of fractional height would leave.
    return (
        <View aria-hidden className="-mt-px">
            <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${VIEW_BOX_WIDTH} ${HEIGHT}`} preserveAspectRatio="none">
                {LAYERS.map(({ opacity, ...geometry }) => (
                    <Path
                        key={geometry.centerY}
                        d={`${createWavePath({ ...geometry, periodCount: 2 })} V0 H0 Z`}
                        fill={colors["primary-soft"]}
                        fillOpacity={opacity}
                    />
                ))}
            </Svg>
        </View>
    );
}
