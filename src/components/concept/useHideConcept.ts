import { useTranslation } from "react-i18next";

import { useToast } from "@/components/ui/useToast";
import type { ConceptReference } from "@/models/concept";
import { useHideConceptMutation, useRestoreConceptMutation } from "@/store/conceptApi";

/** Returns a function that hides a concept and offers Undo in a toast. */
export function useHideConcept(): (concept: ConceptReference) => Promise<void> {
    const { t } = useTranslation();
    const { reportResult } = useToast();
    const [hideConcept] = useHideConceptMutation();
    const [restoreConcept] = useRestoreConceptMutation();

    return async ({ id, title }) => {
        await reportResult(hideConcept(id), t("concept.hide.done", { title }), () => restoreConcept(id));
    };
}
