import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/controls/Button";
import { TextField } from "@/components/controls/TextField";
import { BottomSheet } from "@/components/sheets/BottomSheet";
import { AppText } from "@/components/ui/AppText";
import { useUnsavedInputGuard } from "@/context/SheetContext";
import { useErrorMessage, type DisplayableError } from "@/hooks/useErrorMessage";
import type { SheetProps } from "@/hooks/useSheet";
import { useSingleFlight } from "@/hooks/useSingleFlight";

type TextInputFormProps = {
    fieldLabel: string;
    characterLimit: number;
    /** Takes a store mutation. An error is shown beside the field and keeps the text. Success closes the sheet. */
    onSubmit: (text: string) => Promise<{ error?: DisplayableError }>;
    onClose: () => void;
    message?: string;
    initialText?: string;
    placeholder?: string;
    submitLabel?: string;
    isMultiline?: boolean;
};

/** A sheet with one text field, for renaming, correcting and the like. */
export function TextInputSheet({
    isOpen,
    title,
    ...formProps
}: SheetProps & TextInputFormProps & { title: string }): ReactNode {
    return (
        <BottomSheet isOpen={isOpen} onClose={formProps.onClose} title={title}>
            <TextInputForm {...formProps} />
        </BottomSheet>
    );
}

function TextInputForm({
    fieldLabel,
    characterLimit,
    onSubmit,
    onClose,
    message,
    initialText = "",
    placeholder,
    submitLabel,
    isMultiline,
}: TextInputFormProps): ReactNode {
    const { t } = useTranslation();
    const getErrorMessage = useErrorMessage();
    const [text, setText] = useState(initialText);
    const [error, setError] = useState<DisplayableError>();
    useUnsavedInputGuard(text !== initialText);

    const { runAction: submitText, isPending } = useSingleFlight(async () => {
        const result = await onSubmit(text);
        setError(result.error);
        if (!result.error) {
            onClose();
        }
    });

    function changeText(nextText: string): void {
        setText(nextText);
        setError(undefined);
    }

    return (
        <>
            {message ? (
                <AppText variant="callout" color="foreground-secondary">
                    {message}
                </AppText>
            ) : null}
            <TextField
                autoFocus
                label={fieldLabel}
                placeholder={placeholder ?? fieldLabel}
                value={text}
                onChangeText={changeText}
                multiline={isMultiline}
                onSubmitEditing={isMultiline ? undefined : submitText}
                characterLimit={characterLimit}
                errorMessage={error && getErrorMessage(error)}
            />
            <Button
                label={submitLabel ?? t("common.save")}
                isBusy={isPending}
                isDisabled={text.trim() === ""}
                onPress={submitText}
            />
        </>
    );
}
