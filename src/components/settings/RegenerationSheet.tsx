import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { RegenerationOffer } from "@/components/settings/useGenerationLanguageFlow";
import { ConfirmationSheet } from "@/components/sheets/ConfirmationSheet";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { useToast } from "@/components/ui/useToast";
import { useFormatters } from "@/hooks/useFormatters";
import type { SheetProps } from "@/hooks/useSheet";
import { useStartRegenerationMutation } from "@/store/queueApi";

const GUARANTEES = [
    { key: "readable", icon: "book-outline" },
    { key: "editsKept", icon: "create-outline" },
    { key: "stoppable", icon: "stop-circle-outline" },
] as const;

/** Offers to regenerate the articles whose output is in another language. */
export function RegenerationSheet({ offer, ...props }: SheetProps & { offer: RegenerationOffer }): ReactNode {
    const { t } = useTranslation();
    const { formatLanguageName } = useFormatters();
    const { reportResult } = useToast();
    const [startRegeneration] = useStartRegenerationMutation();
    const language = formatLanguageName(offer.language);

    async function regenerateAll(): Promise<void> {
        await reportResult(startRegeneration(), t("language.regenerate.started"));
    }

    return (
        <ConfirmationSheet
            {...props}
            title={t("language.regenerate.title", { language })}
            message={t("language.regenerate.message", { language, count: offer.articleCount })}
            confirmLabel={t("language.regenerate.action")}
            cancelLabel={t("language.regenerate.decline")}
            onConfirm={regenerateAll}
        >
            <View className="mb-1 gap-2.5">
                {GUARANTEES.map(({ key, icon }) => (
                    <View key={key} className="flex-row gap-3">
                        <Icon name={icon} color="primary" />
                        <AppText variant="callout" className="flex-1">
                            {t(`language.regenerate.${key}`)}
                        </AppText>
                    </View>
                ))}
            </View>
        </ConfirmationSheet>
    );
}
