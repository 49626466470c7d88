import { getDocumentAsync } from "expo-document-picker";
import { useTranslation } from "react-i18next";

import type { TransferFlow } from "@/components/transfer/transferState";
import {
    createBackupPreviewTask,
    createBackupTask,
    createLinkPreviewTask,
    createMarkdownTask,
    type TransferTask,
} from "@/components/transfer/transferTasks";
import type { TransferRunner } from "@/components/transfer/useTransferRunner";
import { useToast } from "@/components/ui/useToast";
import { useSingleFlight } from "@/hooks/useSingleFlight";

/** Returns the function that starts a flow. An import begins with the document picker. */
export function useTransferFlows({ startTask }: TransferRunner): (flow: TransferFlow) => void {
    const { t } = useTranslation();
    const { showErrorToast } = useToast();

    async function startWithFile(createTask: (uri: string) => TransferTask): Promise<void> {
        // No type filter: file providers report CSV and JSON Lines files under many types. The content decides.
        const result = await getDocumentAsync({ copyToCacheDirectory: true }).catch((error: unknown) => {
            console.error("The document picker failed", error);
            showErrorToast({ code: "fileUnreadable" });
            return null;
        });
        const uri = result?.assets?.[0]?.uri;
        if (uri) {
            await startTask(createTask(uri));
        }
    }

    const startFunctions: Record<TransferFlow, () => void> = {
        links: useSingleFlight(() => startWithFile(createLinkPreviewTask)).runAction,
        restore: useSingleFlight(() => startWithFile(createBackupPreviewTask)).runAction,
        backup: () => void startTask(createBackupTask()),
        markdown: () => void startTask(createMarkdownTask(t("transfer.noteLabels", { returnObjects: true }))),
    };
    return (flow) => startFunctions[flow]();
}
