import { applyUrlOptions } from "@dev/browser/applyUrlOptions";

const STORED_VALUES = { scenario: "empty", isScenarioLoaded: true, networkState: "offline" };

test("loads the sample library on the first visit", () => {
    const { options } = applyUrlOptions("http://localhost/", {});

    expect(options).toMatchObject({ scenario: "sample", isScenarioLoaded: false });
});

test("keeps the library and the other options when the URL names no scenario", () => {
    const { options } = applyUrlOptions("http://localhost/?deviceLanguage=zh-Hant-TW", STORED_VALUES);

    expect(options).toMatchObject({ isScenarioLoaded: true, networkState: "offline", deviceLanguage: "zh-Hant-TW" });
});

test("starts fresh when the URL names the scenario that is already loaded", () => {
    const { options } = applyUrlOptions("http://localhost/?scenario=empty&aiAvailability=notEnabled", STORED_VALUES);

    expect(options).toMatchObject({ isScenarioLoaded: false, networkState: "online", aiAvailability: "notEnabled" });
});

test("removes only its own parameters from the URL", () => {
    const { remainingUrl } = applyUrlOptions("http://localhost/library?scenario=large&sheet=add", {});

    expect(remainingUrl).toBe("http://localhost/library?sheet=add");
});

test("keeps the library when the scenario is misspelled", () => {
    const warn = jest.spyOn(console, "warn").mockImplementation();

    const { options } = applyUrlOptions("http://localhost/?scenario=smaple", STORED_VALUES);

    expect(options).toMatchObject({ scenario: "empty", isScenarioLoaded: true });
    expect(warn).toHaveBeenCalledWith('Ignoring the invalid value "smaple" of the developer option scenario');
});
