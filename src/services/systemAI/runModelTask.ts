import { ModelError } from "@/models/errors";
import { callNativeModule, type AdapterContext } from "@/services/systemAI/callNativeModule";
import { createGenerationRequest, type Attempt } from "@/services/systemAI/createGenerationRequest";
import { isExpectedLanguage } from "@/services/systemAI/isExpectedLanguage";
import type { ModelTask } from "@/services/systemAI/modelTask";

/**
 * Runs `task` as guided generation. The default guardrails refuse ordinary news, and the permissive ones apply only
 * to plain text, so a refused task is repeated as plain text that asks for the same JSON.
 */
export async function runModelTask<Result>(
    context: AdapterContext,
    task: ModelTask<Result>,
    signal: AbortSignal,
): Promise<Result> {
    const { nativeModule, isForeground } = context;

    async function runAttempt(attempt: Attempt): Promise<Result> {
        const request = createGenerationRequest(task, attempt);
        const response = await callNativeModule(
            nativeModule,
            (requestId) => nativeModule.generateResponse(requestId, request),
            signal,
        );
        if (attempt.mode === "plainText" && !response.includes("{")) {
            throw new ModelError("refused", `The plain-text response to ${task.name} contains no JSON`);
        }
        const result = parseResponse(task, response);
        const generatedText = task.selectGeneratedText(result, attempt.isRetry);
        if (!(await isExpectedLanguage(nativeModule, generatedText, task.outputLang))) {
            throw new ModelError("invalidOutput", `The response to ${task.name} is not in "${task.outputLang}"`);
        }
        return result;
    }

    async function runWithRecovery(attempt: Attempt): Promise<Result> {
        const startedInForeground = isForeground.getValue();
        try {
            return await runAttempt(attempt);
        } catch (error) {
            const code = error instanceof ModelError ? error.code : null;
            if (code === "invalidOutput" && !attempt.isRetry) {
                return runWithRecovery({ ...attempt, isRetry: true });
            }
            // In the background, iOS sometimes reports its rate limit as a guardrail violation.
            if (code === "refused" && !(startedInForeground && isForeground.getValue())) {
                throw new ModelError("deferred", `${task.name} was refused in the background`, { cause: error });
            }
            if (code === "refused" && attempt.mode === "guided") {
                return runWithRecovery({ ...attempt, mode: "plainText" });
            }
            throw error;
        }
    }

    return runWithRecovery({ mode: "guided", isRetry: false });
}

/** Parses the outermost JSON object. Plain-text output can surround it with a Markdown fence or a sentence. */
function parseResponse<Result>(task: ModelTask<Result>, response: string): Result {
    const json = response.slice(response.indexOf("{"), response.lastIndexOf("}") + 1);
    try {
        return task.outputSchema.parse(JSON.parse(json));
    } catch (cause) {
        throw new ModelError("invalidOutput", `The response to ${task.name} does not match its schema`, { cause });
    }
}
