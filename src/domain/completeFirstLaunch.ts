import { getDefaultLanguage } from "@/domain/language/getDefaultLanguage";
import type { Database } from "@/storage/database";
import { getSettings, updateSettings } from "@/storage/settings";

/** Assigns the device ID and the generation language. Does nothing after the first launch. */
export async function completeFirstLaunch(database: Database, deviceLanguageTag: string): Promise<void> {
    const { firstLaunchDone } = await getSettings(database);
    if (firstLaunchDone) {
        return;
    }
    await database.runTransaction((transaction) =>
        updateSettings(transaction, {
            firstLaunchDone: true,
            deviceId: transaction.createId(),
            generationLang: getDefaultLanguage(deviceLanguageTag),
        }),
    );
}
