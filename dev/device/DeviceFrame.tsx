import { registerDevMenuItems } from "expo-dev-client";
import { useEffect, useState, type ReactNode } from "react";
import { View } from "react-native";

import { DeveloperControls } from "@dev/controls/DeveloperControls";
import { PanelButton } from "@dev/controls/PanelButton";
import { usePanelColors } from "@dev/controls/usePanelColors";
import type { DevSession } from "@dev/session/startDevSession";

/** Holds the app, and covers it with the developer controls when they are chosen in the dev client's menu. */
export function DeviceFrame({ session, children }: { session: DevSession; children: ReactNode }): ReactNode {
    const colors = usePanelColors();
    const [isOpen, setIsOpen] = useState(false);

    useEffect(() => {
        const menuItem = { name: "Developer controls", shouldCollapse: true, callback: () => setIsOpen(true) };
        registerDevMenuItems([menuItem]).catch(console.error);
    }, []);

    return (
        <View className="flex-1">
            {children}
            {/* Not a Modal, because iOS would then refuse to present the sheet of a simulated share. */}
            {isOpen && (
                <View className="absolute inset-0 py-10" style={{ backgroundColor: colors["surface-muted"] }}>
                    <DeveloperControls session={session} offersDeviceValues>
                        <PanelButton label="Back to the app" onPress={() => setIsOpen(false)} />
                    </DeveloperControls>
                </View>
            )}
        </View>
    );
}
