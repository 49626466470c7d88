import fc from "fast-check";

import { operationArbitrary, type Operation, type OperationType } from "@test/conceptSimulation/operationArbitrary";
import { findProvenanceViolations, listUserDecisions } from "@test/conceptSimulation/simulationChecks";
import { startSimulation } from "@test/conceptSimulation/startSimulation";
import { findInvariantViolations } from "@test/findInvariantViolations";

const SEED_COUNT = Number(process.env.INVARIANT_SEED_COUNT ?? 2);
const SEQUENCE_COUNT_PER_SEED = 3;
const OPERATIONS_THAT_REVISE_DECISIONS: OperationType[] = [
    "editTitle",
    "editSummary",
    "merge",
    "restore",
    "delete",
    "replaceText",
];

async function checkSequence(operations: Operation[]): Promise<void> {
    const { database, markersByArticleId, runOperation, stopSimulation } = await startSimulation();
    try {
        for (const operation of operations) {
            const mayReviseDecisions = OPERATIONS_THAT_REVISE_DECISIONS.includes(operation.type);
            const expectedDecisions = mayReviseDecisions ? [] : await listUserDecisions(database);

            await runOperation(operation);

            expect(await findInvariantViolations(database)).toEqual([]);
            expect(await findProvenanceViolations(database, markersByArticleId)).toEqual([]);
            expect(await listUserDecisions(database)).toEqual(expect.arrayContaining(expectedDecisions));
        }
    } finally {
        await stopSimulation();
    }
}

test.each(Array.from({ length: SEED_COUNT }, (_, index) => index + 1))(
    "the invariants hold after every step of random operation sequences (seed %i)",
    (seed) => {
        const sequences = fc.array(operationArbitrary, { maxLength: 100, size: "max" });
        return fc.assert(fc.asyncProperty(sequences, checkSequence), {
            seed,
            numRuns: SEQUENCE_COUNT_PER_SEED,
            unbiased: true,
        });
    },
);
