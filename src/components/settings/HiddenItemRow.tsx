import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { TextButton } from "@/components/controls/TextButton";
import { AppText } from "@/components/ui/AppText";
import { useToast } from "@/components/ui/useToast";
import type { DisplayableError } from "@/hooks/useErrorMessage";

export type HiddenItem = {
    id: string;
    name: string;
    lang?: string;
    description: string;
    restoreItem: () => Promise<{ error?: DisplayableError }>;
};

/** A hidden concept or tag with its Restore action. */
export function HiddenItemRow({ item }: { item: HiddenItem }): ReactNode {
    const { t } = useTranslation();
    const { showToast, reportFailure } = useToast();
    const { name, lang, description } = item;

    async function restoreItem(): Promise<void> {
        if (await reportFailure(item.restoreItem())) {
            showToast({ message: t("settings.hidden.restored", { name }) });
        }
    }

    return (
        <View className="mx-5 flex-row flex-wrap items-center gap-x-4 border-b border-border py-3">
            <View className="min-w-[45%] flex-1 gap-0.5">
                <AppText variant="smallTitle" lang={lang}>
                    {name}
                </AppText>
                <AppText variant="metadata" color="foreground-muted">
                    {description}
                </AppText>
            </View>
            <TextButton
                label={t("common.restore")}
                accessibilityLabel={t("settings.hidden.restoreItem", { name })}
                onPress={restoreItem}
            />
        </View>
    );
}
