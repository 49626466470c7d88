import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EditConceptForm } from "@/components/concept/EditConceptForm";
import { MergeConfirmationSheet, type MergeRequest } from "@/components/concept/MergeConfirmationSheet";
import { MergePicker } from "@/components/concept/MergePicker";
import { useHideConcept } from "@/components/concept/useHideConcept";
import { BottomSheet } from "@/components/sheets/BottomSheet";
import { MenuSheet, type MenuItem } from "@/components/sheets/MenuSheet";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useSheet, type SheetProps } from "@/hooks/useSheet";
import type { ConceptPage, MergeTarget } from "@/models/concept";

/** The menu of a concept page, and the sheets that its actions open. */
export function ConceptActionSheets({ page, menuProps }: { page: ConceptPage; menuProps: SheetProps }): ReactNode {
    const { t } = useTranslation();
    const { goBack } = useAppNavigation();
    const hideConcept = useHideConcept();
    const editSheet = useSheet();
    const pickerSheet = useSheet();
    const confirmationSheet = useSheet<MergeRequest>();

    function requestMerge(target: MergeTarget): void {
        editSheet.closeSheet();
        pickerSheet.closeSheet();
        confirmationSheet.openSheet({ merged: page, target });
    }

    function leaveAndHide(): Promise<void> {
        goBack();
        return hideConcept(page);
    }

    const menuItems: MenuItem[] = [
        { label: t("concept.edit.action"), icon: "create-outline", onPress: editSheet.openSheet },
        { label: t("concept.merge.action"), icon: "git-merge-outline", onPress: pickerSheet.openSheet },
        { label: t("common.hide"), icon: "eye-off-outline", onPress: leaveAndHide },
    ];

    return (
        <>
            <MenuSheet {...menuProps} title={page.title} items={menuItems} />
            <BottomSheet {...editSheet.sheetProps} title={t("concept.edit.title")}>
                <EditConceptForm page={page} onSaved={editSheet.closeSheet} onRequestMerge={requestMerge} />
            </BottomSheet>
            <BottomSheet
                {...pickerSheet.sheetProps}
                title={t("common.mergePickerTitle", { name: page.title })}
                layout="list"
            >
                <MergePicker conceptId={page.id} onSelect={requestMerge} />
            </BottomSheet>
            {confirmationSheet.value && (
                <MergeConfirmationSheet
                    {...confirmationSheet.sheetProps}
                    {...confirmationSheet.value}
                    hasUserSummary={page.isSummaryUserWritten}
                />
            )}
        </>
    );
}
