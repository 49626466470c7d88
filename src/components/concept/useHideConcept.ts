import { useTranslation } from "react-i18next";

import { useToast } from "@/components/ui/useToast";
import type { ConceptReference } from "@/models/concept";
import { useHideConceptMutation, useRestoreConceptMutation } from "@/store/conceptApi";

/** Returns a function that hides a concept and offers Undo in a toast. */
export function useHideConcept(): (concept: ConceptReference) => Promise<void> {
    const { t } = useTranslation();
    const { showToast, reportFailure } = useToast();
    const [hideConcept] = useHideConceptMutation();
    const [restoreConcept] = useRestoreConceptMutation();

    return async ({ id, title }) => {
        if (await reportFailure(hideConcept(id))) {
            showToast({
                message: t("concept.hide.done", { title }),
                action: { label: t("common.undo"), onPress: () => reportFailure(restoreConcept(id)) },
            });
        }
    };
}
