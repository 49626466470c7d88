/** The model's context: instructions, schema, prompt and output together. */
export const CONTEXT_TOKEN_LIMIT = 4096;

/** Tokens that the number and the delimiters of one list item (sentence, excerpt, correction) add to a prompt. */
export const LIST_ITEM_TOKEN_COUNT = 4;

type TokenBudget = {
    /** Limit for all variable content of a request: title, text, list items and corrections. */
    inputTokenLimit: number;
    outputTokenLimit: number;
};

/** The rest of the context is reserved for each task's instructions and schema. */
export const TOKEN_BUDGETS = {
    translateText: { inputTokenLimit: 1500, outputTokenLimit: 2100 },
    summarizeText: { inputTokenLimit: 3100, outputTokenLimit: 600 },
    suggestTags: { inputTokenLimit: 2900, outputTokenLimit: 200 },
    extractConcepts: { inputTokenLimit: 2950, outputTokenLimit: 500 },
    summarizeConcept: { inputTokenLimit: 2700, outputTokenLimit: 800 },
    answerQuestion: { inputTokenLimit: 2800, outputTokenLimit: 700 },
} as const satisfies Record<string, TokenBudget>;
