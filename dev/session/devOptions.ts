import { z } from "zod";

import { AI_AVAILABILITIES } from "@/models/systemAI";

/** The option value that leaves the phone's own adapter or setting in effect. */
export const DEVICE_VALUE = "device";

export const SCENARIOS = ["sample", "empty", "large"] as const;
export const FAULT_STATES = ["normal", "stalled", "failing"] as const;
export const NETWORK_STATES = ["online", "offline"] as const;
export const SYNC_STATES = ["signedIn", "signedOut", "slow", "quotaExceeded"] as const;

const devOptionsSchema = z.object({
    scenario: z.enum(SCENARIOS),
    /** False until the scenario is completely written, so that an interrupted load starts again. */
    isScenarioLoaded: z.boolean(),
    aiAvailability: z.enum([...AI_AVAILABILITIES, DEVICE_VALUE]),
    deviceLanguage: z.union([z.literal(DEVICE_VALUE), z.string().regex(/^[a-z]{2,3}(-[a-z\d]{2,8})*$/i)]),
    modelState: z.enum(FAULT_STATES),
    databaseState: z.enum(FAULT_STATES),
    networkState: z.enum(NETWORK_STATES),
    syncState: z.enum([...SYNC_STATES, DEVICE_VALUE]),
});

export type DevOptions = z.infer<typeof devOptionsSchema>;

/** Returns `options` with each valid value of `values`. An invalid value is reported and ignored. */
export function mergeDevOptions(options: DevOptions, values: Record<string, unknown>): DevOptions {
    return Object.entries(values).reduce((mergedOptions, [name, value]) => {
        const result = devOptionsSchema.safeParse({ ...mergedOptions, [name]: value });
        if (!result.success) {
            console.warn(`Ignoring the invalid value ${JSON.stringify(value)} of the developer option ${name}`);
        }
        return result.data ?? mergedOptions;
    }, options);
}
