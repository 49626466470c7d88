import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { CountList } from "@/components/transfer/CountList";
import type { LinkImportPreview } from "@/models/linkImport";

type LinkCountListProps = { linkLabel: string; linkCount: number; preview: LinkImportPreview };

/** The number of new or imported links, followed by what the import skips or changes. */
export function LinkCountList({ linkLabel, linkCount, preview }: LinkCountListProps): ReactNode {
    const { t } = useTranslation();

    return (
        <CountList
            rows={[
                { icon: "link-outline", label: linkLabel, count: linkCount },
                { icon: "copy-outline", label: t("transfer.links.duplicates"), count: preview.duplicateCount },
                {
                    icon: "remove-circle-outline",
                    label: t("transfer.links.unusableRows"),
                    count: preview.unusableRows.length,
                },
                {
                    icon: "calendar-outline",
                    label: t("transfer.links.unreadableDates"),
                    description: t("transfer.links.unreadableDatesHint"),
                    count: preview.unreadableDateCount,
                },
            ]}
        />
    );
}
