import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { CardRow } from "@/components/controls/CardRow";
import { CardRowGroup } from "@/components/controls/CardRowGroup";
import type { TransferFlow } from "@/components/transfer/transferState";
import type { IconName } from "@/components/ui/Icon";

/** The rows that start the four flows. */
export function TransferMenu({ onStartFlow }: { onStartFlow: (flow: TransferFlow) => void }): ReactNode {
    const { t } = useTranslation();

    function renderRow(flow: TransferFlow, icon: IconName): ReactNode {
        return (
            <CardRow
                icon={icon}
                label={t(`transfer.${flow}.title`)}
                description={t(`transfer.${flow}.description`)}
                onPress={() => onStartFlow(flow)}
            />
        );
    }

    return (
        <>
            <CardRowGroup label={t("transfer.sections.backup")} footnote={t("transfer.backup.footnote")}>
                {renderRow("backup", "archive-outline")}
                {renderRow("restore", "time-outline")}
            </CardRowGroup>
            <CardRowGroup label={t("transfer.sections.import")} footnote={t("transfer.links.footnote")}>
                {renderRow("links", "link-outline")}
            </CardRowGroup>
            <CardRowGroup label={t("transfer.sections.export")} footnote={t("transfer.markdown.footnote")}>
                {renderRow("markdown", "documents-outline")}
            </CardRowGroup>
        </>
    );
}
