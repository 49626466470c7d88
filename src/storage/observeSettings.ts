import type { Settings } from "@/models/settings";
import type { Database } from "@/storage/database";
import { getSettings } from "@/storage/settings";
import { createObservableValue, type ObservableValue } from "@/utils/async/createObservableValue";

/** Returns the settings as a value that follows every committed change. */
export async function observeSettings(database: Database): Promise<ObservableValue<Settings>> {
    const settings = createObservableValue(await getSettings(database));
    database.subscribeToChanges((changes) => {
        if (changes.some((change) => change.type === "settings")) {
            getSettings(database).then(settings.setValue).catch(console.error);
        }
    });
    return settings;
}
