import { CodedError } from "@/models/errors";
import type { DeletedVersion, LiveVersion } from "@/models/recordVersion";
import type { Unsubscribe } from "@/utils/async/createObservableValue";

/** The reasons for which sync turns itself off. */
export const SYNC_DISABLED_REASONS = [
    "quotaExceeded",
    "permissionDenied",
    "accountChanged",
    "zoneDeleted",
    "formatTooNew",
] as const;

export type SyncDisabledReason = (typeof SYNC_DISABLED_REASONS)[number];

export type SyncErrorCode =
    | SyncDisabledReason
    | "signedOut"
    | "offline"
    /** `details.retryAfterMs` holds the time to wait before the next request. */
    | "throttled"
    | "tokenExpired"
    | "zoneNotFound"
    | "unexpected";

/** The failure of a `SyncStore` call or of a sync cycle. */
export class SyncError extends CodedError<SyncErrorCode> {}

export type PulledPage = {
    /** Record versions that have not been validated, in any order. A version can be delivered more than once. */
    records: unknown[];
    token: string;
    hasMore: boolean;
};

/**
 * The reader's private cloud database. It keeps the version of each record with the highest `getRevision`, and
 * ignores an older one without an error. Every asynchronous method rejects with a `SyncError`.
 */
export interface SyncStore {
    isSignedIn(): Promise<boolean>;
    getAccountId(): Promise<string>;
    subscribeToAccountChanges(listener: () => void): Unsubscribe;
    /** Creates the zone that holds the records. Succeeds when it exists. */
    createZone(): Promise<void>;
    pushRecords(versions: LiveVersion[]): Promise<void>;
    /** Replaces each record with its tombstone, which other devices pull like any other version. */
    deleteRecords(versions: DeletedVersion[]): Promise<void>;
    /** Returns the first page of the changes after `sinceToken`, or of all records when it is null. */
    pullRecords(sinceToken: string | null): Promise<PulledPage>;
}

export type SyncStatus =
    | { state: "unavailable" | "signedOut" | "syncing" | "waitingForConnection" | "delayed" }
    | { state: "off"; disabledReason: SyncDisabledReason | null }
    | { state: "synced"; syncedAt: number };
