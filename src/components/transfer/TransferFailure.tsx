import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { TransferActivity } from "@/components/transfer/transferState";
import { TransferStep } from "@/components/transfer/TransferStep";
import { Notice } from "@/components/ui/Notice";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import englishMessages from "@/i18n/locales/en/transfer.json";
import type { SerializedAppError } from "@/models/errors";

type TransferFailureProps = {
    error: SerializedAppError;
    activity: TransferActivity;
    onChooseFile: () => void;
    onRetry: () => unknown;
    onClose: () => void;
};

/** Says why a task failed. It offers another file when the chosen one was refused, and a retry otherwise. */
export function TransferFailure({ error, activity, onChooseFile, onRetry, onClose }: TransferFailureProps): ReactNode {
    const { t } = useTranslation();
    const getErrorMessage = useErrorMessage();
    const { code, details } = error;
    const message = isTransferErrorCode(code)
        ? t(`transfer.errors.${code}`, { replace: details })
        : getErrorMessage(error);
    const action =
        activity === "reading"
            ? { label: t("transfer.chooseAnotherFile"), onPress: onChooseFile }
            : { label: t("common.retry"), onPress: onRetry };

    return (
        <TransferStep action={action} closeLabel={t("common.cancel")} onClose={onClose}>
            <Notice
                tone="danger"
                icon="alert-circle-outline"
                title={t(`transfer.failures.${activity}`)}
                message={message}
            />
        </TransferStep>
    );
}

function isTransferErrorCode(code: string): code is keyof typeof englishMessages.errors {
    return Object.hasOwn(englishMessages.errors, code);
}
