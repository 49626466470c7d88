import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/controls/Button";
import { SharedTagChooser } from "@/components/share/SharedTagChooser";
import { BottomSheet } from "@/components/sheets/BottomSheet";
import { AppText } from "@/components/ui/AppText";
import { Notice } from "@/components/ui/Notice";
import type { ShareResult } from "@/domain/sharing/saveShare";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import type { SheetProps } from "@/hooks/useSheet";

/** Says what was saved and why anything was refused, and offers the tag picker. */
export function ShareResultSheet({ result, ...sheetProps }: SheetProps & { result: ShareResult }): ReactNode {
    const { t } = useTranslation();
    const getErrorMessage = useErrorMessage();
    const { savedItemIds, failures } = result;
    const isSaved = savedItemIds.length > 0;

    return (
        <BottomSheet {...sheetProps} title={t(isSaved ? "common.saved" : "share.sheet.notSaved")}>
            {isSaved && (
                <AppText variant="callout" color="foreground-secondary">
                    {t("share.sheet.savedMessage")}
                </AppText>
            )}
            {failures.map(({ title, error }, index) => (
                <Notice
                    key={index}
                    tone="danger"
                    icon="alert-circle-outline"
                    title={title}
                    message={error.code === "shareUnsupported" ? t("share.unsupported") : getErrorMessage(error)}
                />
            ))}
            {isSaved ? (
                <SharedTagChooser key={savedItemIds[0]} itemIds={savedItemIds} onDone={sheetProps.onClose} />
            ) : (
                <Button label={t("common.done")} onPress={sheetProps.onClose} />
            )}
        </BottomSheet>
    );
}
