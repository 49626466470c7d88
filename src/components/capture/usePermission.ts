import { useEffect, useState } from "react";

import { useRuntime } from "@/context/RuntimeContext";

type PermissionCall = () => Promise<{ granted: boolean }>;

export type PermissionMethods = { requestPermission: PermissionCall; getPermission: PermissionCall };

/** Requests a permission once, and reads it again whenever the user returns to the app, as from Settings. */
export function usePermission({
    requestPermission,
    getPermission,
}: PermissionMethods): "pending" | "granted" | "denied" {
    const { isForeground } = useRuntime().services;
    const [status, setStatus] = useState<"pending" | "granted" | "denied">("pending");

    useEffect(() => {
        function updateStatus(readPermission: PermissionCall): void {
            readPermission()
                .then(({ granted }) => setStatus(granted ? "granted" : "denied"))
                .catch((error: unknown) => {
                    console.error("Could not read the permission", error);
                    setStatus("denied");
                });
        }

        if (status === "pending") {
            updateStatus(requestPermission);
            return undefined;
        }
        return isForeground.subscribe((hasReturned) => hasReturned && updateStatus(getPermission));
    }, [status, requestPermission, getPermission, isForeground]);

    return status;
}
