import { useTranslation } from "react-i18next";

import { useToast } from "@/components/ui/useToast";
import { useFormatters } from "@/hooks/useFormatters";
import { useLiveValue } from "@/hooks/useLiveValue";
import { useSheet, type SheetController } from "@/hooks/useSheet";
import type { Language } from "@/models/language";
import { useChangeGenerationLanguageMutation } from "@/store/settingsApi";

export type GenerationLanguageFlow = {
    generationLang: Language;
    changeLanguage: (language: Language) => Promise<void>;
    pickerSheet: SheetController<void>;
};

/** Changes the generation language. Render `GenerationLanguageSheets` with the result. */
export function useGenerationLanguageFlow(): GenerationLanguageFlow {
    const { t } = useTranslation();
    const { formatLanguageName } = useFormatters();
    const { showToast, reportFailure } = useToast();
    const generationLang = useLiveValue(({ settings }) => settings.generationLang);
    const [changeGenerationLanguage] = useChangeGenerationLanguageMutation();
    const pickerSheet = useSheet();

    async function changeLanguage(language: Language): Promise<void> {
        if (language !== generationLang && (await reportFailure(changeGenerationLanguage(language)))) {
            showToast({ message: t("language.changed", { language: formatLanguageName(language) }) });
        }
    }

    return { generationLang, changeLanguage, pickerSheet };
}
