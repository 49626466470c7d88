import { useKeepAwake } from "expo-keep-awake";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/controls/Button";
import type { TransferActivity } from "@/components/transfer/transferState";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { ProgressBar } from "@/components/ui/ProgressBar";

type TransferProgressProps = { activity: TransferActivity; percent: number; onCancel: () => void };

/** The progress of a running task. It keeps the screen on, because locking the phone would suspend the task. */
export function TransferProgress({ activity, percent, onCancel }: TransferProgressProps): ReactNode {
    const { t } = useTranslation();
    const label = t(`transfer.progress.${activity}`);
    useKeepAwake(undefined, { suppressDeactivateWarnings: true });

    return (
        <>
            <Card className="gap-3 p-4">
                <View className="flex-row items-center justify-between gap-3">
                    <AppText className="shrink">{label}</AppText>
                    <AppText variant="callout" color="foreground-muted">
                        {t("transfer.progress.percent", { percent })}
                    </AppText>
                </View>
                <ProgressBar fraction={percent / 100} label={label} />
                <AppText variant="metadata" color="foreground-muted">
                    {t("transfer.progress.hint")}
                </AppText>
            </Card>
            <Button variant="secondary" label={t("common.cancel")} onPress={onCancel} />
        </>
    );
}
