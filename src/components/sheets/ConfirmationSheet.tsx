import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/controls/Button";
import { BottomSheet } from "@/components/sheets/BottomSheet";
import { AppText } from "@/components/ui/AppText";
import type { SheetProps } from "@/hooks/useSheet";

type ConfirmationSheetProps = SheetProps & {
    title: string;
    /** Names the consequence of confirming. */
    message: string;
    confirmLabel: string;
    cancelLabel?: string;
    isDestructive?: boolean;
    /** The sheet closes when a returned promise has resolved. */
    onConfirm: () => unknown;
    children?: ReactNode;
};

/** Asks before an action that has consequences. */
export function ConfirmationSheet({
    message,
    confirmLabel,
    cancelLabel,
    isDestructive,
    onConfirm,
    children,
    ...props
}: ConfirmationSheetProps): ReactNode {
    const { t } = useTranslation();

    async function confirmAndClose(): Promise<void> {
        await onConfirm();
        props.onClose();
    }

    return (
        <BottomSheet {...props}>
            <AppText variant="callout" color="foreground-secondary">
                {message}
            </AppText>
            {children}
            <View className="gap-2.5">
                <Button
                    variant={isDestructive ? "destructive" : "primary"}
                    label={confirmLabel}
                    onPress={confirmAndClose}
                />
                <Button variant="secondary" label={cancelLabel ?? t("common.cancel")} onPress={props.onClose} />
            </View>
        </BottomSheet>
    );
}
