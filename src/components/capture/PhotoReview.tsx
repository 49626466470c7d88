import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Image, StyleSheet } from "react-native";

import { useDatedTitle } from "@/components/add/useDatedTitle";
import { useFileSaver } from "@/components/add/useFileSaver";
import { PhotoLayout } from "@/components/capture/PhotoLayout";
import { Button } from "@/components/controls/Button";
import { useRuntime } from "@/context/RuntimeContext";
import { useAppNavigation } from "@/hooks/useAppNavigation";

/** Offers to save or retake the photo at `uri`, and deletes that temporary file when the review ends. */
export function PhotoReview({ uri, onRetake }: { uri: string; onRetake: () => void }): ReactNode {
    const { t } = useTranslation();
    const { files } = useRuntime().services;
    const { goBack } = useAppNavigation();
    const createDatedTitle = useDatedTitle();
    const { saveFile, errorMessage } = useFileSaver();
    const [isSaving, setIsSaving] = useState(false);

    useEffect(() => {
        return () => {
            files.deleteTemporaryFile(uri).catch(console.error);
        };
    }, [files, uri]);

    async function savePhoto(): Promise<void> {
        setIsSaving(true);
        if (await saveFile({ kind: "photo", sourceUri: uri, title: createDatedTitle("photo") })) {
            // The buttons stay inactive while the screen slides out.
            goBack();
        } else {
            setIsSaving(false);
        }
    }

    return (
        <PhotoLayout
            hint={t("add.camera.reviewHint")}
            errorMessage={errorMessage}
            picture={
                <Image
                    source={{ uri }}
                    accessible
                    aria-label={t("add.attachment.photo")}
                    resizeMode="contain"
                    style={StyleSheet.absoluteFill}
                />
            }
        >
            <Button
                variant="secondary"
                className="flex-1 self-center"
                label={t("add.camera.retake")}
                isDisabled={isSaving}
                onPress={onRetake}
            />
            <Button className="flex-1 self-center" label={t("common.save")} isBusy={isSaving} onPress={savePhoto} />
        </PhotoLayout>
    );
}
