import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { RegenerationSheet } from "@/components/settings/RegenerationSheet";
import type { GenerationLanguageFlow } from "@/components/settings/useGenerationLanguageFlow";
import { useLanguageOptions } from "@/components/settings/useLanguageOptions";
import { OptionSheet } from "@/components/sheets/OptionSheet";

/** The sheets of `useGenerationLanguageFlow`. */
export function GenerationLanguageSheets({ flow }: { flow: GenerationLanguageFlow }): ReactNode {
    const { t } = useTranslation();
    const options = useLanguageOptions();

    return (
        <>
            <OptionSheet
                {...flow.pickerSheet.sheetProps}
                title={t("language.generationLanguage")}
                options={options}
                selectedValue={flow.generationLang}
                onSelect={flow.changeLanguage}
                footnote={t("language.pickerFootnote")}
            />
            {flow.regenerationSheet.value && (
                <RegenerationSheet {...flow.regenerationSheet.sheetProps} offer={flow.regenerationSheet.value} />
            )}
        </>
    );
}
