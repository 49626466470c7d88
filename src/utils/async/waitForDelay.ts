/** Resolves after `delayMs`. A delay of 0 lets the event loop render and handle input during long work. */
export function waitForDelay(delayMs: number): Promise<void> {
    return new Promise((resolve) => setTimeout(resolve, delayMs));
}
