import { useNavigation, type NavigationProp } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/controls/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import type { TabParamList } from "@/models/navigation";

/** The Knowledge tab before the first concept. */
export function KnowledgeEmptyState(): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation<NavigationProp<TabParamList>>();

    return (
        <EmptyState title={t("concept.empty.title")} message={t("concept.empty.message")}>
            <Button
                icon="add"
                label={t("concept.empty.action")}
                onPress={() => navigation.navigate("Library", { sheet: "add" })}
            />
        </EmptyState>
    );
}
