import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Image, StyleSheet, View } from "react-native";

import { useDatedTitle } from "@/components/add/useDatedTitle";
import { useFileSaver } from "@/components/add/useFileSaver";
import { CaptureButton } from "@/components/capture/CaptureButton";
import { PhotoLayout } from "@/components/capture/PhotoLayout";
import { SideButton } from "@/components/capture/SideButton";
import { useRuntime } from "@/context/RuntimeContext";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useSingleFlight } from "@/hooks/useSingleFlight";

/** Offers to save or retake the photo at `uri`, and deletes that temporary file when the review ends. */
export function PhotoReview({ uri, onRetake }: { uri: string; onRetake: () => void }): ReactNode {
    const { t } = useTranslation();
    const { files } = useRuntime().services;
    const { goBack } = useAppNavigation();
    const createDatedTitle = useDatedTitle();
    const { saveFile, errorMessage } = useFileSaver();

    useEffect(() => {
        return () => {
            files.deleteTemporaryFile(uri).catch(console.error);
        };
    }, [files, uri]);

    const { runAction: savePhoto, isPending: isSaving } = useSingleFlight(async () => {
        if (await saveFile({ kind: "photo", sourceUri: uri, title: createDatedTitle("photo") })) {
            goBack();
        }
    });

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
            <SideButton
                label={t("add.camera.retake")}
                icon="refresh-outline"
                isDisabled={isSaving}
                onPress={onRetake}
            />
            <CaptureButton label={t("common.save")} icon="checkmark" isDisabled={isSaving} onPress={savePhoto} />
            <View className="flex-1" />
        </PhotoLayout>
    );
}
