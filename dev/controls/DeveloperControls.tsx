import { useSyncExternalStore, type ReactNode } from "react";
import { ScrollView, Text, View } from "react-native";

import { AI_AVAILABILITIES } from "@/models/systemAI";
import { PanelButton } from "@dev/controls/PanelButton";
import { usePanelColors } from "@dev/controls/usePanelColors";
import { DEVICE_VALUE, FAULT_STATES, NETWORK_STATES, SCENARIOS, SYNC_STATES } from "@dev/session/devOptions";
import type { DevSession } from "@dev/session/startDevSession";

/** One tag for each supported language, and one for an unsupported language. */
const LANGUAGE_TAGS = ["en-US", "ja-JP", "zh-CN", "zh-TW", "ko-KR", "es-MX", "de-DE", "fr-FR"];

const OPTION_GROUPS = [
    { name: "scenario", label: "Scenario (replaces all data)", values: SCENARIOS, hasDeviceValue: false },
    { name: "aiAvailability", label: "AI availability", values: AI_AVAILABILITIES, hasDeviceValue: true },
    { name: "deviceLanguage", label: "Device language", values: LANGUAGE_TAGS, hasDeviceValue: true },
    { name: "networkState", label: "Network", values: NETWORK_STATES, hasDeviceValue: false },
    { name: "syncState", label: "Sync store", values: SYNC_STATES, hasDeviceValue: true },
    { name: "modelState", label: "Model calls", values: FAULT_STATES, hasDeviceValue: false },
    { name: "databaseState", label: "Database", values: FAULT_STATES, hasDeviceValue: false },
] as const;

type DeveloperControlsProps = { session: DevSession; offersDeviceValues: boolean; children?: ReactNode };

/** Switches the scenario and the simulated environment of the app. */
export function DeveloperControls({ session, offersDeviceValues, children }: DeveloperControlsProps): ReactNode {
    const colors = usePanelColors();
    const options = useSyncExternalStore(session.options.subscribe, session.options.getValue);

    return (
        <ScrollView contentContainerClassName="grow justify-center gap-4 p-6">
            <Text className="text-base font-semibold" style={{ color: colors.foreground }}>
                Developer controls
            </Text>
            {OPTION_GROUPS.map(({ name, label, values, hasDeviceValue }) => (
                <View key={name} role="radiogroup" aria-label={label} className="gap-2">
                    <Text className="text-[13px]" style={{ color: colors["foreground-secondary"] }}>
                        {label}
                    </Text>
                    <View className="flex-row flex-wrap gap-1.5">
                        {[...(hasDeviceValue && offersDeviceValues ? [DEVICE_VALUE] : []), ...values].map((value) => (
                            <PanelButton
                                key={value}
                                label={value}
                                isSelected={value === options[name]}
                                onPress={() =>
                                    session.changeOptions({ [name]: value, isScenarioLoaded: name !== "scenario" })
                                }
                            />
                        ))}
                    </View>
                </View>
            ))}
            <PanelButton label="Simulate a share" onPress={session.simulateShare} />
            {children}
        </ScrollView>
    );
}
