import { ModelError } from "@/models/errors";
import type { Services } from "@/models/services";
import type { ShareInbox } from "@/models/shareInbox";
import type { SqliteDriver } from "@/models/sqliteDriver";
import type { SyncStore } from "@/models/syncStore";
import type { SystemAI } from "@/models/systemAI";
import { createObservableValue, type ObservableValue } from "@/utils/async/createObservableValue";
import { createExtractiveSystemAI } from "@dev/extractiveSystemAI";
import { createFakeSyncStore } from "@dev/fakeSyncStore";
import { withSamplePages } from "@dev/scenarios/sample/withSamplePages";
import { DEVICE_VALUE, type DevOptions } from "@dev/session/devOptions";
import { SAMPLE_SHARES } from "@dev/session/sampleShares";
import { simulateFault } from "@dev/session/simulateFault";

const MODEL_LATENCY_MS = 250;
const SYNC_LATENCY_MS = 150;
const SLOW_SYNC_LATENCY_MS = 5000;

/** Wraps `hostServices` so that they follow `options`. Each increment of `shareCount` delivers a sample share. */
export function createDevServices(
    hostServices: Services,
    options: ObservableValue<DevOptions>,
    shareCount: ObservableValue<number>,
): Services {
    const { aiAvailability, syncState } = options.getValue();
    return {
        ...hostServices,
        openSqliteDriver: async () => withSimulatedFaults(await hostServices.openSqliteDriver(), options),
        systemAI: aiAvailability === DEVICE_VALUE ? hostServices.systemAI : createSimulatedSystemAI(options),
        syncStore: syncState === DEVICE_VALUE ? hostServices.syncStore : createSimulatedSyncStore(options),
        fetch: withSamplePages(hostServices.fetch),
        shareInbox: withSimulatedShares(hostServices.shareInbox, shareCount),
        isOnline: observeSimulatedConnectivity(hostServices.isOnline, options),
        isForeground: observeSimulatedForeground(hostServices.isForeground, options),
        getDeviceLanguageTag() {
            const { deviceLanguage } = options.getValue();
            return deviceLanguage === DEVICE_VALUE ? hostServices.getDeviceLanguageTag() : deviceLanguage;
        },
    };
}

function withSimulatedFaults(driver: SqliteDriver, options: ObservableValue<DevOptions>): SqliteDriver {
    return {
        ...driver,
        async executeStatement(sql, parameters) {
            await simulateFault(options, "databaseState", (message) => new Error(message));
            return driver.executeStatement(sql, parameters);
        },
    };
}

function createSimulatedSystemAI(options: ObservableValue<DevOptions>): SystemAI {
    return createExtractiveSystemAI({
        latencyMs: MODEL_LATENCY_MS,
        onModelCall: () => simulateFault(options, "modelState", (message) => new ModelError("invalidOutput", message)),
        getAvailability() {
            const { aiAvailability } = options.getValue();
            return aiAvailability === DEVICE_VALUE ? "unknown" : aiAvailability;
        },
    });
}

function createSimulatedSyncStore(options: ObservableValue<DevOptions>): SyncStore {
    const syncStore = createFakeSyncStore();

    function applyOptions({ syncState, networkState }: DevOptions): void {
        const refusalCode = syncState === "quotaExceeded" ? syncState : null;
        syncStore.conditions.errorCode = networkState === "offline" ? networkState : refusalCode;
        syncStore.conditions.latencyMs = syncState === "slow" ? SLOW_SYNC_LATENCY_MS : SYNC_LATENCY_MS;
        syncStore.setAccountId(syncState === "signedOut" ? null : "preview-account");
    }

    applyOptions(options.getValue());
    options.subscribe(applyOptions);
    return syncStore;
}

function withSimulatedShares(shareInbox: ShareInbox, shareCount: ObservableValue<number>): ShareInbox {
    return {
        ...shareInbox,
        subscribeToShares(listener) {
            const unsubscribeFromHost = shareInbox.subscribeToShares(listener);
            const unsubscribeFromControls = shareCount.subscribe((count) => {
                const index = (count - 1) % SAMPLE_SHARES.length;
                listener(SAMPLE_SHARES.slice(index, index + 1));
            });
            return () => {
                unsubscribeFromHost();
                unsubscribeFromControls();
            };
        },
    };
}

function observeSimulatedConnectivity(
    isHostOnline: ObservableValue<boolean>,
    options: ObservableValue<DevOptions>,
): ObservableValue<boolean> {
    const computeIsOnline = (): boolean => isHostOnline.getValue() && options.getValue().networkState === "online";
    const isOnline = createObservableValue(computeIsOnline());
    isHostOnline.subscribe(() => isOnline.setValue(computeIsOnline()));
    options.subscribe(() => isOnline.setValue(computeIsOnline()));
    return isOnline;
}

/** Reports each change of an option as a visit to the system settings, after which the app rereads its environment. */
function observeSimulatedForeground(
    isHostForeground: ObservableValue<boolean>,
    options: ObservableValue<DevOptions>,
): ObservableValue<boolean> {
    const isForeground = createObservableValue(isHostForeground.getValue());
    isHostForeground.subscribe(isForeground.setValue);
    options.subscribe(() => {
        isForeground.setValue(false);
        isForeground.setValue(true);
    });
    return isForeground;
}
