import { insertQueuedArticle } from "@/domain/articles/insertQueuedArticle";
import type { Article } from "@/models/article";
import type { SystemAI } from "@/models/systemAI";
import { createSystemAI } from "@/services/systemAI/createSystemAI";
import { getArticle } from "@/storage/articles";
import { createObservableValue } from "@/utils/async/createObservableValue";
import { createTestServices } from "@test/createTestServices";
import { startTestWorker } from "@test/startTestWorker";
import { createFakeSystemAIModule } from "@test/systemAIModule/createFakeSystemAIModule";

/** Starts the worker with the real adapter over the fake native module, and a clock that can be moved forward. */
export async function startAdapterPipeline(responder: SystemAI, deviceLanguageTag = "en-US") {
    const nativeModule = createFakeSystemAIModule(responder);
    const isForeground = createObservableValue(true);
    let clockOffsetMs = 0;
    const runtime = await startTestWorker(
        createTestServices({
            systemAI: createSystemAI({ nativeModule, isForeground }),
            isForeground,
            getDeviceLanguageTag: () => deviceLanguageTag,
            getCurrentTime: () => Date.now() + clockOffsetMs,
        }),
    );

    /** Saves an article, waits until the worker has nothing left to run, and returns the article. */
    async function processArticle({ title, text }: { title: string; text: string }): Promise<Article> {
        const articleId = await runtime.database.runTransaction((transaction) =>
            insertQueuedArticle(transaction, { kind: "text", title, titleOrigin: "source", text }),
        );
        await runtime.worker.waitUntilIdle();
        return getArticle(runtime.database, articleId);
    }

    async function advanceClock(durationMs: number): Promise<void> {
        clockOffsetMs += durationMs;
        await runtime.worker.waitUntilIdle();
    }

    return { ...runtime, nativeModule, isForeground, processArticle, advanceClock };
}
