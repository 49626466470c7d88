import { changeGenerationLanguage } from "@/domain/language/changeGenerationLanguage";
import type { Language } from "@/models/language";
import type { Settings } from "@/models/settings";
import { updateSettings } from "@/storage/settings";
import { baseApi, createQueryFn } from "@/store/baseApi";

/** The settings whose change has no side effect. */
type Preferences = Pick<Settings, "interfaceLang" | "appearance" | "dismissedLanguagePair">;

const settingsApi = baseApi.injectEndpoints({
    endpoints: (build) => ({
        updatePreferences: build.mutation({
            queryFn: createQueryFn(({ database }, changes: Partial<Preferences>) =>
                database.runTransaction((transaction) => updateSettings(transaction, changes)),
            ),
        }),
        changeGenerationLanguage: build.mutation({
            queryFn: createQueryFn(({ database }, language: Language) => changeGenerationLanguage(database, language)),
        }),
    }),
});

export const { useUpdatePreferencesMutation, useChangeGenerationLanguageMutation } = settingsApi;
