import { createAvailabilityMonitor } from "@/domain/ai/createAvailabilityMonitor";
import { createModelScheduler } from "@/domain/ai/createModelScheduler";
import type { AppRuntime } from "@/domain/appRuntime";
import { recoverRecordingDraft } from "@/domain/articles/recordingDraft";
import { startBackgroundController } from "@/domain/background/startBackgroundController";
import { createChatRunner } from "@/domain/chat/createChatRunner";
import { completeFirstLaunch } from "@/domain/completeFirstLaunch";
import { observeDeviceLanguage } from "@/domain/language/observeDeviceLanguage";
import { startWorker } from "@/domain/pipeline/startWorker";
import { startInboxImporter } from "@/domain/sharing/startInboxImporter";
import { startSyncEngine } from "@/domain/sync/startSyncEngine";
import type { Services } from "@/models/services";
import { observeSettings } from "@/storage/observeSettings";
import { openDatabase } from "@/storage/openDatabase";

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
    const settings = await observeSettings(database);
    const languageObserver = await observeDeviceLanguage(services, database);
    const availabilityMonitor = await createAvailabilityMonitor(services);
    const modelScheduler = createModelScheduler(services.systemAI);
    const chatRunner = createChatRunner({ services, database, modelScheduler, availabilityMonitor });
    const worker = await startWorker({ services, database, modelScheduler, availabilityMonitor });
    // The app must open on a full disk, so that the user can delete something.
    await recoverRecordingDraft(database, services.files).catch(console.error);
    const inboxImporter = startInboxImporter({ services, database });
    const backgroundController = startBackgroundController({ services, worker, inboxImporter });
    const syncEngine = await startSyncEngine({ services, database });

    return {
        services,
        database,
        modelScheduler,
        availabilityMonitor,
        worker,
        chatRunner,
        inboxImporter,
        backgroundController,
        syncEngine,
        liveValues: {
            settings,
            aiAvailability: availabilityMonitor.availability,
            deviceLanguageTag: languageObserver.deviceLanguageTag,
            isOnline: services.isOnline,
            queueActivity: worker.activity,
            chatActivity: chatRunner.activity,
            syncStatus: syncEngine.status,
        },
        async stopApp() {
            runtimesByServices.delete(services);
            backgroundController.stopController();
            languageObserver.stopObserving();
            availabilityMonitor.stopMonitor();
            await Promise.all([
                syncEngine.stopEngine(),
                inboxImporter.stopImporter(),
                chatRunner.stopRunner(),
                worker.stopWorker(),
            ]);
            await database.closeConnection();
        },
    };
}
