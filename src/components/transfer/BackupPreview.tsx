import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { RecordCountList } from "@/components/transfer/RecordCountList";
import { TransferStep } from "@/components/transfer/TransferStep";
import { getIntlFormatters } from "@/i18n/getIntlFormatters";
import type { RecordCounts } from "@/models/backup";

type BackupPreviewProps = { createdAt: number; counts: RecordCounts; onConfirm: () => unknown; onClose: () => void };

/** Shows the date and the content of a valid backup, and asks before it is restored. */
export function BackupPreview({ createdAt, counts, onConfirm, onClose }: BackupPreviewProps): ReactNode {
    const { t, i18n } = useTranslation();
    const date = getIntlFormatters(i18n.language).fullDate.format(createdAt);

    return (
        <TransferStep
            message={t("transfer.restore.previewMessage", { date })}
            action={{ label: t("common.restore"), onPress: onConfirm }}
            closeLabel={t("common.cancel")}
            onClose={onClose}
        >
            <RecordCountList counts={counts} />
        </TransferStep>
    );
}
