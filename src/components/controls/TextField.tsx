import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View, type TextInputProps } from "react-native";

import { BaseTextInput } from "@/components/controls/BaseTextInput";
import { AppText } from "@/components/ui/AppText";
import { InlineError } from "@/components/ui/InlineError";
import { countCodePoints } from "@/utils/text/codePoints";

type TextFieldProps = TextInputProps & {
    value: string;
    /** The accessibility label. It is also displayed when `showsLabel` is true. */
    label: string;
    showsLabel?: boolean;
    hint?: string;
    /** Replaces `hint`. */
    errorMessage?: string | null;
    /** Shows a counter. Input is never cut off: the domain refuses text above the limit. */
    characterLimit?: number;
    trailingControl?: ReactNode;
};

/** A form field with its hint, error and counter below it. */
export function TextField({
    label,
    showsLabel,
    hint,
    errorMessage,
    characterLimit,
    trailingControl,
    ...props
}: TextFieldProps): ReactNode {
    const { t } = useTranslation();
    const characterCount = countCodePoints(props.value);

    return (
        <View className="gap-2">
            {showsLabel && (
                <AppText aria-hidden variant="sectionLabel" color="foreground-muted">
                    {label}
                </AppText>
            )}
            <View
                className={`flex-row gap-3 rounded-input border bg-surface-muted px-3 py-0.5 ${props.multiline ? "items-start" : "items-center"} ${errorMessage ? "border-danger" : "border-surface-muted"}`}
            >
                <BaseTextInput
                    aria-label={label}
                    textAlignVertical={props.multiline ? "top" : "center"}
                    className={props.multiline ? "my-2 h-28 py-1" : "py-2"}
                    {...props}
                />
                {trailingControl}
            </View>
            {(errorMessage || hint || characterLimit !== undefined) && (
                <View className="flex-row gap-3">
                    <View className="flex-1">
                        {errorMessage ? (
                            <InlineError message={errorMessage} />
                        ) : (
                            <AppText variant="metadata" color="foreground-muted">
                                {hint}
                            </AppText>
                        )}
                    </View>
                    {characterLimit !== undefined && (
                        <AppText
                            variant="metadata"
                            color={characterCount > characterLimit ? "danger" : "foreground-muted"}
                        >
                            {t("common.characterCounter", { length: characterCount, limit: characterLimit })}
                        </AppText>
                    )}
                </View>
            )}
        </View>
    );
}
