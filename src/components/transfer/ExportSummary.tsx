import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { RecordCountList } from "@/components/transfer/RecordCountList";
import { TransferStep } from "@/components/transfer/TransferStep";
import { InlineError } from "@/components/ui/InlineError";
import { useRuntime } from "@/context/RuntimeContext";
import type { RecordCounts } from "@/models/backup";

type ExportSummaryProps = {
    uri: string;
    mimeType: string;
    counts: Partial<RecordCounts>;
    message: string;
    onClose: () => void;
};

/** The content of a finished backup or export, with the button that hands the file to the share sheet. */
export function ExportSummary({ uri, mimeType, counts, message, onClose }: ExportSummaryProps): ReactNode {
    const { t } = useTranslation();
    const { files } = useRuntime().services;
    const [hasSharingFailed, setHasSharingFailed] = useState(false);

    async function shareExport(): Promise<void> {
        setHasSharingFailed(false);
        try {
            await files.shareFile(uri, mimeType);
        } catch (error) {
            console.error("The share sheet failed to open", error);
            setHasSharingFailed(true);
        }
    }

    return (
        <TransferStep
            message={message}
            action={{ label: t("transfer.share"), icon: "share-outline", onPress: shareExport }}
            onClose={onClose}
        >
            <RecordCountList counts={counts} />
            {hasSharingFailed && <InlineError message={t("transfer.sharingFailed")} />}
        </TransferStep>
    );
}
