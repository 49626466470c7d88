import { mergeDevOptions, SCENARIOS, type DevOptions } from "@dev/session/devOptions";

const DEFAULT_OPTIONS: DevOptions = {
    scenario: "sample",
    isScenarioLoaded: false,
    aiAvailability: "available",
    deviceLanguage: "en-US",
    modelState: "normal",
    databaseState: "normal",
    networkState: "online",
    syncState: "signedIn",
};

const PARAMETER_NAMES = Object.keys(DEFAULT_OPTIONS).filter((name) => name !== "isScenarioLoaded");

/**
 * Applies the option parameters of `pageUrl` to `storedValues`. A named scenario discards the stored values.
 * `remainingUrl` has no option parameters, so that reloading it keeps the library.
 */
export function applyUrlOptions(
    pageUrl: string,
    storedValues: Record<string, unknown>,
): { options: DevOptions; remainingUrl: string } {
    const url = new URL(pageUrl);
    const urlValues = Object.fromEntries([...url.searchParams].filter(([name]) => PARAMETER_NAMES.includes(name)));
    PARAMETER_NAMES.forEach((name) => url.searchParams.delete(name));
    const startsFresh = SCENARIOS.some((scenario) => scenario === urlValues.scenario);
    const baseOptions = mergeDevOptions(DEFAULT_OPTIONS, startsFresh ? {} : storedValues);
    return { options: mergeDevOptions(baseOptions, urlValues), remainingUrl: url.href };
}
