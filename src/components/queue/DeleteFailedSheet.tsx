import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmationSheet } from "@/components/sheets/ConfirmationSheet";
import type { SheetProps } from "@/hooks/useSheet";

type DeleteFailedSheetProps = SheetProps & { articleCount: number; onConfirm: () => Promise<void> };

/** Confirms "Delete failed", and says how many articles leave the library. */
export function DeleteFailedSheet({ articleCount, ...props }: DeleteFailedSheetProps): ReactNode {
    const { t } = useTranslation();
    return (
        <ConfirmationSheet
            {...props}
            isDestructive
            title={t("queue.deletion.title")}
            message={
                articleCount > 0
                    ? t("queue.deletion.message", { count: articleCount })
                    : t("queue.deletion.keptMessage")
            }
            confirmLabel={t("common.delete")}
        />
    );
}
