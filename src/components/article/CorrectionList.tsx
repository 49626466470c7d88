import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CardRowGroup } from "@/components/controls/CardRowGroup";
import { IconButton } from "@/components/controls/IconButton";
import { AppText } from "@/components/ui/AppText";
import { StatusPill } from "@/components/ui/StatusPill";
import { useToast } from "@/components/ui/useToast";
import type { Correction } from "@/models/article";
import { useAddCorrectionMutation, useRemoveCorrectionMutation } from "@/store/articleApi";

type CorrectionListProps = { corrections: Correction[]; hasPendingWork: boolean };

/** The reader's corrections of an article, each with its status. Removing one offers Undo. */
export function CorrectionList({ corrections, hasPendingWork }: CorrectionListProps): ReactNode {
    const { t } = useTranslation();
    const { reportResult } = useToast();
    const [addCorrection] = useAddCorrectionMutation();
    const [removeCorrection] = useRemoveCorrectionMutation();

    async function removeWithUndo({ id, articleId, text }: Correction): Promise<void> {
        await reportResult(removeCorrection(id), t("article.corrections.removed"), () =>
            addCorrection({ articleId, text }),
        );
    }

    if (corrections.length === 0) {
        return null;
    }
    return (
        <CardRowGroup label={t("article.corrections.title")}>
            {corrections.map((correction) => (
                <View key={correction.id} className="-mr-3 flex-row items-center gap-1">
                    <View className="flex-1 items-start gap-1.5 py-3">
                        <AppText selectable variant="callout">
                            {correction.text}
                        </AppText>
                        <CorrectionStatus isApplied={correction.applied} hasPendingWork={hasPendingWork} />
                    </View>
                    <IconButton
                        icon="trash-outline"
                        size={18}
                        color="foreground-muted"
                        label={t("article.corrections.remove")}
                        onPress={() => removeWithUndo(correction)}
                    />
                </View>
            ))}
        </CardRowGroup>
    );
}

function CorrectionStatus({ isApplied, hasPendingWork }: { isApplied: boolean; hasPendingWork: boolean }): ReactNode {
    const { t } = useTranslation();
    if (isApplied) {
        return <StatusPill tone="success" icon="checkmark" label={t("article.corrections.applied")} />;
    }
    if (hasPendingWork) {
        return <StatusPill tone="warning" icon="time-outline" label={t("article.corrections.waiting")} />;
    }
    return <StatusPill tone="danger" icon="alert-circle-outline" label={t("article.corrections.notApplied")} />;
}
