import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { PreviewIntroduction } from "@dev/browser/PreviewIntroduction";
import { DeveloperControls } from "@dev/controls/DeveloperControls";
import type { DevSession } from "@dev/session/startDevSession";

/** The width of #app-frame in public/preview.css. */
const APP_WIDTH = 390;
const MIN_PANEL_WIDTH = 200;
const MAX_PANEL_WIDTH = 380;

/** Holds the app, and shows an introduction and the developer controls beside it when the window has room for them. */
export function BrowserFrame({ session, children }: { session: DevSession; children: ReactNode }): ReactNode {
    const marginWidth = (useWindowDimensions().width - APP_WIDTH) / 2;
    const panelWidth = Math.min(marginWidth, MAX_PANEL_WIDTH);
    return (
        <>
            <View id="app-frame" className="flex-1">
                {children}
            </View>
            {marginWidth >= MIN_PANEL_WIDTH && (
                <>
                    <View className="absolute inset-y-0" style={{ left: marginWidth - panelWidth, width: panelWidth }}>
                        <PreviewIntroduction />
                    </View>
                    <View
                        role="complementary"
                        className="absolute inset-y-0"
                        style={{ left: marginWidth + APP_WIDTH, width: panelWidth }}
                    >
                        <DeveloperControls session={session} offersDeviceValues={false} />
                    </View>
                </>
            )}
        </>
    );
}
