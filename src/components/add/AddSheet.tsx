import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AddForm, type Drafts } from "@/components/add/AddForm";
import { BottomSheet } from "@/components/sheets/BottomSheet";
import type { SheetProps } from "@/hooks/useSheet";

const EMPTY_DRAFTS: Drafts = { url: "", text: "" };

/** The sheet that saves a link, text, PDF, photo or recording. A draft stays until it is saved or discarded. */
export function AddSheet({ isOpen, onClose }: SheetProps): ReactNode {
    const { t } = useTranslation();
    const [drafts, setDrafts] = useState(EMPTY_DRAFTS);

    function discardAndClose(): void {
        setDrafts(EMPTY_DRAFTS);
        onClose();
    }

    return (
        <BottomSheet isOpen={isOpen} onClose={discardAndClose} title={t("add.title")}>
            <AddForm
                drafts={drafts}
                onChangeDrafts={(changes) => setDrafts((previous) => ({ ...previous, ...changes }))}
                onDone={onClose}
            />
        </BottomSheet>
    );
}
