import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, type ReactNode } from "react";
import { KeyboardEvents } from "react-native-keyboard-controller";

import { TurnView } from "@/components/chat/TurnView";
import { useAnswerAnnouncement } from "@/components/chat/useAnswerAnnouncement";
import { useLiveValue } from "@/hooks/useLiveValue";
import type { ChatThreadDetail, ChatTurn } from "@/models/chat";

type TurnListProps = {
    thread: ChatThreadDetail;
    /** Answers the last question again. Omitted while the AI is unavailable. */
    onRetry?: () => void;
};

/** The turns of a thread. It scrolls to the last question, not to the end, so a long answer is read from its start. */
export function TurnList({ thread: { id, turns, articleTitles }, onRetry }: TurnListProps): ReactNode {
    const listRef = useRef<FlashListRef<ChatTurn>>(null);
    const stage = useLiveValue(({ chatActivity }) => chatActivity[id]?.stage);
    const lastIndex = turns.length - 1;
    const lastAnswer = turns.at(-1)?.answer ?? null;
    const lastAnswerId = lastAnswer?.id;
    useAnswerAnnouncement(lastAnswer);

    useEffect(() => {
        // The list has the new height of the last turn only after the next frame.
        const frameId = requestAnimationFrame(() =>
            listRef.current?.scrollToIndex({ index: lastIndex, animated: true }),
        );
        return () => cancelAnimationFrame(frameId);
    }, [lastIndex, lastAnswerId, stage]);

    useEffect(() => {
        const subscription = KeyboardEvents.addListener("keyboardDidShow", () =>
            listRef.current?.scrollToEnd({ animated: true }),
        );
        return () => subscription.remove();
    }, []);

    return (
        <FlashList
            ref={listRef}
            data={turns}
            keyExtractor={(turn) => turn.question.id}
            renderItem={({ item, index }) => (
                <TurnView
                    turn={item}
                    articleTitles={articleTitles}
                    onRetry={index === lastIndex ? onRetry : undefined}
                />
            )}
            initialScrollIndex={lastIndex}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardDismissMode="interactive"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ paddingVertical: 10 }}
        />
    );
}
