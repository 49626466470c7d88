import { normalizeLanguageTag } from "@/domain/language/normalizeLanguageTag";
import type { Services } from "@/models/services";
import type { Database } from "@/storage/database";
import { getSettings, updateSettings } from "@/storage/settings";
import { createObservableValue, type ObservableValue } from "@/utils/async/createObservableValue";

type DeviceLanguageObserver = { deviceLanguageTag: ObservableValue<string>; stopObserving(): void };

/** Reads the device language at launch and on every foreground. A change resets the language banner's dismissal. */
export async function observeDeviceLanguage(
    services: Pick<Services, "getDeviceLanguageTag" | "isForeground">,
    database: Database,
): Promise<DeviceLanguageObserver> {
    const deviceLanguageTag = createObservableValue(services.getDeviceLanguageTag());

    async function refreshDeviceLanguage(): Promise<void> {
        deviceLanguageTag.setValue(services.getDeviceLanguageTag());
        await clearStaleDismissal(database, deviceLanguageTag.getValue());
    }

    // A failed write must not prevent the launch: a stale dismissal does not match the current pair.
    await refreshDeviceLanguage().catch(console.error);
    const stopObserving = services.isForeground.subscribe((isForeground) => {
        if (isForeground) {
            refreshDeviceLanguage().catch(console.error);
        }
    });
    return { deviceLanguageTag, stopObserving };
}

async function clearStaleDismissal(database: Database, deviceLanguageTag: string): Promise<void> {
    const { dismissedLanguagePair } = await getSettings(database);
    if (dismissedLanguagePair && dismissedLanguagePair.deviceLang !== normalizeLanguageTag(deviceLanguageTag)) {
        await database.runTransaction((transaction) => updateSettings(transaction, { dismissedLanguagePair: null }));
    }
}
