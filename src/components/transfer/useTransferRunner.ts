import { useEffect, useRef, useState } from "react";

import type { TransferState } from "@/components/transfer/transferState";
import type { TransferTask } from "@/components/transfer/transferTasks";
import { useRuntime } from "@/context/RuntimeContext";
import type { AppRuntime } from "@/domain/appRuntime";
import type { TaskControls } from "@/domain/reportProgress";
import { useSheet, type SheetProps } from "@/hooks/useSheet";
import { CodedError, serializeError } from "@/models/errors";

export type TransferRunner = {
    /** The last task that was started, and its state. Both are undefined before the first task. */
    task: TransferTask | undefined;
    state: TransferState | undefined;
    /** Does nothing while another task runs. */
    startTask: (task: TransferTask) => Promise<void>;
    /** Closing cancels a running task. The sheet then stays open if the task has a partial result to report. */
    sheetProps: SheetProps;
};

/** Runs one import or export task at a time, and cancels it when the screen unmounts. */
export function useTransferRunner(): TransferRunner {
    const runtime = useRuntime();
    const sheet = useSheet<TransferTask>();
    const [state, setState] = useState<TransferState>();
    const controllerRef = useRef<AbortController | null>(null);

    useEffect(() => () => controllerRef.current?.abort(), []);

    async function startTask(task: TransferTask): Promise<void> {
        if (controllerRef.current) {
            return;
        }
        const controller = new AbortController();
        const showProgress = (fraction: number): void =>
            setState({ type: "running", activity: task.activity, percent: Math.floor(fraction * 100) });
        controllerRef.current = controller;
        showProgress(0);
        sheet.openSheet(task);

        const finalState = await settleTask(task, runtime, { signal: controller.signal, onProgress: showProgress });
        controllerRef.current = null;
        if (finalState.type === "failed" && finalState.error.code === "cancelled") {
            sheet.closeSheet();
        } else {
            setState(finalState);
        }
    }

    function cancelOrClose(): void {
        if (controllerRef.current) {
            controllerRef.current.abort();
        } else {
            sheet.closeSheet();
        }
    }

    return { task: sheet.value, state, startTask, sheetProps: { ...sheet.sheetProps, onClose: cancelOrClose } };
}

async function settleTask(
    task: TransferTask,
    runtime: AppRuntime,
    controls: Required<TaskControls>,
): Promise<TransferState> {
    try {
        return await task.runTask(runtime, controls);
    } catch (error) {
        if (!(error instanceof CodedError)) {
            console.error(error);
        }
        return { type: "failed", error: serializeError(error) };
    }
}
