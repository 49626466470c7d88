/** The tone and the icon of each reason that work has stopped, for both pills and notices. */
export const HALTED_APPEARANCES = {
    paused: { tone: "warning", icon: "pause-circle-outline" },
    offline: { tone: "warning", icon: "cloud-offline-outline" },
    retrying: { tone: "warning", icon: "time-outline" },
    failed: { tone: "danger", icon: "alert-circle-outline" },
} as const;

/** Tells whether `status` is a key of `HALTED_APPEARANCES`. */
export function isHaltedStatus(status: string): status is keyof typeof HALTED_APPEARANCES {
    return Object.hasOwn(HALTED_APPEARANCES, status);
}
