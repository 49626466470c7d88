import type { Services } from "@/models/services";
import { createObservableValue, type ObservableValue } from "@/utils/async/createObservableValue";
import { loadScenario } from "@dev/scenarios/loadScenario";
import { createDevServices } from "@dev/session/createDevServices";
import type { DevHost } from "@dev/session/devHost";
import { DEVICE_VALUE, type DevOptions } from "@dev/session/devOptions";

/** The services that the app runs on, and the operations of the developer controls. */
export interface DevSession {
    services: Services;
    options: ObservableValue<DevOptions>;
    changeOptions(changes: Partial<DevOptions>): void;
    simulateShare(): void;
}

/** Applies the developer options to the services of `host`, and loads the scenario unless it is already stored. */
export async function startDevSession(host: DevHost): Promise<DevSession> {
    const options = createObservableValue({ ...host.initialOptions, isScenarioLoaded: true });
    const shareCount = createObservableValue(0);
    const services = createDevServices(host.services, options, shareCount);

    if (!host.initialOptions.isScenarioLoaded) {
        await host.eraseLibrary();
        // The host's own driver ignores databaseState.
        await loadScenario(host.initialOptions.scenario, {
            ...services,
            openSqliteDriver: host.services.openSqliteDriver,
        });
        host.saveOptions(options.getValue());
    }

    return {
        services,
        options,
        changeOptions(changes) {
            const nextOptions = { ...options.getValue(), ...changes };
            host.saveOptions(nextOptions);
            if (requiresRestart(options.getValue(), nextOptions)) {
                host.restartApp().catch(console.error);
            } else {
                options.setValue(nextOptions);
            }
        },
        simulateShare: () => shareCount.setValue(shareCount.getValue() + 1),
    };
}

/** A running app cannot exchange its database, or a real adapter for a stand-in. */
function requiresRestart(previous: DevOptions, next: DevOptions): boolean {
    const exchangesAdapter = (["aiAvailability", "syncState"] as const).some(
        (name) => (previous[name] === DEVICE_VALUE) !== (next[name] === DEVICE_VALUE),
    );
    return !next.isScenarioLoaded || exchangesAdapter;
}
