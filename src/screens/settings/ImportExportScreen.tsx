import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ScrollContent } from "@/components/layout/ScrollContent";
import { StackScreen } from "@/components/layout/StackScreen";
import { TransferMenu } from "@/components/transfer/TransferMenu";
import { TransferSheet } from "@/components/transfer/TransferSheet";
import { useTransferFlows } from "@/components/transfer/useTransferFlows";
import { useTransferRunner } from "@/components/transfer/useTransferRunner";

/** Backup, restore, link import and Markdown export. */
export function ImportExportScreen(): ReactNode {
    const { t } = useTranslation();
    const runner = useTransferRunner();
    const startFlow = useTransferFlows(runner);

    return (
        <StackScreen title={t("transfer.title")}>
            <ScrollContent>
                <TransferMenu onStartFlow={startFlow} />
            </ScrollContent>
            <TransferSheet runner={runner} onStartFlow={startFlow} />
        </StackScreen>
    );
}
