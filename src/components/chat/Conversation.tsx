import { useState, type ReactNode } from "react";
import { Keyboard, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { StatusBanners } from "@/components/banners/StatusBanners";
import { DraftGuard } from "@/components/chat/DraftGuard";
import { QuestionComposer } from "@/components/chat/QuestionComposer";
import { QuestionSuggestions } from "@/components/chat/QuestionSuggestions";
import { TurnList } from "@/components/chat/TurnList";
import { useThreadActions } from "@/components/chat/useThreadActions";
import { ThreadSkeleton } from "@/components/skeletons/ThreadSkeleton";
import { useLiveValue } from "@/hooks/useLiveValue";
import { isAnswerRunning, type ChatThreadDetail } from "@/models/chat";

type ConversationProps = {
    /** Null until the first question has created the thread. */
    threadId: string | null;
    /** Undefined while the thread is loading or does not exist yet. */
    thread: ChatThreadDetail | undefined;
    onQuestionSaved: (threadId: string) => void;
};

/** The turns of a thread, or suggestions for a new one, above an input that follows the keyboard. */
export function Conversation({ threadId, thread, onQuestionSaved }: ConversationProps): ReactNode {
    const insets = useSafeAreaInsets();
    const [draft, setDraft] = useState("");
    const { askQuestion, askError, retryAnswer, stopAnswer } = useThreadActions(threadId);
    const isAvailable = useLiveValue(({ aiAvailability }) => aiAvailability === "available");
    const isAnswering = useLiveValue(
        ({ chatActivity }) => threadId !== null && isAnswerRunning(chatActivity[threadId]),
    );

    async function sendQuestion(text: string): Promise<void> {
        const savedThreadId = await askQuestion(text);
        if (savedThreadId !== undefined) {
            setDraft((currentDraft) => (text === draft ? "" : currentDraft));
            Keyboard.dismiss();
            onQuestionSaved(savedThreadId);
        }
    }

    function renderTurns(): ReactNode {
        if (threadId === null || thread?.turns.length === 0) {
            return <QuestionSuggestions onAsk={isAvailable ? sendQuestion : undefined} />;
        }
        return thread ? (
            <TurnList thread={thread} onRetry={isAvailable ? retryAnswer : undefined} />
        ) : (
            <ThreadSkeleton />
        );
    }

    return (
        // The keyboard covers the bottom inset that the composer already has as padding.
        <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={{ flex: 1 }}>
            {!isAvailable && (
                <View className="pt-3">
                    <StatusBanners />
                </View>
            )}
            <View className="flex-1">{renderTurns()}</View>
            <QuestionComposer
                draft={draft}
                onChangeDraft={setDraft}
                sendError={askError}
                isDisabled={!isAvailable}
                onSend={() => sendQuestion(draft)}
                onStop={isAnswering ? stopAnswer : undefined}
            />
            <DraftGuard hasDraft={draft.trim() !== ""} />
        </KeyboardAvoidingView>
    );
}
