import { useRef } from "react";

import { useToast } from "@/components/ui/useToast";
import type { DisplayableError } from "@/hooks/useErrorMessage";
import { useAskQuestionMutation, useRetryAnswerMutation, useStopAnswerMutation } from "@/store/chatApi";

/** Stop appears in the place of Send, so the second tap of a double tap would otherwise stop the answer. */
const DOUBLE_TAP_INTERVAL_MS = 400;

type ThreadActions = {
    /** Resolves to the ID of the question's thread, or to undefined when the question was not stored. */
    askQuestion: (text: string) => Promise<string | undefined>;
    askError: DisplayableError | undefined;
    retryAnswer: () => void;
    stopAnswer: () => void;
};

/** Returns the actions of the open thread. A null `threadId` stands for a thread that its first question creates. */
export function useThreadActions(threadId: string | null): ThreadActions {
    const { reportFailure } = useToast();
    const [askQuestion, { error: askError }] = useAskQuestionMutation();
    const [retryAnswer] = useRetryAnswerMutation();
    const [stopAnswer] = useStopAnswerMutation();
    const isAskingRef = useRef(false);
    const askedAtRef = useRef(0);

    return {
        askError,
        async askQuestion(text) {
            if (isAskingRef.current) {
                return undefined;
            }
            isAskingRef.current = true;
            askedAtRef.current = Date.now();
            const result = await askQuestion({ threadId, text });
            isAskingRef.current = false;
            return result.data;
        },
        retryAnswer() {
            if (threadId !== null) {
                void reportFailure(retryAnswer(threadId));
            }
        },
        stopAnswer() {
            if (threadId !== null && Date.now() - askedAtRef.current >= DOUBLE_TAP_INTERVAL_MS) {
                void stopAnswer(threadId);
            }
        },
    };
}
