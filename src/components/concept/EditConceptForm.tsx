import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/controls/Button";
import { TextField } from "@/components/controls/TextField";
import { useUnsavedInputGuard } from "@/context/SheetContext";
import type { ConceptEdit } from "@/domain/concepts/editConcept";
import { useErrorMessage, type DisplayableError } from "@/hooks/useErrorMessage";
import type { ConceptPage, MergeTarget } from "@/models/concept";
import { LIMITS } from "@/models/limits";
import { useEditConceptMutation } from "@/store/conceptApi";

type EditConceptFormProps = {
    page: ConceptPage;
    onSaved: () => void;
    onRequestMerge: (target: MergeTarget) => void;
};

/** Edits a concept's title and summary. A title that another concept has offers a merge. */
export function EditConceptForm({ page, onSaved, onRequestMerge }: EditConceptFormProps): ReactNode {
    const { t } = useTranslation();
    const getErrorMessage = useErrorMessage();
    const [editConcept] = useEditConceptMutation();
    // Only typed fields are saved, so a generated summary never becomes user-written by being shown here.
    const [edit, setEdit] = useState<ConceptEdit>({});
    const [error, setError] = useState<DisplayableError>();
    const { title = page.title, summary = page.summary } = edit;
    useUnsavedInputGuard(title !== page.title || summary !== page.summary);

    function changeEdit(changes: ConceptEdit): void {
        setEdit({ ...edit, ...changes });
        setError(undefined);
    }

    async function saveEdit(savedEdit: ConceptEdit, onSuccess: () => void): Promise<void> {
        const result = await editConcept({ conceptId: page.id, ...savedEdit });
        setError(result.error);
        if (!result.error) {
            onSuccess();
        }
    }

    function saveSummaryAndRequestMerge(): Promise<void> {
        const target = { id: String(error?.details?.conceptId), title: String(error?.details?.title) };
        return saveEdit({ summary: edit.summary }, () => onRequestMerge(target));
    }

    function getTitleErrorMessage(): string | null {
        if (error?.code === "conceptTitleTaken" || error?.code === "conceptTitleHidden") {
            return t(`concept.edit.${error.code}`);
        }
        const isTitleError = error?.code === "textEmpty" || error?.details?.limit === LIMITS.conceptTitleCharacters;
        return isTitleError ? getErrorMessage(error) : null;
    }

    const titleErrorMessage = getTitleErrorMessage();

    return (
        <>
            <TextField
                showsLabel
                label={t("concept.edit.titleField")}
                value={title}
                onChangeText={(text) => changeEdit({ title: text })}
                errorMessage={titleErrorMessage}
            />
            {error?.code === "conceptTitleTaken" && (
                <Button
                    variant="secondary"
                    icon="git-merge-outline"
                    label={t("concept.edit.mergeInstead")}
                    onPress={saveSummaryAndRequestMerge}
                />
            )}
            <TextField
                showsLabel
                multiline
                label={t("concept.summary")}
                placeholder={t("concept.edit.summaryPlaceholder")}
                value={summary}
                onChangeText={(text) => changeEdit({ summary: text })}
                hint={t("concept.edit.hint")}
                errorMessage={error && !titleErrorMessage ? getErrorMessage(error) : null}
            />
            <Button label={t("common.save")} isDisabled={title.trim() === ""} onPress={() => saveEdit(edit, onSaved)} />
        </>
    );
}
