import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { pickDocument } from "@/components/add/filePickers";
import { OptionHint } from "@/components/add/OptionHint";
import { useDatedTitle } from "@/components/add/useDatedTitle";
import { useFileImport } from "@/components/add/useFileImport";
import { Button } from "@/components/controls/Button";
import { AppText } from "@/components/ui/AppText";
import { BYTES_PER_MEGABYTE, LIMITS } from "@/models/limits";

/** Saves a PDF from the file picker. */
export function PdfOptions({ onDone }: { onDone: () => void }): ReactNode {
    const { t } = useTranslation();
    const createDatedTitle = useDatedTitle();
    const { importFile, errorMessage } = useFileImport({
        pickFile: () => pickDocument("application/pdf"),
        describeFile: async ({ title }) => ({ kind: "pdf", title: title || createDatedTitle("pdf") }),
        onSaved: onDone,
    });

    return (
        <>
            <View className="grow justify-center gap-2">
                <AppText variant="callout" color="foreground-secondary">
                    {t("add.pdf.description")}
                </AppText>
                <OptionHint
                    hint={t("add.pdf.hint", { limit: LIMITS.fileBytes / BYTES_PER_MEGABYTE })}
                    errorMessage={errorMessage}
                />
            </View>
            <Button icon="folder-open-outline" label={t("add.pdf.choose")} onPress={importFile} />
        </>
    );
}
