import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import type { ConceptPage } from "@/models/concept";

/** The summary, in which the names of related concepts are links. */
export function ConceptSummary({ page }: { page: ConceptPage }): ReactNode {
    const { summary, summaryLinks, isSummaryUserWritten, lang } = page;
    const { t } = useTranslation();
    const { openScreen } = useAppNavigation();

    return (
        <View className="gap-2.5">
            <SectionLabel label={t(isSummaryUserWritten ? "concept.userSummary" : "concept.summary")} />
            <AppText variant="reading" color="foreground-secondary" lang={lang} plainText={summary}>
                {summaryLinks.map(({ start, end, conceptId }, index) => (
                    <Fragment key={conceptId}>
                        {summary.slice(summaryLinks[index - 1]?.end ?? 0, start)}
                        <Text
                            role="link"
                            className="text-primary underline"
                            onPress={() => openScreen("Concept", { conceptId })}
                        >
                            {summary.slice(start, end)}
                        </Text>
                    </Fragment>
                ))}
                {summary.slice(summaryLinks.at(-1)?.end ?? 0)}
            </AppText>
        </View>
    );
}
