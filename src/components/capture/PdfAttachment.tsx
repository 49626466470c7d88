import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { CardRow } from "@/components/controls/CardRow";
import { CardRowGroup } from "@/components/controls/CardRowGroup";
import { Icon } from "@/components/ui/Icon";
import { useToast } from "@/components/ui/useToast";
import { useRuntime } from "@/context/RuntimeContext";
import { useSingleFlight } from "@/hooks/useSingleFlight";

/** Hands the PDF to the system's share sheet, from which it opens in a PDF viewer. */
export function PdfAttachment({ uri }: { uri: string }): ReactNode {
    const { t } = useTranslation();
    const { files } = useRuntime().services;
    const { showToast } = useToast();
    const { runAction: openPdf } = useSingleFlight(() =>
        files.shareFile(uri, "application/pdf").catch((error: unknown) => {
            console.error("Could not share the PDF", error);
            showToast({ message: t("add.attachment.unreadable"), isError: true });
        }),
    );

    return (
        <CardRowGroup>
            <CardRow
                icon="document-text-outline"
                label={t("add.attachment.openPdf")}
                trailingControl={<Icon name="open-outline" size={17} color="foreground-muted" />}
                onPress={openPdf}
            />
        </CardRowGroup>
    );
}
