import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { Banner, type BannerContent } from "@/components/banners/Banner";
import { GenerationLanguageSheets } from "@/components/settings/GenerationLanguageSheets";
import { useGenerationLanguageFlow } from "@/components/settings/useGenerationLanguageFlow";
import { useToast } from "@/components/ui/useToast";
import { getLanguageMismatch, type LanguageMismatch } from "@/domain/language/getLanguageMismatch";
import { useFormatters } from "@/hooks/useFormatters";
import { useLiveValue } from "@/hooks/useLiveValue";
import { LANGUAGE_ENDONYMS } from "@/models/language";
import { useUpdatePreferencesMutation } from "@/store/settingsApi";

const DEVICE_LANGUAGE_KEY = Platform.OS === "android" ? "phoneLanguage" : "iPhoneLanguage";

/** Reports that the generation language differs from the device language, and changes it in one tap. */
export function LanguageBanner(): ReactNode {
    const { t } = useTranslation();
    const { formatLanguageName } = useFormatters();
    const { reportFailure } = useToast();
    const flow = useGenerationLanguageFlow();
    const [updatePreferences] = useUpdatePreferencesMutation();
    const settings = useLiveValue((liveValues) => liveValues.settings);
    const deviceLanguageTag = useLiveValue((liveValues) => liveValues.deviceLanguageTag);
    const mismatch = getLanguageMismatch(deviceLanguageTag, settings);

    function getContent({ deviceLang, generationLang, suggestedLang }: LanguageMismatch): BannerContent {
        const messageKey = suggestedLang ? DEVICE_LANGUAGE_KEY : "unsupportedLanguage";
        return {
            title: t("language.banner.title", { language: formatLanguageName(generationLang) }),
            message: t(`language.banner.${messageKey}`, { language: formatLanguageName(deviceLang) }),
            action: suggestedLang
                ? {
                      label: t("language.banner.switch", { language: LANGUAGE_ENDONYMS[suggestedLang] }),
                      onPress: () => flow.changeLanguage(suggestedLang),
                  }
                : { label: t("language.banner.choose"), onPress: flow.pickerSheet.openSheet },
            dismissAction: {
                label: t("language.banner.dismiss"),
                onPress: () =>
                    reportFailure(updatePreferences({ dismissedLanguagePair: { deviceLang, generationLang } })),
            },
        };
    }

    return (
        <>
            <Banner name="language" icon="language-outline" content={mismatch && getContent(mismatch)} />
            <GenerationLanguageSheets flow={flow} />
        </>
    );
}
