import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Switch } from "react-native";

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
                <Switch
                    aria-label={t("sync.toggleLabel")}
                    // The native switch moves back unless the requested value is shown until the commit.
                    value={hasAccount && (isLoading ? requestedValue : isEnabled)}
                    disabled={!hasAccount}
                    onValueChange={(value) => void reportFailure(setSyncEnabled(value))}
                    trackColor={{ true: colors.primary }}
                />
            }
        />
    );
}
