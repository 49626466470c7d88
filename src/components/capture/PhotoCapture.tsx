import { CameraView } from "expo-camera";
import { useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CaptureButton } from "@/components/capture/CaptureButton";
import { PhotoLayout } from "@/components/capture/PhotoLayout";
import { PhotoReview } from "@/components/capture/PhotoReview";
import { SideButton } from "@/components/capture/SideButton";
import { Button } from "@/components/controls/Button";
import { EmptyState } from "@/components/ui/EmptyState";

const FLASH_MODES = {
    auto: { icon: "flash-outline", nextMode: "on" },
    on: { icon: "flash", nextMode: "off" },
    off: { icon: "flash-off-outline", nextMode: "auto" },
} as const;

type CameraStatus = "starting" | "ready" | "captureFailed" | "unavailable";

/** The viewfinder with its shutter and flash, and the review of the photo that was taken. */
export function PhotoCapture(): ReactNode {
    const { t } = useTranslation();
    const cameraRef = useRef<CameraView>(null);
    const [status, setStatus] = useState<CameraStatus>("starting");
    const [flashMode, setFlashMode] = useState<keyof typeof FLASH_MODES>("auto");
    const [photoUri, setPhotoUri] = useState<string>();

    async function takePhoto(): Promise<void> {
        const photo = await cameraRef.current?.takePictureAsync({ quality: 0.85 }).catch(console.error);
        setPhotoUri(photo?.uri);
        // The camera is unmounted during the review, and starts again for a retake.
        setStatus(photo ? "starting" : "captureFailed");
    }

    if (photoUri !== undefined) {
        return <PhotoReview uri={photoUri} onRetake={() => setPhotoUri(undefined)} />;
    }
    if (status === "unavailable") {
        return (
            <EmptyState title={t("add.camera.unavailableTitle")} message={t("add.camera.unavailableMessage")}>
                <Button label={t("common.retry")} icon="refresh-outline" onPress={() => setStatus("starting")} />
            </EmptyState>
        );
    }
    return (
        <PhotoLayout
            hint={t("add.camera.hint")}
            errorMessage={status === "captureFailed" ? t("add.camera.captureFailed") : null}
            picture={
                <CameraView
                    ref={cameraRef}
                    facing="back"
                    flash={flashMode}
                    responsiveOrientationWhenOrientationLocked
                    onCameraReady={() => setStatus((current) => (current === "starting" ? "ready" : current))}
                    onMountError={() => setStatus("unavailable")}
                    style={StyleSheet.absoluteFill}
                />
            }
        >
            <SideButton
                label={t(`add.camera.flash.${flashMode}`)}
                icon={FLASH_MODES[flashMode].icon}
                onPress={() => setFlashMode(FLASH_MODES[flashMode].nextMode)}
            />
            <CaptureButton
                label={t("add.camera.capture")}
                icon="camera-outline"
                isDisabled={status === "starting"}
                onPress={takePhoto}
            />
            <View className="flex-1" />
        </PhotoLayout>
    );
}
