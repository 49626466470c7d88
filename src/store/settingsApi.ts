import { changeGenerationLanguage } from "@/domain/language/changeGenerationLanguage";
import { listDownloadableSourceLanguages } from "@/domain/language/listDownloadableSourceLanguages";
import { countRegenerableArticles } from "@/domain/pipeline/regeneration";
import type { Language } from "@/models/language";
import type { LicenseNotice } from "@/models/licenseNotice";
import type { Settings } from "@/models/settings";
import { updateSettings } from "@/storage/settings";
import { baseApi, createQueryFn } from "@/store/baseApi";
import { getEntityTag } from "@/store/cacheTags";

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
            queryFn: createQueryFn(async ({ database }, language: Language) => {
                await changeGenerationLanguage(database, language);
                return { regenerableArticleCount: await countRegenerableArticles(database) };
            }),
        }),
        listDownloadableSourceLanguages: build.query<string[], void>({
            queryFn: createQueryFn(({ database, services }) =>
                listDownloadableSourceLanguages(database, services.systemAI),
            ),
            providesTags: [getEntityTag("settings", "generationLang")],
        }),
        listLicenseNotices: build.query<LicenseNotice[], void>({
            // `npm run licenses` generates the file. The dynamic import keeps it from being evaluated at launch.
            queryFn: createQueryFn(async () => (await import("@assets/licenseNotices.json")).default),
        }),
    }),
});

export const {
    useUpdatePreferencesMutation,
    useChangeGenerationLanguageMutation,
    useListDownloadableSourceLanguagesQuery,
    useListLicenseNoticesQuery,
} = settingsApi;
