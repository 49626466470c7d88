import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/AppText";
import { useToast } from "@/components/ui/useToast";
import type { CitedText } from "@/domain/chat/answerLayout";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import type { ArticleTitles, ChatCitation } from "@/models/chat";
import type { Language } from "@/models/language";
import { NO_BREAK_SPACE } from "@/styles/typography";

type CitedParagraphProps = { segments: CitedText[]; lang: Language | null; articleTitles: ArticleTitles };

/** Running answer text, in which each segment ends with the numbers of its sources. */
export function CitedParagraph({ segments, lang, articleTitles }: CitedParagraphProps): ReactNode {
    return (
        <AppText variant="reading" lang={lang} plainText={segments.map((segment) => segment.leadingText).join("")}>
            {segments.map(({ leadingText, citations, trailingText }, index) => (
                <Fragment key={index}>
                    {leadingText}
                    {citations.map((citation) => (
                        <CitationMarker
                            key={citation.articleId}
                            citation={citation}
                            articleTitle={articleTitles[citation.articleId]}
                        />
                    ))}
                    {trailingText}
                </Fragment>
            ))}
        </AppText>
    );
}

function CitationMarker({ citation, articleTitle }: { citation: ChatCitation; articleTitle?: string }): ReactNode {
    const { t } = useTranslation();
    const { openScreen } = useAppNavigation();
    const { showToast } = useToast();
    const { citationNumber, articleId, excerpt } = citation;
    const isDeleted = articleTitle === undefined;
    const title = articleTitle ?? t("chat.sourceDeleted");

    return (
        <AppText
            role="link"
            aria-label={t("chat.citationLabel", { number: citationNumber, title })}
            variant="metadataStrong"
            color={isDeleted ? "foreground-muted" : "primary"}
            // A nested line height would replace the paragraph's on Android.
            style={{ lineHeight: undefined }}
            onPress={() => (isDeleted ? showToast({ message: title }) : openScreen("Article", { articleId, excerpt }))}
        >
            {`${NO_BREAK_SPACE}[${citationNumber}]`}
        </AppText>
    );
}
