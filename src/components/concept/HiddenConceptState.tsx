import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/controls/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { useToast } from "@/components/ui/useToast";
import type { ConceptReference } from "@/models/concept";
import { useRestoreConceptMutation } from "@/store/conceptApi";

/** Replaces the page of a hidden concept, and offers to restore it. */
export function HiddenConceptState({ concept: { id, title } }: { concept: ConceptReference }): ReactNode {
    const { t } = useTranslation();
    const { reportFailure } = useToast();
    const [restoreConcept] = useRestoreConceptMutation();
    return (
        <EmptyState title={t("concept.hidden.title")} message={t("concept.hidden.message", { title })}>
            <Button icon="eye-outline" label={t("common.restore")} onPress={() => reportFailure(restoreConcept(id))} />
        </EmptyState>
    );
}
