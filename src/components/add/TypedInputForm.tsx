import { getStringAsync } from "expo-clipboard";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, Keyboard, View } from "react-native";

import { useSaveConfirmation } from "@/components/add/useSaveConfirmation";
import { Button } from "@/components/controls/Button";
import { TextButton } from "@/components/controls/TextButton";
import { TextField } from "@/components/controls/TextField";
import { Notice } from "@/components/ui/Notice";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { useSingleFlight } from "@/hooks/useSingleFlight";
import { LIMITS } from "@/models/limits";
import { useSaveTextMutation, useSaveUrlMutation } from "@/store/saveApi";

const FIELD_PROPS = {
    url: { inputMode: "url", autoCapitalize: "none", autoCorrect: false, enterKeyHint: "done" },
    text: { multiline: true, autoFocus: true, characterLimit: LIMITS.textCharacters },
} as const;

type TypedInputFormProps = {
    kind: keyof typeof FIELD_PROPS;
    draft: string;
    onChangeDraft: (draft: string) => void;
    onDone: () => void;
};

/** The field and the Save button for a link or for text. A refused draft stays in the field. */
export function TypedInputForm({ kind, draft, onChangeDraft, onDone }: TypedInputFormProps): ReactNode {
    const { t } = useTranslation();
    const { openScreen } = useAppNavigation();
    const getErrorMessage = useErrorMessage();
    const confirmSave = useSaveConfirmation();
    const [saveUrl] = useSaveUrlMutation();
    const [saveText] = useSaveTextMutation();
    const [errorMessage, setErrorMessage] = useState<string | null>(null);
    const [duplicateId, setDuplicateId] = useState<string | null>(null);

    function changeDraft(nextDraft: string): void {
        onChangeDraft(nextDraft);
        setErrorMessage(null);
        setDuplicateId(null);
    }

    const { runAction: submitDraft, isPending } = useSingleFlight(async () => {
        const { data, error } = await (kind === "url" ? saveUrl(draft) : saveText(draft));
        if (error) {
            setErrorMessage(getErrorMessage(error));
        } else if (data.isDuplicate) {
            setDuplicateId(data.articleId);
            AccessibilityInfo.announceForAccessibility(t("add.duplicate"));
        } else {
            Keyboard.dismiss();
            changeDraft("");
            confirmSave();
            onDone();
        }
    });

    async function pasteDraft(): Promise<void> {
        // The result is also empty when the user refuses the system's paste prompt.
        const pastedText = await getStringAsync();
        changeDraft(pastedText.trim());
        setErrorMessage(pastedText.trim() === "" ? t("add.nothingToPaste") : null);
    }

    function openDuplicate(articleId: string): void {
        onChangeDraft("");
        onDone();
        openScreen("Article", { articleId });
    }

    return (
        <>
            <View className="gap-3">
                <TextField
                    {...FIELD_PROPS[kind]}
                    label={t(`add.${kind}.label`)}
                    placeholder={t(`add.${kind}.label`)}
                    value={draft}
                    onChangeText={changeDraft}
                    onSubmitEditing={kind === "url" ? submitDraft : undefined}
                    hint={kind === "url" && duplicateId === null ? t("add.url.hint") : undefined}
                    errorMessage={errorMessage}
                    trailingControl={
                        draft === "" && (
                            <TextButton label={t("common.paste")} className="justify-end py-2" onPress={pasteDraft} />
                        )
                    }
                />
                {duplicateId !== null && <Notice tone="primary" icon="bookmark-outline" title={t("add.duplicate")} />}
            </View>
            {duplicateId === null ? (
                <Button label={t("common.save")} isBusy={isPending} onPress={submitDraft} />
            ) : (
                <Button label={t("add.openDuplicate")} onPress={() => openDuplicate(duplicateId)} />
            )}
        </>
    );
}
