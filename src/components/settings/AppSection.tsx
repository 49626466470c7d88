import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { CardRow } from "@/components/controls/CardRow";
import { CardRowGroup } from "@/components/controls/CardRowGroup";
import { OptionSheet } from "@/components/sheets/OptionSheet";
import { useToast } from "@/components/ui/useToast";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useLiveValue } from "@/hooks/useLiveValue";
import { useSheet } from "@/hooks/useSheet";
import { APPEARANCES } from "@/models/settings";
import { useUpdatePreferencesMutation } from "@/store/settingsApi";

/** The Settings rows for the appearance, the sharing guide and About. */
export function AppSection(): ReactNode {
    const { t } = useTranslation();
    const { openScreen } = useAppNavigation();
    const { reportFailure } = useToast();
    const [updatePreferences] = useUpdatePreferencesMutation();
    const appearance = useLiveValue(({ settings }) => settings.appearance);
    const appearanceSheet = useSheet();

    return (
        <>
            <CardRowGroup label={t("settings.sections.app")}>
                <CardRow
                    icon="contrast-outline"
                    label={t("settings.appearance.title")}
                    value={t(`settings.appearance.${appearance}`)}
                    onPress={appearanceSheet.openSheet}
                />
                <CardRow icon="share-outline" label={t("share.guide.title")} onPress={() => openScreen("ShareGuide")} />
                <CardRow
                    icon="information-circle-outline"
                    label={t("settings.about.title")}
                    onPress={() => openScreen("About")}
                />
            </CardRowGroup>
            <OptionSheet
                {...appearanceSheet.sheetProps}
                title={t("settings.appearance.title")}
                options={APPEARANCES.map((value) => ({ value, label: t(`settings.appearance.${value}`) }))}
                selectedValue={appearance}
                onSelect={(value) => reportFailure(updatePreferences({ appearance: value }))}
            />
        </>
    );
}
