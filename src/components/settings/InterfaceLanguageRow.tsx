import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { CardRow } from "@/components/controls/CardRow";
import { useLanguageOptions } from "@/components/settings/useLanguageOptions";
import { OptionSheet } from "@/components/sheets/OptionSheet";
import { useToast } from "@/components/ui/useToast";
import { getDefaultLanguage } from "@/domain/language/getDefaultLanguage";
import { useLiveValue } from "@/hooks/useLiveValue";
import { useSheet } from "@/hooks/useSheet";
import { LANGUAGE_ENDONYMS } from "@/models/language";
import { useUpdatePreferencesMutation } from "@/store/settingsApi";

/** The interface language and its picker, whose first option follows the device. */
export function InterfaceLanguageRow(): ReactNode {
    const { t } = useTranslation();
    const { reportFailure } = useToast();
    const [updatePreferences] = useUpdatePreferencesMutation();
    const interfaceLang = useLiveValue(({ settings }) => settings.interfaceLang);
    const defaultLang = useLiveValue(({ deviceLanguageTag }) => getDefaultLanguage(deviceLanguageTag));
    const languageOptions = useLanguageOptions();
    const pickerSheet = useSheet();
    const deviceOption = {
        value: null,
        label: t("settings.interfaceLanguage.device"),
        description: LANGUAGE_ENDONYMS[defaultLang],
    };

    return (
        <>
            <CardRow
                icon="language-outline"
                label={t("settings.interfaceLanguage.title")}
                value={LANGUAGE_ENDONYMS[interfaceLang ?? defaultLang]}
                onPress={pickerSheet.openSheet}
            />
            <OptionSheet
                {...pickerSheet.sheetProps}
                title={t("settings.interfaceLanguage.title")}
                options={[deviceOption, ...languageOptions]}
                selectedValue={interfaceLang}
                onSelect={(value) => reportFailure(updatePreferences({ interfaceLang: value }))}
                footnote={t("settings.interfaceLanguage.footnote")}
            />
        </>
    );
}
