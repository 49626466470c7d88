import type { Services } from "@/models/services";
import type { DevOptions } from "@dev/session/devOptions";

/** The place where the dev entry runs: a browser or a phone. */
export interface DevHost {
    /** The host's services before the developer options are applied. */
    services: Services;
    initialOptions: DevOptions;
    saveOptions(options: DevOptions): void;
    /** Deletes the development database and its files. The database must be closed. */
    eraseLibrary(): Promise<void>;
    restartApp(): Promise<void>;
}
