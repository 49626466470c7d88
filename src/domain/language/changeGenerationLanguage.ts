import type { Language } from "@/models/language";
import type { Database } from "@/storage/database";
import { getSettings, updateSettings } from "@/storage/settings";

/** Sets the language of new output and resets the dismissal of the language banner. Existing output is unchanged. */
export async function changeGenerationLanguage(database: Database, generationLang: Language): Promise<void> {
    await database.runTransaction(async (transaction) => {
        const settings = await getSettings(transaction);
        if (settings.generationLang !== generationLang) {
            await updateSettings(transaction, { generationLang, dismissedLanguagePair: null });
        }
    });
}
