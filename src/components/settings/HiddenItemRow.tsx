import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { TextButton } from "@/components/controls/TextButton";
import { RowText } from "@/components/ui/RowText";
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
    const { reportResult } = useToast();
    const { name, lang, description } = item;

    async function restoreItem(): Promise<void> {
        await reportResult(item.restoreItem(), t("settings.hidden.restored", { name }));
    }

    return (
        <View className="mx-5 flex-row flex-wrap items-center gap-x-4 border-b border-border py-3">
            <RowText title={name} lang={lang} description={description} />
            <TextButton
                label={t("common.restore")}
                accessibilityLabel={t("settings.hidden.restoreItem", { name })}
                onPress={restoreItem}
                className="justify-end"
            />
        </View>
    );
}
