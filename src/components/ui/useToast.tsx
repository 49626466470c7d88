import { createToastHook } from "@gluestack-ui/toast";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";

import { Toast, type ToastProps } from "@/components/ui/Toast";
import { ToastContainer } from "@/components/ui/ToastContainer";
import { useErrorMessage, type DisplayableError } from "@/hooks/useErrorMessage";

const SHORT_DURATION_MS = 2200;
const LONG_DURATION_MS = 6000;

function ToastPresence({ children }: { children: ReactNode }): ReactNode {
    return children;
}

const useToastQueue = createToastHook(ToastContainer, ToastPresence);

type Mutation = Promise<{ error?: DisplayableError }>;

type ToastActions = {
    showToast: (props: ToastProps) => void;
    showErrorToast: (error: DisplayableError) => void;
    /** Awaits a store mutation, shows its error if it has one, and returns whether it succeeded. */
    reportFailure: (mutation: Mutation) => Promise<boolean>;
    /** Like `reportFailure`, but also shows `successMessage`, with Undo when `undoMutation` is given. */
    reportResult: (mutation: Mutation, successMessage: string, undoMutation?: () => Mutation) => Promise<boolean>;
};

/** Shows one toast at a time and announces it to the screen reader. An open sheet covers toasts. */
export function useToast(): ToastActions {
    const { t } = useTranslation();
    const toastQueue = useToastQueue();
    const getErrorMessage = useErrorMessage();

    function showToast({ message, isError, action }: ToastProps): void {
        const closingAction = action && {
            label: action.label,
            onPress() {
                toastQueue.closeAll();
                return action.onPress();
            },
        };
        toastQueue.closeAll();
        toastQueue.show({
            duration: isError || action ? LONG_DURATION_MS : SHORT_DURATION_MS,
            render: () => <Toast message={message} isError={isError} action={closingAction} />,
        });
        AccessibilityInfo.announceForAccessibility(message);
    }

    function showErrorToast(error: DisplayableError): void {
        showToast({ message: getErrorMessage(error), isError: true });
    }

    async function reportFailure(mutation: Mutation): Promise<boolean> {
        const { error } = await mutation;
        if (error) {
            showErrorToast(error);
        }
        return !error;
    }

    async function reportResult(
        mutation: Mutation,
        successMessage: string,
        undoMutation?: () => Mutation,
    ): Promise<boolean> {
        const hasSucceeded = await reportFailure(mutation);
        if (hasSucceeded) {
            const action = undoMutation && { label: t("common.undo"), onPress: () => reportFailure(undoMutation()) };
            showToast({ message: successMessage, action });
        }
        return hasSucceeded;
    }

    return { showToast, showErrorToast, reportFailure, reportResult };
}
