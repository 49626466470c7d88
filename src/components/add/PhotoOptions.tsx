import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { pickPhoto } from "@/components/add/filePickers";
import { OptionHint } from "@/components/add/OptionHint";
import { useDatedTitle } from "@/components/add/useDatedTitle";
import { useFileImport } from "@/components/add/useFileImport";
import { Button } from "@/components/controls/Button";
import { useAppNavigation } from "@/hooks/useAppNavigation";

/** Opens the camera, or saves a photo from the photo library. */
export function PhotoOptions({ onDone }: { onDone: () => void }): ReactNode {
    const { t } = useTranslation();
    const { openScreen } = useAppNavigation();
    const createDatedTitle = useDatedTitle();
    const { importFile, errorMessage } = useFileImport({
        pickFile: pickPhoto,
        describeFile: async () => ({ kind: "photo", title: createDatedTitle("photo") }),
        onSaved: onDone,
    });

    function openCamera(): void {
        onDone();
        openScreen("Camera");
    }

    return (
        <>
            <OptionHint hint={t("add.photo.hint")} errorMessage={errorMessage} />
            <View className="gap-2.5">
                <Button icon="camera-outline" label={t("add.photo.take")} onPress={openCamera} />
                <Button variant="secondary" icon="images-outline" label={t("add.photo.choose")} onPress={importFile} />
            </View>
        </>
    );
}
