import { useTranslation } from "react-i18next";

import { useToast } from "@/components/ui/useToast";
import { useFormatters } from "@/hooks/useFormatters";
import { useLiveValue } from "@/hooks/useLiveValue";
import { useSheet, type SheetController } from "@/hooks/useSheet";
import type { Language } from "@/models/language";
import { useChangeGenerationLanguageMutation } from "@/store/settingsApi";

export type RegenerationOffer = { language: Language; articleCount: number };

export type GenerationLanguageFlow = {
    generationLang: Language;
    changeLanguage: (language: Language) => Promise<void>;
    pickerSheet: SheetController<void>;
    regenerationSheet: SheetController<RegenerationOffer>;
};

/** Changes the generation language and offers "Regenerate all". Render `GenerationLanguageSheets` with the result. */
export function useGenerationLanguageFlow(): GenerationLanguageFlow {
    const { t } = useTranslation();
    const { formatLanguageName } = useFormatters();
    const { showToast, showErrorToast } = useToast();
    const generationLang = useLiveValue(({ settings }) => settings.generationLang);
    const [changeGenerationLanguage] = useChangeGenerationLanguageMutation();
    const pickerSheet = useSheet();
    const regenerationSheet = useSheet<RegenerationOffer>();

    async function changeLanguage(language: Language): Promise<void> {
        if (language === generationLang) {
            return;
        }
        const { data, error } = await changeGenerationLanguage(language);
        if (error) {
            showErrorToast(error);
        } else if (data.regenerableArticleCount > 0) {
            regenerationSheet.openSheet({ language, articleCount: data.regenerableArticleCount });
        } else {
            showToast({ message: t("language.changed", { language: formatLanguageName(language) }) });
        }
    }

    return { generationLang, changeLanguage, pickerSheet, regenerationSheet };
}
