import { useEffect, useState } from "react";

import type { AppRuntime } from "@/domain/appRuntime";
import { initializeApp } from "@/initializeApp";
import { serializeError } from "@/models/errors";
import type { Services } from "@/models/services";
import { connectStore, createStore, type AppStore } from "@/store/createStore";
import type { Unsubscribe } from "@/utils/async/createObservableValue";

type StartupState =
    | { status: "starting" }
    | { status: "failed"; errorCode: string }
    | { status: "running"; runtime: AppRuntime; store: AppStore };

/** Starts the app and its store. `retryStartup` tries again after a failure. */
export function useAppStartup(services: Services): { startup: StartupState; retryStartup: () => void } {
    const [startup, setStartup] = useState<StartupState>({ status: "starting" });
    const [attemptCount, setAttemptCount] = useState(0);

    useEffect(() => {
        let isCancelled = false;
        let disconnectStore: Unsubscribe | undefined;
        initializeApp(services)
            .then((runtime) => {
                if (isCancelled) {
                    return;
                }
                const store = createStore(runtime);
                disconnectStore = connectStore(store, runtime);
                setStartup({ status: "running", runtime, store });
            })
            .catch((error: unknown) => {
                console.error("initializeApp failed", error);
                setStartup({ status: "failed", errorCode: serializeError(error).code });
            });
        return () => {
            isCancelled = true;
            disconnectStore?.();
        };
    }, [services, attemptCount]);

    return { startup, retryStartup: () => setAttemptCount(attemptCount + 1) };
}
