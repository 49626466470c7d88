import { createAvailabilityMonitor } from "@/domain/ai/createAvailabilityMonitor";
import { createModelScheduler } from "@/domain/ai/createModelScheduler";
import { completeFirstLaunch } from "@/domain/completeFirstLaunch";
import { startWorker } from "@/domain/pipeline/startWorker";
import type { Services } from "@/models/services";
import { openDatabase } from "@/storage/openDatabase";
import { createTestServices } from "@test/createTestServices";

declare const afterEach: ((cleanUp: () => Promise<unknown>) => void) | undefined;

const stopFunctions = new Set<() => Promise<void>>();

// Benchmarks use this module outside Jest, and call `stopTestWorker` themselves.
if (typeof afterEach === "function") {
    afterEach(() => Promise.all([...stopFunctions].map((stopTestWorker) => stopTestWorker())));
}

/** Opens the database of `services` and starts only the worker. Calling it again after a stop simulates a restart. */
export async function startTestWorker(services: Services = createTestServices()) {
    const database = await openDatabase(services);
    await completeFirstLaunch(database, services.getDeviceLanguageTag());
    const modelScheduler = createModelScheduler(services.systemAI);
    const availabilityMonitor = await createAvailabilityMonitor(services);
    const worker = await startWorker({ services, database, modelScheduler, availabilityMonitor });

    async function stopTestWorker(): Promise<void> {
        stopFunctions.delete(stopTestWorker);
        availabilityMonitor.stopMonitor();
        await worker.stopWorker();
        await database.closeConnection();
    }

    stopFunctions.add(stopTestWorker);
    return { database, worker, modelScheduler, availabilityMonitor, stopTestWorker };
}
