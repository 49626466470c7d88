import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { BaseTextInput } from "@/components/controls/BaseTextInput";
import { Touchable } from "@/components/controls/Touchable";
import { Icon } from "@/components/ui/Icon";
import { InlineError } from "@/components/ui/InlineError";
import { useErrorMessage, type DisplayableError } from "@/hooks/useErrorMessage";
import { LIMITS } from "@/models/limits";
import { countCodePoints } from "@/utils/text/codePoints";

const TOO_LONG_ERROR = { code: "textTooLong", details: { limit: LIMITS.chatQuestionCharacters } };

type QuestionComposerProps = {
    draft: string;
    onChangeDraft: (draft: string) => void;
    sendError: DisplayableError | undefined;
    isDisabled: boolean;
    onSend: () => void;
    /** Set while an answer is running. Stop then replaces Send. */
    onStop?: () => void;
};

/** The question field with its Send or Stop button. */
export function QuestionComposer({
    draft,
    onChangeDraft,
    sendError,
    isDisabled,
    onSend,
    onStop,
}: QuestionComposerProps): ReactNode {
    const { t } = useTranslation();
    const insets = useSafeAreaInsets();
    const getErrorMessage = useErrorMessage();
    const characterCount = countCodePoints(draft.trim());
    const isTooLong = characterCount > LIMITS.chatQuestionCharacters;
    const error = isTooLong ? TOO_LONG_ERROR : sendError;

    return (
        <View className="border-t border-border bg-surface" style={{ paddingBottom: insets.bottom }}>
            <View className="gap-1.5 px-5 py-2.5">
                {error && <InlineError message={getErrorMessage(error)} />}
                <View className="flex-row items-end gap-2">
                    <BaseTextInput
                        multiline
                        aria-label={t("chat.composer.label")}
                        aria-disabled={isDisabled}
                        editable={!isDisabled}
                        placeholder={t(isDisabled ? "chat.composer.disabledPlaceholder" : "chat.composer.placeholder")}
                        value={draft}
                        onChangeText={onChangeDraft}
                        className="max-h-32 rounded-[22px] bg-surface-muted px-4 py-3"
                    />
                    <Touchable
                        aria-label={t(onStop ? "chat.composer.stop" : "chat.composer.send")}
                        disabled={!onStop && (isDisabled || isTooLong || characterCount === 0)}
                        onPress={() => (onStop ?? onSend)()}
                        className="h-11 w-11 items-center justify-center rounded-full bg-primary"
                    >
                        <Icon name={onStop ? "stop" : "arrow-up"} size={onStop ? 16 : 22} color="on-primary" />
                    </Touchable>
                </View>
            </View>
        </View>
    );
}
