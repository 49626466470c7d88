import type { AppRuntime } from "@/domain/appRuntime";
import { completeFirstLaunch } from "@/domain/completeFirstLaunch";
import type { QueueActivity } from "@/models/job";
import type { Services } from "@/models/services";
import { observeSettings } from "@/storage/observeSettings";
import { openDatabase } from "@/storage/openDatabase";
import { createObservableValue } from "@/utils/async/createObservableValue";

const runtimesByServices = new WeakMap<Services, Promise<AppRuntime>>();

/**
 * Starts the app without its interface. The interface and a background run share the runtime of the same `services`,
 * so there is never a second worker. After a failure, the next call tries again.
 */
export function initializeApp(services: Services): Promise<AppRuntime> {
    const runtime =
        runtimesByServices.get(services) ??
        createRuntime(services).catch((error: unknown) => {
            runtimesByServices.delete(services);
            throw error;
        });
    runtimesByServices.set(services, runtime);
    return runtime;
}

async function createRuntime(services: Services): Promise<AppRuntime> {
    const database = await openDatabase(services);
    await completeFirstLaunch(database, services.getDeviceLanguageTag());

    return {
        services,
        database,
        liveValues: {
            settings: await observeSettings(database),
            aiAvailability: createObservableValue(await services.systemAI.getAvailability()),
            deviceLanguageTag: createObservableValue(services.getDeviceLanguageTag()),
            isOnline: services.isOnline,
            queueActivity: createObservableValue<QueueActivity>({ isWorking: false, currentJob: null, progress: 0 }),
        },
        async stopApp() {
            runtimesByServices.delete(services);
            await database.closeConnection();
        },
    };
}
