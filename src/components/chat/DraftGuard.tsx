import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmationSheet } from "@/components/sheets/ConfirmationSheet";
import { useSheet } from "@/hooks/useSheet";

/** Asks before the screen is closed with a question that was not sent. */
export function DraftGuard({ hasDraft }: { hasDraft: boolean }): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { value: preventedAction, openSheet, sheetProps } = useSheet<NavigationAction>();
    usePreventRemove(hasDraft, ({ data }) => openSheet(data.action));

    return (
        <ConfirmationSheet
            {...sheetProps}
            isDestructive
            title={t("common.discard.title")}
            message={t("chat.composer.discardMessage")}
            confirmLabel={t("common.discard.confirm")}
            cancelLabel={t("common.discard.cancel")}
            onConfirm={() => preventedAction && navigation.dispatch(preventedAction)}
        />
    );
}
