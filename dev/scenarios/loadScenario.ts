import { completeFirstLaunch } from "@/domain/completeFirstLaunch";
import type { Services } from "@/models/services";
import { openDatabase } from "@/storage/openDatabase";
import { createObservableValue } from "@/utils/async/createObservableValue";
import { createExtractiveSystemAI } from "@dev/extractiveSystemAI";
import { generateLargeLibrary } from "@dev/scenarios/large/generateLargeLibrary";
import { writeSampleFiles } from "@dev/scenarios/sample/files/writeSampleFiles";
import { loadSampleLibrary } from "@dev/scenarios/sample/loadSampleLibrary";
import type { DevOptions } from "@dev/session/devOptions";

const LARGE_ARTICLE_COUNT = 2000;

/** Writes `scenario` to the empty library of `services`, whatever the simulated AI availability and network state. */
export async function loadScenario(scenario: DevOptions["scenario"], services: Services): Promise<void> {
    if (scenario === "sample") {
        await loadSampleLibrary({
            ...services,
            systemAI: createExtractiveSystemAI(),
            isOnline: createObservableValue(true),
            isForeground: createObservableValue(true),
        });
        await writeSampleFiles(services.files);
    } else if (scenario === "large") {
        const database = await openDatabase(services);
        await completeFirstLaunch(database, services.getDeviceLanguageTag());
        await generateLargeLibrary(database, LARGE_ARTICLE_COUNT);
        await database.closeConnection();
    }
}
