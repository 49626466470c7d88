import { isModelError } from "@/domain/ai/isModelError";
import type { StepContext } from "@/domain/ai/stepContext";
import { ModelError } from "@/models/errors";
import type { SystemAI } from "@/models/systemAI";
import { groupByTokenLimit } from "@/utils/text/groupByTokenLimit";

type ChunkOptions<Item, Result> = {
    /** Unique within the job. A resumed step must pass the same `items` and `tokenLimit` with the same key. */
    checkpointKey: string;
    items: Item[];
    tokenLimit: number;
    getTokenCount(item: Item): number;
    /** Its result must be JSON-serializable. */
    callModel(items: Item[], systemAI: SystemAI, signal: AbortSignal): Promise<Result>;
};

type ChunkResult<Item, Result> = { items: Item[]; result: Result };

type ChunkOutcome<Result> = { type: "completed"; result: Result } | { type: "refused" } | { type: "tooLarge" };

/**
 * Calls the model once for each chunk of `items` that fits `tokenLimit`, and checkpoints each outcome.
 * A chunk that exceeds the context is halved, and a refused chunk is left out of the result.
 * Rejects with `ModelError("refused")` when every chunk is refused.
 */
export async function mapChunks<Item, Result>(
    context: StepContext,
    { checkpointKey, items, tokenLimit, getTokenCount, callModel }: ChunkOptions<Item, Result>,
): Promise<ChunkResult<Item, Result>[]> {
    const results: ChunkResult<Item, Result>[] = [];
    let processedItemCount = 0;

    async function requestChunk(chunk: Item[]): Promise<ChunkOutcome<Result>> {
        try {
            const result = await context.runModelCall((systemAI, signal) => callModel(chunk, systemAI, signal));
            return { type: "completed", result };
        } catch (error) {
            if (isModelError(error, "refused")) {
                return { type: "refused" };
            }
            if (isModelError(error, "contextExceeded") && chunk.length > 1) {
                return { type: "tooLarge" };
            }
            throw error;
        }
    }

    async function processChunk(chunk: Item[]): Promise<void> {
        const chunkKey = `${checkpointKey}:${processedItemCount}+${chunk.length}`;
        const outcome = await context.runWithCheckpoint(chunkKey, () => requestChunk(chunk));
        if (outcome.type === "tooLarge") {
            const middleIndex = Math.ceil(chunk.length / 2);
            await processChunk(chunk.slice(0, middleIndex));
            await processChunk(chunk.slice(middleIndex));
            return;
        }
        if (outcome.type === "completed") {
            results.push({ items: chunk, result: outcome.result });
        }
        processedItemCount += chunk.length;
        context.reportProgress(processedItemCount / items.length);
    }

    for (const chunk of groupByTokenLimit(items, tokenLimit, getTokenCount)) {
        await processChunk(chunk);
    }
    if (items.length > 0 && results.length === 0) {
        throw new ModelError("refused", `The model refused every chunk of checkpointKey "${checkpointKey}"`);
    }
    return results;
}
