import { createContext, use } from "react";

import type { AppRuntime } from "@/domain/appRuntime";

export const RuntimeContext = createContext<AppRuntime | null>(null);

/** Returns the running app, for work that does not fit a query or a mutation, such as a task with progress. */
export function useRuntime(): AppRuntime {
    const runtime = use(RuntimeContext);
    if (!runtime) {
        throw new Error("useRuntime must be called below a RuntimeContext provider");
    }
    return runtime;
}
