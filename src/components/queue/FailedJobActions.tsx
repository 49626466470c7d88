import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { TextButton } from "@/components/controls/TextButton";
import { SectionLabel } from "@/components/ui/SectionLabel";

type FailedJobActionsProps = { onRetry: () => Promise<void>; onDelete: () => Promise<void> };

/** The heading of the failed items, with the actions that apply to all of them. */
export function FailedJobActions({ onRetry, onDelete }: FailedJobActionsProps): ReactNode {
    const { t } = useTranslation();
    return (
        <View className="pb-1">
            <SectionLabel label={t("queue.failed.title")} />
            <View className="flex-row flex-wrap gap-x-6">
                <TextButton icon="refresh-outline" label={t("queue.failed.retry")} onPress={onRetry} />
                <TextButton icon="trash-outline" color="danger" label={t("queue.failed.delete")} onPress={onDelete} />
            </View>
        </View>
    );
}
