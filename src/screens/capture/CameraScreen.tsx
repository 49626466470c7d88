import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { PermissionGate } from "@/components/capture/PermissionGate";
import { PhotoCapture } from "@/components/capture/PhotoCapture";
import { StackScreen } from "@/components/layout/StackScreen";

/** Photographs a page for text recognition. */
export function CameraScreen(): ReactNode {
    const { t } = useTranslation();
    return (
        <StackScreen title={t("add.camera.title")}>
            <PermissionGate permission="camera">
                <PhotoCapture />
            </PermissionGate>
        </StackScreen>
    );
}
