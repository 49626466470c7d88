import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmationSheet } from "@/components/sheets/ConfirmationSheet";
import { useToast } from "@/components/ui/useToast";
import type { SheetProps } from "@/hooks/useSheet";
import type { TagLabel, TagSummary } from "@/models/tag";
import { useMergeTagsMutation } from "@/store/tagApi";

export type MergeProposal = {
    targetTag: TagLabel;
    /** True when the user tried to give the tag the name of `targetTag`. */
    isNameConflict: boolean;
};

type MergeTagsSheetProps = SheetProps & MergeProposal & { tag: TagSummary };

/** Confirms and performs the merge of `tag` into `targetTag`. */
export function MergeTagsSheet({ tag, targetTag, isNameConflict, ...sheetProps }: MergeTagsSheetProps): ReactNode {
    const { t } = useTranslation();
    const { reportResult } = useToast();
    const [mergeTags] = useMergeTagsMutation();
    const target = targetTag.name;

    async function confirmMerge(): Promise<void> {
        await reportResult(
            mergeTags({ mergedTagId: tag.id, targetTagId: targetTag.id }),
            t("tags.merge.done", { target }),
        );
    }

    return (
        <ConfirmationSheet
            {...sheetProps}
            title={t(isNameConflict ? "tags.rename.conflictTitle" : "tags.merge.confirmTitle", { target })}
            message={t("tags.merge.message", { count: tag.articleCount, name: tag.name, target })}
            confirmLabel={t("common.merge")}
            onConfirm={confirmMerge}
        />
    );
}
