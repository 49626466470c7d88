import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AnswerProgress } from "@/components/chat/AnswerProgress";
import { AnswerView } from "@/components/chat/AnswerView";
import { QuestionBubble } from "@/components/chat/QuestionBubble";
import { UnansweredNote } from "@/components/chat/UnansweredNote";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { useLiveValue } from "@/hooks/useLiveValue";
import { isAnswerRunning, type ArticleTitles, type ChatTurn } from "@/models/chat";

type TurnViewProps = {
    turn: ChatTurn;
    articleTitles: ArticleTitles;
    /** Set when the question can be answered again. */
    onRetry?: () => void;
};

/** A question with its answer, the progress of its answer, or the reason that it has none. */
export function TurnView({ turn: { question, answer }, articleTitles, onRetry }: TurnViewProps): ReactNode {
    const { t } = useTranslation();
    const getErrorMessage = useErrorMessage();
    const activity = useLiveValue(({ chatActivity }) => {
        const threadActivity = chatActivity[question.threadId];
        return threadActivity?.questionId === question.id ? threadActivity : undefined;
    });

    function renderReply(): ReactNode {
        if (activity?.saveError) {
            return (
                <UnansweredNote
                    isError
                    title={t("chat.saveFailed")}
                    message={getErrorMessage(activity.saveError)}
                    onRetry={onRetry}
                />
            );
        }
        if (activity && (isAnswerRunning(activity) || !answer)) {
            return <AnswerProgress stage={activity.stage} articleTitles={activity.articleTitles} />;
        }
        if (!answer) {
            return (
                <UnansweredNote
                    title={t("chat.interrupted.title")}
                    message={t("chat.interrupted.message")}
                    onRetry={onRetry}
                />
            );
        }
        if (answer.errorCode) {
            return (
                <UnansweredNote
                    isError
                    title={t(answer.errorCode === "unreliable" ? "chat.unreliableTitle" : "chat.failureTitle")}
                    message={t(`chat.failures.${answer.errorCode}`)}
                    onRetry={onRetry}
                />
            );
        }
        return <AnswerView answer={answer} articleTitles={articleTitles} onRetry={onRetry} />;
    }

    return (
        <View className="gap-3.5 px-5 pb-3 pt-2">
            <QuestionBubble text={question.text} />
            {renderReply()}
        </View>
    );
}
