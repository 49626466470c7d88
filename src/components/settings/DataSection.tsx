import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { CardRow } from "@/components/controls/CardRow";
import { CardRowGroup } from "@/components/controls/CardRowGroup";
import { SyncToggleRow } from "@/components/sync/SyncToggleRow";
import { useSyncStatusText } from "@/components/sync/useSyncStatusText";
import { useAppNavigation } from "@/hooks/useAppNavigation";

/** The Settings rows for iCloud Sync and for import and export. */
export function DataSection(): ReactNode {
    const { t } = useTranslation();
    const { openScreen } = useAppNavigation();
    const syncStatusText = useSyncStatusText();

    return (
        <CardRowGroup label={t("settings.sections.data")} footnote={syncStatusText}>
            <SyncToggleRow />
            <CardRow
                icon="swap-vertical-outline"
                label={t("transfer.title")}
                onPress={() => openScreen("ImportExport")}
            />
        </CardRowGroup>
    );
}
