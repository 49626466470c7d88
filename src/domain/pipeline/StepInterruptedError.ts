/** Ends a step that has not failed: its job is stale, or continues later from its checkpoints. */
export class StepInterruptedError extends Error {}
