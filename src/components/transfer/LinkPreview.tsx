import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { LinkCountList } from "@/components/transfer/LinkCountList";
import { TransferStep } from "@/components/transfer/TransferStep";
import { UnusableRowList } from "@/components/transfer/UnusableRowList";
import type { LinkImportPreview } from "@/models/linkImport";

type LinkPreviewProps = { preview: LinkImportPreview; onConfirm: () => unknown; onClose: () => void };

/** Shows what an import file contains, and asks before anything is saved. */
export function LinkPreview({ preview, onConfirm, onClose }: LinkPreviewProps): ReactNode {
    const { t } = useTranslation();
    const count = preview.links.length;
    const stepProps =
        count === 0
            ? { message: t("transfer.links.nothingNew") }
            : {
                  message: t("transfer.links.previewMessage"),
                  action: { label: t("transfer.links.confirm", { count }), onPress: onConfirm },
                  closeLabel: t("common.cancel"),
              };

    return (
        <TransferStep {...stepProps} onClose={onClose}>
            <LinkCountList linkLabel={t("transfer.links.newLinks")} linkCount={count} preview={preview} />
            {preview.unusableRows.length > 0 && <UnusableRowList rows={preview.unusableRows} />}
        </TransferStep>
    );
}
