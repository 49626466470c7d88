import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Touchable } from "@/components/controls/Touchable";
import { AppText } from "@/components/ui/AppText";
import { EmptyState } from "@/components/ui/EmptyState";
import { Icon } from "@/components/ui/Icon";
import { useListSuggestedConceptsQuery } from "@/store/chatApi";

const TEMPLATE_NAMES = ["overview", "keyPoints", "explanation"] as const;

/** The content of a new thread. With `onAsk`, it suggests a question about each of the largest concepts. */
export function QuestionSuggestions({ onAsk }: { onAsk?: (question: string) => void }): ReactNode {
    const { t } = useTranslation();
    const { data: concepts = [], isLoading } = useListSuggestedConceptsQuery(TEMPLATE_NAMES.length);
    const questions = TEMPLATE_NAMES.flatMap((templateName, index) => {
        const concept = concepts[index];
        return concept ? [t(`chat.suggestions.${templateName}`, { concept: concept.title })] : [];
    });

    if (isLoading) {
        return null;
    }
    return (
        <EmptyState title={t("chat.suggestions.title")} message={t("chat.suggestions.message")}>
            {onAsk &&
                questions.map((question) => (
                    <Touchable
                        key={question}
                        aria-label={question}
                        onPress={() => onAsk(question)}
                        className="min-h-[50px] flex-row items-center gap-3 rounded-card border border-border bg-surface px-4 py-3"
                    >
                        <Icon name="book-outline" size={18} color="primary" />
                        <AppText variant="callout" className="flex-1">
                            {question}
                        </AppText>
                    </Touchable>
                ))}
        </EmptyState>
    );
}
