import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Linking, View } from "react-native";

import { Button } from "@/components/controls/Button";
import { BottomSheet } from "@/components/sheets/BottomSheet";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { NumberBadge } from "@/components/ui/NumberBadge";
import type { SheetProps } from "@/hooks/useSheet";
import type languageMessages from "@/i18n/locales/en/language.json";

export type SetupStep = keyof typeof languageMessages.steps;

type SetupStepsSheetProps = SheetProps & {
    title: string;
    message: string;
    steps: SetupStep[];
    offersSettings?: boolean;
    /** Shown between the message and the steps. */
    children?: ReactNode;
};

/** Numbered steps in the Settings app. iOS has no public URL for a page other than the app's own. */
export function SetupStepsSheet({
    message,
    steps,
    offersSettings = true,
    children,
    ...props
}: SetupStepsSheetProps): ReactNode {
    const { t } = useTranslation();
    const button = offersSettings ? (
        <Button label={t("common.openSettings")} onPress={() => Linking.openSettings()} />
    ) : (
        <Button label={t("common.done")} onPress={props.onClose} />
    );

    return (
        <BottomSheet {...props} footer={button}>
            <AppText variant="callout" color="foreground-secondary">
                {message}
            </AppText>
            {children}
            <Card role="list" className="gap-3.5 p-4">
                {steps.map((step, index) => (
                    <View key={step} accessible role="listitem" className="flex-row items-start gap-3">
                        <NumberBadge number={index + 1} />
                        <AppText className="flex-1 pt-px">{t(`language.steps.${step}`)}</AppText>
                    </View>
                ))}
            </Card>
        </BottomSheet>
    );
}
