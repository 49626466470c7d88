import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from "expo-audio";
import { Camera } from "expo-camera";
import { openSettings } from "expo-linking";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { usePermission, type PermissionMethods } from "@/components/capture/usePermission";
import { Button } from "@/components/controls/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { useToast } from "@/components/ui/useToast";
import { serializeError } from "@/models/errors";

const PERMISSION_METHODS = {
    camera: {
        requestPermission: () => Camera.requestCameraPermissionsAsync(),
        getPermission: () => Camera.getCameraPermissionsAsync(),
    },
    microphone: { requestPermission: requestRecordingPermissionsAsync, getPermission: getRecordingPermissionsAsync },
} satisfies Record<string, PermissionMethods>;

type PermissionGateProps = { permission: keyof typeof PERMISSION_METHODS; children: ReactNode };

/** Shows `children` once `permission` is granted, and the way to Settings when it is denied. */
export function PermissionGate({ permission, children }: PermissionGateProps): ReactNode {
    const { t } = useTranslation();
    const { showErrorToast } = useToast();
    const status = usePermission(PERMISSION_METHODS[permission]);

    if (status !== "denied") {
        return status === "granted" ? children : null;
    }
    return (
        <EmptyState title={t(`add.denied.${permission}Title`)} message={t(`add.denied.${permission}Message`)}>
            <Button
                label={t("common.openSettings")}
                onPress={() => openSettings().catch((error: unknown) => showErrorToast(serializeError(error)))}
            />
        </EmptyState>
    );
}
