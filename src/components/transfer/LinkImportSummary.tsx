import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { LinkCountList } from "@/components/transfer/LinkCountList";
import { TransferStep } from "@/components/transfer/TransferStep";
import type { LinkImportPreview, LinkImportResult } from "@/models/linkImport";

type LinkImportSummaryProps = { preview: LinkImportPreview; result: LinkImportResult; onClose: () => void };

/** The summary of a finished or cancelled link import. */
export function LinkImportSummary({ preview, result, onClose }: LinkImportSummaryProps): ReactNode {
    const { t } = useTranslation();
    const message = t(result.isCancelled ? "transfer.links.cancelledMessage" : "transfer.links.doneMessage");

    return (
        <TransferStep message={message} onClose={onClose}>
            <LinkCountList
                linkLabel={t("transfer.links.importedLinks")}
                linkCount={result.importedCount}
                preview={preview}
            />
        </TransferStep>
    );
}
