import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SafeAreaView } from "react-native-safe-area-context";

import { Button } from "@/components/controls/Button";
import { EmptyState } from "@/components/ui/EmptyState";

const TEXT_KEYS = {
    database: { title: "databaseTitle", message: "databaseMessage" },
    databaseTooNew: { title: "databaseTitle", message: "databaseTooNewMessage" },
    crash: { title: "crashTitle", message: "crashMessage" },
} as const;

/** Replaces the whole interface after a failed start or a rendering error. It never resets stored data. */
export function RecoveryView({ cause, onRetry }: { cause: keyof typeof TEXT_KEYS; onRetry: () => void }): ReactNode {
    const { t } = useTranslation();
    const { title, message } = TEXT_KEYS[cause];

    return (
        <SafeAreaView style={{ flex: 1 }}>
            <EmptyState title={t(`common.recovery.${title}`)} message={t(`common.recovery.${message}`)}>
                <Button label={t("common.retry")} icon="refresh-outline" onPress={onRetry} />
            </EmptyState>
        </SafeAreaView>
    );
}
