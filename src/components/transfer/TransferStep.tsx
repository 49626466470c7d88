import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/controls/Button";
import { AppText } from "@/components/ui/AppText";
import type { IconName } from "@/components/ui/Icon";

type TransferStepProps = {
    message?: string;
    action?: { label: string; icon?: IconName; onPress: () => unknown };
    /** The default is "Done". */
    closeLabel?: string;
    onClose: () => void;
    children?: ReactNode;
};

/** The layout of a preview, a summary or a failure: a message, details, and the buttons. */
export function TransferStep({ message, action, closeLabel, onClose, children }: TransferStepProps): ReactNode {
    const { t } = useTranslation();

    return (
        <>
            {message ? (
                <AppText variant="callout" color="foreground-secondary">
                    {message}
                </AppText>
            ) : null}
            {children}
            <View className="gap-2.5">
                {action && <Button {...action} />}
                <Button
                    variant={action ? "secondary" : "primary"}
                    label={closeLabel ?? t("common.done")}
                    onPress={onClose}
                />
            </View>
        </>
    );
}
