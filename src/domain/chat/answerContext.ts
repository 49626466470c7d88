import type { ModelCall } from "@/domain/ai/stepContext";
import type { Excerpt } from "@/models/chat";
import type { SystemAI } from "@/models/systemAI";
import type { Queryable } from "@/storage/database";

/** What the chat runner provides to the generation of one answer. */
export interface AnswerContext {
    database: Queryable;
    detectLanguage: SystemAI["detectLanguage"];
    /** Runs `modelCall` ahead of all background work. It rejects when the user stops the answer. */
    runModelCall<Result>(modelCall: ModelCall<Result>): Promise<Result>;
    /** Reports the excerpts that the model is about to read. */
    reportExcerpts(excerpts: Excerpt[]): void;
}
