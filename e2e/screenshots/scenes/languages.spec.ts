import { LANGUAGE_ENDONYMS } from "@/models/language";
import { SAMPLE_CONCEPTS } from "@dev/scenarios/sample/sampleContent";

import { test } from "../support/sceneTest";

test.use({ previewOptions: { scenario: "sample" } });

test("localized-concept", async ({ app, language }) => {
    const concept = SAMPLE_CONCEPTS.find(
        ({ lang, title, englishTitle = title }) => lang === language && englishTitle === "Spring tide",
    );
    await app.openConcept(concept.title);
    await app.captureState("start");
    await app.captureScrollEnd("end");
});

test("availability", async ({ app, t }) => {
    await app.openPath("/library");
    for (const reason of ["notEnabled", "modelDownloading", "unknown", "deviceUnsupported"] as const) {
        await app.changeOptions({ aiAvailability: reason });
        await app.waitForText(t(`language.availability.${reason}.title`));
        await app.captureState(`banner-${reason}`);
        await app.tapText(t("language.availability.showSteps"));
        await app.captureState(`steps-${reason}`);
        await app.closeSheet();
    }
});

test("language-banner", async ({ app, t, language }) => {
    // Traditional Chinese has the longest name in most interface languages.
    const generationLang = language === "zh-Hant" ? "es" : "zh-Hant";
    await app.changeOptions({ aiAvailability: "available" });
    await app.openPath("/settings");
    await app.tapControl(t("settings.interfaceLanguage.title"));
    await app.tapControl(LANGUAGE_ENDONYMS[language]);
    await app.tapControl(t("language.generationLanguage"));
    await app.tapControl(LANGUAGE_ENDONYMS[generationLang]);
    await app.waitForText(t("language.regenerate.decline"));
    await app.captureState("regeneration-offer");
    await app.tapControl(t("language.regenerate.decline"));

    await app.openPath("/library");
    await app.captureState("alone");
    await app.changeOptions({ aiAvailability: "notEnabled" });
    await app.captureState("both");
    await app.changeOptions({ deviceLanguage: "fr-FR" });
    await app.openPath("/knowledge");
    await app.captureState("unsupported-language");

    await app.openPath("/settings");
    await app.tapControl(t("language.regenerate.action"));
    await app.tapControl(t("language.regenerate.action"));
    await app.openPath("/settings");
    await app.captureState("regeneration-progress");
});
