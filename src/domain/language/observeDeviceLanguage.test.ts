import { completeFirstLaunch } from "@/domain/completeFirstLaunch";
import { changeGenerationLanguage } from "@/domain/language/changeGenerationLanguage";
import { getLanguageMismatch } from "@/domain/language/getLanguageMismatch";
import { observeDeviceLanguage } from "@/domain/language/observeDeviceLanguage";
import { openDatabase } from "@/storage/openDatabase";
import { getSettings, updateSettings } from "@/storage/settings";
import { waitForDelay } from "@/utils/async/waitForDelay";
import { createTestDatabase } from "@test/createTestDatabase";
import { createTestServices, returnToForeground } from "@test/createTestServices";

/** Starts a Japanese device with English output, on which the user has dismissed the banner. */
async function startDeviceWithDismissedBanner() {
    const services = createTestServices({ getDeviceLanguageTag: (): string => "ja-JP" });
    const database = await createTestDatabase();
    await database.runTransaction((transaction) =>
        updateSettings(transaction, { dismissedLanguagePair: { deviceLang: "ja", generationLang: "en" } }),
    );
    let observer = await observeDeviceLanguage(services, database);

    return {
        database,
        async returnWithLanguage(languageTag: string) {
            services.getDeviceLanguageTag = () => languageTag;
            returnToForeground(services);
            await waitForDelay(0);
        },
        async restartWithLanguage(languageTag: string) {
            observer.stopObserving();
            services.getDeviceLanguageTag = () => languageTag;
            observer = await observeDeviceLanguage(services, database);
        },
        async isBannerShown() {
            return getLanguageMismatch(observer.deviceLanguageTag.getValue(), await getSettings(database)) !== null;
        },
    };
}

describe("a dismissed banner", () => {
    test("stays dismissed after a restart", async () => {
        const device = await startDeviceWithDismissedBanner();

        await device.restartWithLanguage("ja-JP");

        expect(await device.isBannerShown()).toBe(false);
    });

    test("stays dismissed when only the region changes", async () => {
        const device = await startDeviceWithDismissedBanner();

        await device.returnWithLanguage("ja-US");

        expect(await device.isBannerShown()).toBe(false);
    });

    test("stays dismissed when the current generation language is chosen again", async () => {
        const device = await startDeviceWithDismissedBanner();

        await changeGenerationLanguage(device.database, "en");

        expect(await device.isBannerShown()).toBe(false);
    });

    test("returns when the device language changes", async () => {
        const device = await startDeviceWithDismissedBanner();

        await device.returnWithLanguage("ko-KR");

        expect(await device.isBannerShown()).toBe(true);
    });

    test.each(["returnWithLanguage", "restartWithLanguage"] as const)(
        "returns when the device language changes and changes back (%s)",
        async (setLanguage) => {
            const device = await startDeviceWithDismissedBanner();

            await device[setLanguage]("en-US");
            await device[setLanguage]("ja-JP");

            expect(await device.isBannerShown()).toBe(true);
        },
    );

    test("returns when the generation language changes and changes back", async () => {
        const device = await startDeviceWithDismissedBanner();

        await changeGenerationLanguage(device.database, "de");
        await changeGenerationLanguage(device.database, "en");

        expect(await device.isBannerShown()).toBe(true);
    });
});

describe("the generation language", () => {
    test.each([
        ["zh-TW", "zh-Hant"],
        ["es-419", "es"],
        ["fr-FR", "en"],
    ])("is set from %s to %s by the first launch", async (deviceLanguageTag, expectedLanguage) => {
        const database = await openDatabase(createTestServices());

        await completeFirstLaunch(database, deviceLanguageTag);

        expect((await getSettings(database)).generationLang).toBe(expectedLanguage);
    });

    test("is not changed by a later launch", async () => {
        const database = await openDatabase(createTestServices());
        await completeFirstLaunch(database, "de-DE");

        await completeFirstLaunch(database, "ja-JP");

        expect((await getSettings(database)).generationLang).toBe("de");
    });
});
