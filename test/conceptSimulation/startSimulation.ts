import { addCorrection } from "@/domain/articles/addCorrection";
import { deleteArticle } from "@/domain/articles/deleteArticle";
import { removeCorrection } from "@/domain/articles/removeCorrection";
import { replaceArticleText } from "@/domain/articles/replaceArticleText";
import { reprocessArticle } from "@/domain/articles/reprocessArticle";
import { saveTextArticle } from "@/domain/articles/saveTextArticle";
import { editConcept } from "@/domain/concepts/editConcept";
import { hideConcept } from "@/domain/concepts/hideConcept";
import { mergeConcepts } from "@/domain/concepts/mergeConcepts";
import { restoreConcept } from "@/domain/concepts/restoreConcept";
import { changeGenerationLanguage } from "@/domain/language/changeGenerationLanguage";
import { startRegeneration } from "@/domain/pipeline/regeneration";
import { addTagsByName } from "@/domain/tags/addTagsByName";
import { ConceptError } from "@/models/concept";
import { listHiddenConcepts, listTopConcepts } from "@/storage/concepts";
import { listCorrections } from "@/storage/corrections";
import { getSettings } from "@/storage/settings";
import { createUnreliableSystemAI, type ModelFault } from "@test/conceptSimulation/createUnreliableSystemAI";
import type { Operation, OperationType } from "@test/conceptSimulation/operationArbitrary";
import { createTestServices } from "@test/createTestServices";
import { startTestWorker } from "@test/startTestWorker";

const HOUR_MS = 3_600_000;
/** This many sources with sentences of this length exceed one request, so their refresh runs in batches. */
const MANY_ARTICLES = { articleCount: 16, wordCount: 58 };

/**
 * Starts the real worker over an unreliable model. Every sentence of an article consists of a topic and the article's
 * own marker word, so any stored text shows which article it came from.
 */
export async function startSimulation() {
    const model = createUnreliableSystemAI();
    const markersByArticleId = new Map<string, string>();
    let markerCount = 0;
    let idCount = 0;
    let currentTime = HOUR_MS;
    const { database, worker, availabilityMonitor, stopTestWorker } = await startTestWorker(
        createTestServices({
            systemAI: model.systemAI,
            createId: () => `id${idCount++}`,
            getCurrentTime: () => currentTime++,
        }),
    );

    function waitUntilBlocked(): Promise<void> {
        return Promise.race([worker.waitUntilIdle(), model.waitForCall()]);
    }

    async function answerCall(fault: ModelFault): Promise<boolean> {
        await waitUntilBlocked();
        return model.releaseCall(fault);
    }

    async function saveArticle(topics: string[], wordCount?: number): Promise<void> {
        const marker = `marker${markerCount++}x`;
        const { articleId } = await saveTextArticle(database, createText(topics, marker, wordCount));
        markersByArticleId.set(articleId, marker);
    }

    async function setAIAvailable(isAvailable: boolean): Promise<void> {
        model.systemAI.setAvailability(isAvailable ? "available" : "notEnabled");
        await availabilityMonitor.refreshAvailability();
    }

    async function finishQueue(faults: ModelFault[] = []): Promise<void> {
        currentTime += HOUR_MS;
        await setAIAvailable(true);
        let callIndex = 0;
        while (await answerCall(selectItem(faults, callIndex) ?? null)) {
            callIndex++;
        }
    }

    async function runOperation({ type, firstIndex, secondIndex, topics, faults }: Operation): Promise<void> {
        const [articleId, marker = ""] = selectItem([...markersByArticleId], firstIndex) ?? [];
        const concepts = await listTopConcepts(database, 100);
        const concept = selectItem(concepts, firstIndex);
        const otherConcept = selectItem(
            concepts.filter((candidate) => candidate !== concept),
            secondIndex,
        );
        const hiddenConcept = selectItem(await listHiddenConcepts(database), firstIndex);
        const correction = selectItem(await listCorrections(database, [...markersByArticleId.keys()]), firstIndex);
        const { generationLang } = await getSettings(database);
        const operations: Record<OperationType, () => unknown> = {
            save: () => saveArticle(topics),
            async saveMany() {
                for (let index = 0; index < MANY_ARTICLES.articleCount; index++) {
                    await saveArticle(topics.slice(0, 1), MANY_ARTICLES.wordCount);
                }
                await finishQueue();
            },
            async answerCalls() {
                for (const fault of faults) {
                    await answerCall(fault);
                }
            },
            finishQueue: () => finishQueue(faults),
            correct: () => articleId && addCorrection(database, articleId, `A correction of ${marker}`),
            removeCorrection: () => correction && removeCorrection(database, correction.id),
            reprocess: () => articleId && reprocessArticle(database, articleId),
            replaceText: () => articleId && replaceArticleText(database, articleId, createText(topics, marker, 5)),
            addTag: () =>
                articleId && database.runTransaction((transaction) => addTagsByName(transaction, articleId, ["Mine"])),
            editTitle: () =>
                concept && editConcept(database, concept.id, { title: topics.join(" ") }).catch(acceptTitleConflict),
            editSummary: () => concept && editConcept(database, concept.id, { summary: `My summary ${secondIndex}.` }),
            merge: () => concept && otherConcept && mergeConcepts(database, concept.id, otherConcept.id),
            hide: () => concept && hideConcept(database, concept.id),
            restore: () => hiddenConcept && restoreConcept(database, hiddenConcept.id),
            delete: () =>
                articleId && deleteArticle(database, articleId).then(() => markersByArticleId.delete(articleId)),
            toggleAI: () => setAIAvailable(availabilityMonitor.availability.getValue() !== "available"),
            changeLanguage: () => changeGenerationLanguage(database, generationLang === "en" ? "de" : "en"),
            regenerateAll: () => startRegeneration(database),
        };
        await operations[type]();
        await waitUntilBlocked();
    }

    return { database, markersByArticleId, runOperation, stopSimulation: stopTestWorker };
}

function createText(topics: string[], marker: string, wordCount = 4): string {
    return topics.map((topic) => `${topic}${` ${marker}`.repeat(wordCount)}.`).join("\n");
}

function selectItem<Item>(items: Item[], index: number): Item | undefined {
    return items[index % items.length];
}

function acceptTitleConflict(error: unknown): void {
    if (!(error instanceof ConceptError)) {
        throw error;
    }
}
