import type { AppRuntime } from "@/domain/appRuntime";
import { addCorrection } from "@/domain/articles/addCorrection";
import { insertQueuedArticle } from "@/domain/articles/insertQueuedArticle";
import { renameThread } from "@/domain/chat/threads";
import { changeGenerationLanguage } from "@/domain/language/changeGenerationLanguage";
import { getDefaultLanguage } from "@/domain/language/getDefaultLanguage";
import { initializeApp } from "@/initializeApp";
import type { Services } from "@/models/services";
import { SAMPLE_ARTICLES } from "@dev/scenarios/sample/sampleArticles";
import { SAMPLE_CHATS, type SampleChat } from "@dev/scenarios/sample/sampleChats";
import { findSampleText, joinBlocks } from "@dev/scenarios/sample/sampleContent";
import type { SampleArticle } from "@dev/scenarios/sample/sampleTypes";

const MS_PER_MINUTE = 60_000;
const MS_PER_DAY = 24 * 60 * MS_PER_MINUTE;

/**
 * Replays a reader's last three months through the real pipeline. The reader used English, and on a device with
 * another language switched to it before saving the articles that exist in that language.
 */
export async function loadSampleLibrary(services: Services): Promise<void> {
    const deviceLang = getDefaultLanguage(services.getDeviceLanguageTag());
    const saves = SAMPLE_ARTICLES.map((article, index) => {
        const isLocalized = deviceLang !== "en" && findSampleText(article.id, deviceLang)?.points !== undefined;
        return isLocalized
            ? { article, outputLang: deviceLang, ageMs: index * 1000 }
            : { article, outputLang: "en" as const, ageMs: article.ageDays * MS_PER_DAY + (index + 1) * MS_PER_MINUTE };
    }).sort((first, second) => second.ageMs - first.ageMs);

    let clockOffsetMs = saves[0]?.ageMs ?? 0;
    const runtime = await initializeApp({
        ...services,
        getCurrentTime: () => services.getCurrentTime() - clockOffsetMs,
    });
    for (const { article, outputLang, ageMs } of saves) {
        clockOffsetMs = ageMs;
        await changeGenerationLanguage(runtime.database, outputLang);
        await saveSampleArticle(runtime, article);
        await runtime.worker.waitUntilIdle();
    }
    await changeGenerationLanguage(runtime.database, "en");
    for (const chat of SAMPLE_CHATS) {
        clockOffsetMs = chat.ageDays * MS_PER_DAY;
        await askSampleQuestion(runtime, chat);
    }
    await changeGenerationLanguage(runtime.database, deviceLang);
    await runtime.stopApp();
}

async function askSampleQuestion({ database, chatRunner }: AppRuntime, chat: SampleChat): Promise<void> {
    const threadId = await chatRunner.askQuestion(null, chat.question);
    await chatRunner.waitUntilIdle();
    await renameThread(database, threadId, chat.title);
}

async function saveSampleArticle({ database }: AppRuntime, article: SampleArticle): Promise<void> {
    const original = findSampleText(article.id, article.originalLang);
    await database.runTransaction((transaction) =>
        insertQueuedArticle(transaction, {
            ...article,
            title: original?.title,
            titleOrigin: "source",
            text: original && joinBlocks(original),
        }),
    );
    if (article.correction) {
        await addCorrection(database, article.id, article.correction);
    }
}
