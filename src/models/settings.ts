import type { Language } from "@/models/language";

export const APPEARANCES = ["system", "light", "dark"] as const;

export type Appearance = (typeof APPEARANCES)[number];

/** A recording that has started and is neither saved nor discarded. */
export type RecordingDraft = { sourceUri: string; title: string; spokenLang: string };

/** Device-local preferences. They are not synced. */
export type Settings = {
    firstLaunchDone: boolean;
    deviceId: string;
    generationLang: Language;
    /** Null while the interface follows the device language. */
    interfaceLang: Language | null;
    appearance: Appearance;
    syncEnabled: boolean;
    /** The language pair for which the user dismissed the language banner. */
    dismissedLanguagePair: { deviceLang: string; generationLang: Language } | null;
    recordingDraft: RecordingDraft | null;
};

export const DEFAULT_SETTINGS: Settings = {
    firstLaunchDone: false,
    deviceId: "",
    generationLang: "en",
    interfaceLang: null,
    appearance: "system",
    syncEnabled: false,
    dismissedLanguagePair: null,
    recordingDraft: null,
};
