import type { AvailabilityMonitor } from "@/domain/ai/createAvailabilityMonitor";
import type { ModelScheduler } from "@/domain/ai/createModelScheduler";
import type { AnswerContext } from "@/domain/chat/answerContext";
import { reopenLastQuestion, saveAnswer, saveQuestion } from "@/domain/chat/saveMessages";
import {
    EMPTY_MESSAGE_CONTENT,
    type AnswerActivity,
    type AnswerErrorCode,
    type ChatActivity,
    type ChatMessage,
    type Excerpt,
    type MessageContent,
} from "@/models/chat";
import { ModelError, serializeError, type ModelErrorCode } from "@/models/errors";
import { PRIORITIES } from "@/models/job";
import type { Services } from "@/models/services";
import type { Database } from "@/storage/database";
import { createObservableValue, type ObservableValue } from "@/utils/async/createObservableValue";

const ANSWER_ERROR_CODES: Partial<Record<ModelErrorCode, AnswerErrorCode>> = {
    invalidOutput: "unreliable",
    contextExceeded: "unreliable",
    refused: "refused",
    deferred: "busy",
    unavailable: "unavailable",
    languageUnsupported: "languageUnsupported",
    timeout: "timeout",
};

export interface ChatRunner {
    activity: ObservableValue<ChatActivity>;
    /** Stores the question, starts answering it and returns its thread's ID. A null `threadId` starts a thread. */
    askQuestion(threadId: string | null, text: string): Promise<string>;
    /** Starts answering the thread's last question again, in place of any earlier answer. */
    retryAnswer(threadId: string): Promise<void>;
    /** Cancels the thread's running answer. The question stays. */
    stopAnswer(threadId: string): void;
    waitUntilIdle(): Promise<void>;
    /** Cancels every running answer, and resolves when none uses the database any more. */
    stopRunner(): Promise<void>;
}

type ChatRunnerOptions = {
    services: Pick<Services, "systemAI">;
    database: Database;
    modelScheduler: ModelScheduler;
    availabilityMonitor: Pick<AvailabilityMonitor, "refreshAvailability">;
};

/** Creates the runner that answers questions independently of any screen, at most one at a time per thread. */
export function createChatRunner({
    services,
    database,
    modelScheduler,
    availabilityMonitor,
}: ChatRunnerOptions): ChatRunner {
    const activity = createObservableValue<ChatActivity>({});
    const controllersByThreadId = new Map<string, AbortController>();
    const pendingRuns = new Set<Promise<void>>();

    // Another device can delete a saved answer, and a screen must not keep waiting for it.
    const unsubscribe = database.subscribeToChanges((changes) => {
        changes
            .filter(({ type, operation }) => type === "chatMessage" && operation === "delete")
            .flatMap(({ parentIds = [] }) => parentIds)
            .filter((threadId) => activity.getValue()[threadId]?.stage === "saved")
            .forEach((threadId) => setActivity(threadId, undefined));
    });

    function setActivity(threadId: string, answerActivity: AnswerActivity | undefined): void {
        activity.setValue({ ...activity.getValue(), [threadId]: answerActivity });
    }

    function stopAnswer(threadId: string): void {
        controllersByThreadId.get(threadId)?.abort();
        controllersByThreadId.delete(threadId);
        setActivity(threadId, undefined);
    }

    function startAnswer(question: ChatMessage): void {
        const controller = new AbortController();
        controllersByThreadId.get(question.threadId)?.abort();
        controllersByThreadId.set(question.threadId, controller);
        setActivity(question.threadId, { questionId: question.id, stage: "retrieving", articleTitles: [] });
        const run = runAnswer(question, controller.signal).finally(() => pendingRuns.delete(run));
        pendingRuns.add(run);
    }

    async function runAnswer(question: ChatMessage, signal: AbortSignal): Promise<void> {
        function updateActivity(changes: Partial<AnswerActivity>): void {
            const currentActivity = activity.getValue()[question.threadId];
            if (currentActivity && !signal.aborted) {
                setActivity(question.threadId, { ...currentActivity, ...changes });
            }
        }

        const context: AnswerContext = {
            database,
            detectLanguage: (text) => services.systemAI.detectLanguage(text),
            runModelCall: (modelCall) => modelScheduler.runModelCall(modelCall, { priority: PRIORITIES.chat, signal }),
            reportExcerpts: (excerpts) =>
                updateActivity({ stage: "generating", articleTitles: listArticleTitles(excerpts) }),
        };
        const content = await generateAnswerOrFailure(context, question);
        if (content.errorCode === "unavailable") {
            await availabilityMonitor.refreshAvailability();
        }
        if (signal.aborted) {
            return;
        }
        try {
            await saveAnswer(database, question, content);
            updateActivity({ stage: "saved" });
        } catch (error) {
            updateActivity({ stage: "saveFailed", saveError: serializeError(error) });
        }
    }

    async function waitUntilIdle(): Promise<void> {
        await Promise.all(pendingRuns);
    }

    return {
        activity,
        stopAnswer,
        waitUntilIdle,
        async askQuestion(threadId, text) {
            const question = await saveQuestion(database, threadId, text);
            startAnswer(question);
            return question.threadId;
        },
        async retryAnswer(threadId) {
            startAnswer(await reopenLastQuestion(database, threadId));
        },
        stopRunner() {
            unsubscribe();
            [...controllersByThreadId.keys()].forEach(stopAnswer);
            return waitUntilIdle();
        },
    };
}

async function generateAnswerOrFailure(context: AnswerContext, question: ChatMessage): Promise<MessageContent> {
    try {
        // Retrieval builds its word lists when it is evaluated, which launch should not wait for.
        const { generateAnswer } = await import("@/domain/chat/generateAnswer");
        return await generateAnswer(context, question);
    } catch (error) {
        if (error instanceof ModelError) {
            return { ...EMPTY_MESSAGE_CONTENT, errorCode: ANSWER_ERROR_CODES[error.code] ?? "unexpected" };
        }
        console.error(`Answering question "${question.id}" failed`, error);
        return { ...EMPTY_MESSAGE_CONTENT, errorCode: "unexpected" };
    }
}

function listArticleTitles(excerpts: Excerpt[]): string[] {
    return [...new Map(excerpts.map((excerpt) => [excerpt.articleId, excerpt.articleTitle])).values()];
}
