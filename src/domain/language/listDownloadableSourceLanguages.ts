import type { SystemAI } from "@/models/systemAI";
import { listRecentArticleLanguages } from "@/storage/articleLanguages";
import type { Queryable } from "@/storage/database";
import { getSettings } from "@/storage/settings";

const RECENT_ARTICLE_COUNT = 100;

/** Returns the languages of recent articles whose pair with the generation language can still be downloaded. */
export async function listDownloadableSourceLanguages(queryable: Queryable, systemAI: SystemAI): Promise<string[]> {
    const { generationLang } = await getSettings(queryable);
    const articleLanguages = await listRecentArticleLanguages(queryable, RECENT_ARTICLE_COUNT);
    const sourceLanguages = articleLanguages.filter((language) => language !== generationLang);
    const statuses = await Promise.all(
        sourceLanguages.map((language) => systemAI.getTranslationStatus(language, generationLang)),
    );
    return sourceLanguages.filter((_, index) => statuses[index] === "downloadable");
}
