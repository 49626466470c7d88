import type { ReactNode } from "react";
import { ScrollView, useWindowDimensions } from "react-native";

import { AvailabilityBanner } from "@/components/banners/AvailabilityBanner";
import { LanguageBanner } from "@/components/banners/LanguageBanner";

/** At large text sizes the banners scroll within this fraction of the window, so the content below stays usable. */
const MAX_WINDOW_FRACTION = 0.4;

/** The availability banner above the language banner, with their own margins. It has no height without a banner. */
export function StatusBanners(): ReactNode {
    const { height } = useWindowDimensions();

    return (
        <ScrollView
            alwaysBounceVertical={false}
            nestedScrollEnabled
            scrollsToTop={false}
            keyboardShouldPersistTaps="handled"
            style={{ flexGrow: 0, flexShrink: 0, maxHeight: height * MAX_WINDOW_FRACTION }}
        >
            <AvailabilityBanner />
            <LanguageBanner />
        </ScrollView>
    );
}
