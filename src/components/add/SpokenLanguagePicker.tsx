import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { CardRow } from "@/components/controls/CardRow";
import { CardRowGroup } from "@/components/controls/CardRowGroup";
import { OptionSheet } from "@/components/sheets/OptionSheet";
import { normalizeLanguageTag } from "@/domain/language/normalizeLanguageTag";
import { useFormatters } from "@/hooks/useFormatters";
import { useLiveValue } from "@/hooks/useLiveValue";
import { useSheet } from "@/hooks/useSheet";
import { LANGUAGES } from "@/models/language";

type SpokenLanguagePickerProps = { spokenLang: string; onSelect: (languageTag: string) => void };

/** A row that selects the language of a recording. The device language comes first and keeps its region. */
export function SpokenLanguagePicker({ spokenLang, onSelect }: SpokenLanguagePickerProps): ReactNode {
    const { t } = useTranslation();
    const { formatLanguageLabel } = useFormatters();
    const { openSheet, sheetProps } = useSheet();
    const deviceLanguageTag = useLiveValue((liveValues) => liveValues.deviceLanguageTag);
    const otherLanguages = LANGUAGES.filter((language) => language !== normalizeLanguageTag(deviceLanguageTag));

    function formatLabel(languageTag: string): string {
        return formatLanguageLabel(normalizeLanguageTag(languageTag));
    }

    return (
        <>
            <CardRowGroup>
                <CardRow label={t("add.audio.spokenLanguage")} value={formatLabel(spokenLang)} onPress={openSheet} />
            </CardRowGroup>
            <OptionSheet
                {...sheetProps}
                title={t("add.audio.spokenLanguage")}
                options={[deviceLanguageTag, ...otherLanguages].map((value) => ({ value, label: formatLabel(value) }))}
                selectedValue={spokenLang}
                onSelect={onSelect}
            />
        </>
    );
}
