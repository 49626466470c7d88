import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";

import type { ChatMessage } from "@/models/chat";

/** Tells the screen reader when `lastAnswer` is replaced by a new one. */
export function useAnswerAnnouncement(lastAnswer: ChatMessage | null): void {
    const { t } = useTranslation();
    const announcedIdRef = useRef(lastAnswer?.id);

    useEffect(() => {
        if (lastAnswer && lastAnswer.id !== announcedIdRef.current) {
            announcedIdRef.current = lastAnswer.id;
            AccessibilityInfo.announceForAccessibility(
                t(lastAnswer.errorCode ? "chat.failureTitle" : "chat.answerReady"),
            );
        }
    }, [lastAnswer, t]);
}
