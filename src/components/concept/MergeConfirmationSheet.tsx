import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmationSheet } from "@/components/sheets/ConfirmationSheet";
import { Notice } from "@/components/ui/Notice";
import { useToast } from "@/components/ui/useToast";
import type { SheetProps } from "@/hooks/useSheet";
import type { ConceptPage, MergeTarget } from "@/models/concept";
import { useMergeConceptsMutation } from "@/store/conceptApi";

/** `merged` is a snapshot, because the open page becomes the target's as soon as the merge commits. */
export type MergeRequest = { merged: ConceptPage; target: MergeTarget };

type MergeConfirmationSheetProps = SheetProps & MergeRequest & { hasUserSummary: boolean };

/** Names the consequences of a merge, and merges on confirmation. */
export function MergeConfirmationSheet({
    merged,
    target,
    hasUserSummary,
    ...sheetProps
}: MergeConfirmationSheetProps): ReactNode {
    const { t } = useTranslation();
    const { reportResult } = useToast();
    const [mergeConcepts] = useMergeConceptsMutation();

    async function confirmMerge(): Promise<void> {
        await reportResult(
            mergeConcepts({ mergedConceptId: merged.id, targetConceptId: target.id }),
            t("concept.merge.done", { target: target.title }),
        );
    }

    return (
        <ConfirmationSheet
            {...sheetProps}
            title={t("concept.merge.confirmTitle", { target: target.title })}
            message={t("concept.merge.confirmMessage", {
                title: merged.title,
                target: target.title,
                count: merged.sources.length,
            })}
            confirmLabel={t("common.merge")}
            onConfirm={confirmMerge}
        >
            {hasUserSummary && (
                <Notice
                    tone="success"
                    icon="create-outline"
                    message={t("concept.merge.summaryKept", { target: target.title })}
                />
            )}
        </ConfirmationSheet>
    );
}
