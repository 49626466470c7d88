import type { ObservableValue } from "@/utils/async/createObservableValue";
import type { DevOptions } from "@dev/session/devOptions";

/** Stays pending while the option `name` is "stalled", and rejects with `createError(message)` when it is "failing". */
export async function simulateFault(
    options: ObservableValue<DevOptions>,
    name: "databaseState" | "modelState",
    createError: (message: string) => Error,
): Promise<void> {
    while (options.getValue()[name] === "stalled") {
        await waitForChange(options);
    }
    if (options.getValue()[name] === "failing") {
        throw createError(`The developer option ${name} is "failing"`);
    }
}

function waitForChange(options: ObservableValue<DevOptions>): Promise<void> {
    return new Promise((resolve) => {
        const unsubscribe = options.subscribe(() => {
            unsubscribe();
            resolve();
        });
    });
}
