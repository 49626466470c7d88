import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";

import { BottomSheet } from "@/components/sheets/BottomSheet";
import { BackupPreview } from "@/components/transfer/BackupPreview";
import { ExportSummary } from "@/components/transfer/ExportSummary";
import { LinkImportSummary } from "@/components/transfer/LinkImportSummary";
import { LinkPreview } from "@/components/transfer/LinkPreview";
import { RecordCountList } from "@/components/transfer/RecordCountList";
import { TransferFailure } from "@/components/transfer/TransferFailure";
import { TransferProgress } from "@/components/transfer/TransferProgress";
import type { TransferFlow, TransferState } from "@/components/transfer/transferState";
import { TransferStep } from "@/components/transfer/TransferStep";
import { createLinkImportTask, createRestoreTask, type TransferTask } from "@/components/transfer/transferTasks";
import type { TransferRunner } from "@/components/transfer/useTransferRunner";

type TransferSheetProps = { runner: TransferRunner; onStartFlow: (flow: TransferFlow) => void };

/** Shows the progress, the preview, the summary or the failure of the current task. */
export function TransferSheet({ runner, onStartFlow }: TransferSheetProps): ReactNode {
    const { task, state } = runner;
    return task && state ? <TaskSheet runner={runner} onStartFlow={onStartFlow} task={task} state={state} /> : null;
}

function TaskSheet(props: TransferSheetProps & { task: TransferTask; state: TransferState }): ReactNode {
    const { runner, onStartFlow, task, state } = props;
    const { t } = useTranslation();
    const { startTask, sheetProps } = runner;
    const { onClose } = sheetProps;
    const title = t(`transfer.${task.flow}.${isCompleted(state) ? "doneTitle" : "title"}`);

    // The content changes while the sheet stays open, which VoiceOver does not notice.
    useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title, state.type]);

    return (
        <BottomSheet {...sheetProps} title={title}>
            {state.type === "running" && <TransferProgress {...state} onCancel={onClose} />}
            {state.type === "linkPreview" && (
                <LinkPreview
                    {...state}
                    onConfirm={() => startTask(createLinkImportTask(state.preview))}
                    onClose={onClose}
                />
            )}
            {state.type === "linksImported" && <LinkImportSummary {...state} onClose={onClose} />}
            {state.type === "backupPreview" && (
                <BackupPreview {...state} onConfirm={() => startTask(createRestoreTask(state.uri))} onClose={onClose} />
            )}
            {state.type === "restored" && (
                <TransferStep message={t("transfer.restore.doneMessage")} onClose={onClose}>
                    <RecordCountList counts={state.counts} />
                </TransferStep>
            )}
            {state.type === "fileReady" && (
                <ExportSummary {...state} message={t(`transfer.${task.flow}.doneMessage`)} onClose={onClose} />
            )}
            {state.type === "libraryEmpty" && <TransferStep message={t("transfer.libraryEmpty")} onClose={onClose} />}
            {state.type === "failed" && (
                <TransferFailure
                    error={state.error}
                    activity={task.activity}
                    onChooseFile={() => onStartFlow(task.flow)}
                    onRetry={() => startTask(task)}
                    onClose={onClose}
                />
            )}
        </BottomSheet>
    );
}

function isCompleted(state: TransferState): boolean {
    return state.type === "linksImported" ? !state.result.isCancelled : ["restored", "fileReady"].includes(state.type);
}
