import { useFormatters } from "@/hooks/useFormatters";
import { LANGUAGE_ENDONYMS, LANGUAGES, type Language } from "@/models/language";

/** Returns the supported languages for a picker: each in its own script, above its name in the interface language. */
export function useLanguageOptions(): { value: Language; label: string; description?: string }[] {
    const { formatLanguageLabel } = useFormatters();

    return LANGUAGES.map((language) => {
        const label = LANGUAGE_ENDONYMS[language];
        const localizedName = formatLanguageLabel(language);
        return { value: language, label, description: localizedName === label ? undefined : localizedName };
    });
}
