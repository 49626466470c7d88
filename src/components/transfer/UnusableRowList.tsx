import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { TextButton } from "@/components/controls/TextButton";
import { AppText } from "@/components/ui/AppText";
import type { LinkImportPreview } from "@/models/linkImport";

const MAX_LISTED_ROW_COUNT = 20;

/** A button that reveals the first rows that an import skips, so that the user can find them in the file. */
export function UnusableRowList({ rows }: { rows: LinkImportPreview["unusableRows"] }): ReactNode {
    const { t } = useTranslation();
    const [isExpanded, setIsExpanded] = useState(false);

    if (!isExpanded) {
        return (
            <TextButton className="px-3.5" label={t("transfer.links.showRows")} onPress={() => setIsExpanded(true)} />
        );
    }
    return (
        <View className="gap-1.5 rounded-card bg-surface-muted p-4">
            {rows.slice(0, MAX_LISTED_ROW_COUNT).map(({ rowNumber, text }, index) => (
                <View key={index} className="flex-row gap-2">
                    <AppText variant="metadataStrong">{t("transfer.links.rowNumber", { rowNumber })}</AppText>
                    <AppText variant="metadata" color="foreground-secondary" numberOfLines={1} className="flex-1">
                        {text}
                    </AppText>
                </View>
            ))}
            {rows.length > MAX_LISTED_ROW_COUNT && (
                <AppText variant="metadata" color="foreground-secondary">
                    {t("transfer.links.moreRows", { rowCount: rows.length - MAX_LISTED_ROW_COUNT })}
                </AppText>
            )}
        </View>
    );
}
