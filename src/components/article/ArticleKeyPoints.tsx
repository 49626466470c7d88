import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { ArticlePartProps } from "@/components/article/useArticleActions";
import { TextButton } from "@/components/controls/TextButton";
import { AppText } from "@/components/ui/AppText";
import { BulletPoint } from "@/components/ui/BulletPoint";
import { Card } from "@/components/ui/Card";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { useFormatters } from "@/hooks/useFormatters";
import { useLiveValue } from "@/hooks/useLiveValue";

/** The AI's summary of an article, with the Correct action and notes on its language and its coverage. */
export function ArticleKeyPoints({ article, actions }: ArticlePartProps): ReactNode {
    const { t } = useTranslation();
    const { formatLanguageName } = useFormatters();
    const generationLang = useLiveValue(({ settings }) => settings.generationLang);
    const { summaryPoints, outputLang, organizedCharacterCount } = article;

    if (summaryPoints.length === 0) {
        return null;
    }
    const notes = [
        outputLang !== null &&
            outputLang !== generationLang &&
            t("common.writtenIn", { language: formatLanguageName(outputLang) }),
        organizedCharacterCount !== null && t("article.partlyOrganized", { characterCount: organizedCharacterCount }),
    ].filter(Boolean);

    return (
        <Card className="gap-2 px-4 pb-4 pt-1">
            <View className="-mb-2 flex-row flex-wrap items-center justify-between gap-x-3">
                <SectionLabel className="py-2" label={t("article.keyPoints")} />
                <TextButton
                    icon="create-outline"
                    label={t("article.correct.action")}
                    onPress={actions.correctSheet.openSheet}
                />
            </View>
            {summaryPoints.map((point, index) => (
                <BulletPoint key={index}>
                    <AppText selectable variant="reading" lang={outputLang}>
                        {point}
                    </AppText>
                </BulletPoint>
            ))}
            {notes.length > 0 && (
                <AppText variant="metadata" color="foreground-muted">
                    {notes.join("\n")}
                </AppText>
            )}
        </Card>
    );
}
