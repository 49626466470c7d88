import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Switch, View } from "react-native";

import { CardRow } from "@/components/controls/CardRow";
import { useToast } from "@/components/ui/useToast";
import { useTheme } from "@/context/ThemeContext";
import { useLiveValue } from "@/hooks/useLiveValue";
import { useSetSyncEnabledMutation } from "@/store/syncApi";

/** The iCloud Sync row of Settings. `useSyncStatusText` explains its state. */
export function SyncToggleRow(): ReactNode {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const { reportFailure } = useToast();
    const isEnabled = useLiveValue(({ settings }) => settings.syncEnabled);
    const hasAccount = useLiveValue(
        ({ syncStatus }) => syncStatus.state !== "unavailable" && syncStatus.state !== "signedOut",
    );
    const [setSyncEnabled, { isLoading, originalArgs: requestedValue }] = useSetSyncEnabledMutation();

    return (
        <CardRow
            icon="cloud-outline"
            label={t("sync.toggleLabel")}
            trailingControl={
                // On iOS, a Switch aligns itself to the top of its parent.
                <View>
                    <Switch
                        accessibilityLabel={t("sync.toggleLabel")}
                        // The native switch moves back unless the requested value is shown until the commit.
                        value={hasAccount && (isLoading ? requestedValue : isEnabled)}
                        disabled={!hasAccount}
                        aria-disabled={!hasAccount}
                        onValueChange={(value) => void reportFailure(setSyncEnabled(value))}
                        trackColor={{ true: colors.primary, false: colors.border }}
                    />
                </View>
            }
        />
    );
}
