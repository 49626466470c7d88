import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/controls/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { useToast } from "@/components/ui/useToast";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import type { ConceptReference } from "@/models/concept";
import { useRestoreConceptMutation } from "@/store/conceptApi";

/** Replaces the page of a concept that is hidden, or that no longer exists when `hiddenConcept` is null. */
export function ConceptUnavailableState({ hiddenConcept }: { hiddenConcept: ConceptReference | null }): ReactNode {
    const { t } = useTranslation();
    const { goBack } = useAppNavigation();
    const { reportFailure } = useToast();
    const [restoreConcept] = useRestoreConceptMutation();

    if (hiddenConcept) {
        return (
            <EmptyState
                title={t("concept.hidden.title")}
                message={t("concept.hidden.message", { title: hiddenConcept.title })}
            >
                <Button
                    icon="eye-outline"
                    label={t("common.restore")}
                    onPress={() => reportFailure(restoreConcept(hiddenConcept.id))}
                />
            </EmptyState>
        );
    }
    return (
        <EmptyState title={t("concept.gone.title")} message={t("concept.gone.message")}>
            <Button variant="secondary" label={t("concept.gone.action")} onPress={goBack} />
        </EmptyState>
    );
}
