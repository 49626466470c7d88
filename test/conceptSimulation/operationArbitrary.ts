import fc from "fast-check";

import { MODEL_FAULTS, TOPICS } from "@test/conceptSimulation/createUnreliableSystemAI";

const WEIGHTS_BY_OPERATION = {
    save: 12,
    saveMany: 1,
    answerCalls: 16,
    finishQueue: 8,
    correct: 3,
    removeCorrection: 1,
    reprocess: 2,
    replaceText: 1,
    addTag: 1,
    editTitle: 2,
    editSummary: 2,
    merge: 3,
    hide: 2,
    restore: 2,
    delete: 6,
    toggleAI: 1,
    changeLanguage: 2,
    regenerateAll: 2,
};

export type OperationType = keyof typeof WEIGHTS_BY_OPERATION;

/** Every operation has every parameter. An index selects among the items that exist when the operation runs. */
export const operationArbitrary = fc.record({
    type: fc.oneof(
        ...Object.entries(WEIGHTS_BY_OPERATION).map(([type, weight]) => ({
            weight,
            arbitrary: fc.constant(type as OperationType),
        })),
    ),
    firstIndex: fc.nat(30),
    secondIndex: fc.nat(30),
    topics: fc.shuffledSubarray(TOPICS, { minLength: 1, maxLength: 4 }),
    faults: fc.array(fc.option(fc.constantFrom(...MODEL_FAULTS), { freq: 2 }), { minLength: 1, maxLength: 3 }),
});

export type Operation = typeof operationArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
