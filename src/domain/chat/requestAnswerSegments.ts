import { z } from "zod";

import { isModelError } from "@/domain/ai/isModelError";
import { removeCitationMarkers } from "@/domain/ai/removeCitationMarkers";
import { countRequestTokens, fitAnswerRequest } from "@/domain/chat/fitAnswerRequest";
import { ModelError } from "@/models/errors";
import type { AnswerRequest, AnswerSegment, SystemAI } from "@/models/systemAI";

/** Asks the model for an answer, and once more when it is invalid. Rejects with "invalidOutput" when both are. */
export async function requestAnswerSegments(
    systemAI: SystemAI,
    request: AnswerRequest,
    signal: AbortSignal,
): Promise<AnswerSegment[]> {
    const firstResult = await requestOnce(systemAI, request, signal);
    const result = firstResult.success ? firstResult : await requestOnce(systemAI, request, signal);
    if (!result.success) {
        throw new ModelError("invalidOutput", "answerQuestion returned invalid segments twice", {
            cause: result.error,
        });
    }
    return result.data;
}

async function requestOnce(
    systemAI: SystemAI,
    request: AnswerRequest,
    signal: AbortSignal,
): Promise<z.ZodSafeParseResult<AnswerSegment[]>> {
    try {
        return createSegmentsSchema(request.excerpts.length).safeParse(await systemAI.answerQuestion(request, signal));
    } catch (error) {
        const isReducible = request.recentTurns.length + request.excerpts.length > 0;
        if (isModelError(error, "contextExceeded") && isReducible) {
            return requestOnce(systemAI, fitAnswerRequest(request, countRequestTokens(request) / 2), signal);
        }
        throw error;
    }
}

/** A segment either cites supplied excerpts or is general knowledge, whose citations are discarded. */
function createSegmentsSchema(excerptCount: number): z.ZodType<AnswerSegment[]> {
    const text = z.string().overwrite(removeCitationMarkers).trim().min(1);
    const excerptIndex = z.int().gte(0).lt(excerptCount);
    const segment = z.discriminatedUnion("general", [
        z.object({ text, general: z.literal(false), excerptIndexes: z.array(excerptIndex).min(1) }),
        z.object({ text, general: z.literal(true), excerptIndexes: z.array(z.number()).overwrite(() => []) }),
    ]);
    return z.array(segment).min(1);
}
