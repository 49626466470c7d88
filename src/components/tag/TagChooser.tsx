import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/controls/Button";
import { Chip } from "@/components/controls/Chip";
import { TextField } from "@/components/controls/TextField";
import { TagSuggestions } from "@/components/tag/TagSuggestions";
import { useUnsavedInputGuard } from "@/context/SheetContext";
import { normalizeTagName } from "@/domain/tags/tagNames";
import { useErrorMessage, type DisplayableError } from "@/hooks/useErrorMessage";

/** Takes a store mutation, whose error is shown below the field. */
type TagChangeHandler = (name: string) => Promise<{ error?: DisplayableError }>;

type TagChooserProps = {
    selectedNames: string[];
    onAddTag: TagChangeHandler;
    onRemoveTag: TagChangeHandler;
    onDone: () => void;
    autoFocus?: boolean;
};

/** The content of a sheet in which tags are added and removed. Every change is saved at once. */
export function TagChooser({ selectedNames, onAddTag, onRemoveTag, onDone, autoFocus }: TagChooserProps): ReactNode {
    const { t } = useTranslation();
    const getErrorMessage = useErrorMessage();
    const [input, setInput] = useState("");
    const [error, setError] = useState<DisplayableError>();
    const typedName = normalizeTagName(input);
    useUnsavedInputGuard(typedName !== "");

    function changeInput(text: string): void {
        setInput(text);
        setError(undefined);
    }

    async function addTag(name: string): Promise<boolean> {
        const result = await onAddTag(name);
        setError(result.error);
        if (!result.error) {
            setInput("");
        }
        return !result.error;
    }

    async function addTypedTag(): Promise<boolean> {
        return typedName === "" || addTag(typedName);
    }

    async function removeTag(name: string): Promise<void> {
        setError((await onRemoveTag(name)).error);
    }

    async function finishEditing(): Promise<void> {
        if (await addTypedTag()) {
            onDone();
        }
    }

    return (
        <>
            <View className="gap-2">
                <TextField
                    autoFocus={autoFocus}
                    label={t("tags.findOrCreate")}
                    placeholder={t("tags.findOrCreate")}
                    value={input}
                    onChangeText={changeInput}
                    onSubmitEditing={addTypedTag}
                    submitBehavior="submit"
                    enterKeyHint="done"
                    errorMessage={error && getErrorMessage(error)}
                />
                {selectedNames.length > 0 && (
                    <View className="flex-row flex-wrap gap-x-2">
                        {selectedNames.map((name) => (
                            <Chip
                                key={name}
                                label={name}
                                accessibilityLabel={t("tags.detachLabel", { name })}
                                trailingIcon="close"
                                onPress={() => removeTag(name)}
                            />
                        ))}
                    </View>
                )}
            </View>
            <TagSuggestions typedName={typedName} selectedNames={selectedNames} onSelectName={addTag} />
            <Button label={t("common.done")} onPress={finishEditing} />
        </>
    );
}
