import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { MenuSheet } from "@/components/sheets/MenuSheet";
import { TextInputSheet } from "@/components/sheets/TextInputSheet";
import { MergeTagsSheet, type MergeProposal } from "@/components/tag/MergeTagsSheet";
import { TagPickerSheet } from "@/components/tag/TagPickerSheet";
import type { DisplayableError } from "@/hooks/useErrorMessage";
import { useSheet, type SheetProps } from "@/hooks/useSheet";
import { LIMITS } from "@/models/limits";
import type { TagSummary } from "@/models/tag";
import { useRenameTagMutation } from "@/store/tagApi";

type TagActionSheetsProps = SheetProps & { tag: TagSummary; onHide: (tag: TagSummary) => void };

/** The menu of one tag, and the sheets that rename and merge it. */
export function TagActionSheets({ tag, onHide, ...menuProps }: TagActionSheetsProps): ReactNode {
    const { t } = useTranslation();
    const [renameTag] = useRenameTagMutation();
    const renameSheet = useSheet();
    const pickerSheet = useSheet();
    const mergeSheet = useSheet<MergeProposal>();

    async function submitName(name: string): Promise<{ error?: DisplayableError }> {
        const result = await renameTag({ tagId: tag.id, name });
        if (result.data?.conflictingTag) {
            mergeSheet.openSheet({ targetTag: result.data.conflictingTag, isNameConflict: true });
        }
        return result;
    }

    return (
        <>
            <MenuSheet
                {...menuProps}
                title={tag.name}
                items={[
                    { label: t("common.rename"), icon: "text-outline", onPress: renameSheet.openSheet },
                    { label: t("tags.merge.action"), icon: "git-merge-outline", onPress: pickerSheet.openSheet },
                    { label: t("common.hide"), icon: "eye-off-outline", onPress: () => onHide(tag) },
                ]}
            />
            <TextInputSheet
                {...renameSheet.sheetProps}
                title={t("tags.rename.title")}
                fieldLabel={t("tags.rename.field")}
                initialText={tag.name}
                characterLimit={LIMITS.tagNameCharacters}
                onSubmit={submitName}
            />
            <TagPickerSheet
                {...pickerSheet.sheetProps}
                title={t("common.mergePickerTitle", { name: tag.name })}
                excludedTagId={tag.id}
                onSelectTag={(targetTag) => mergeSheet.openSheet({ targetTag, isNameConflict: false })}
            />
            {mergeSheet.value && <MergeTagsSheet {...mergeSheet.sheetProps} {...mergeSheet.value} tag={tag} />}
        </>
    );
}
