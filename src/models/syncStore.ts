/** The reader's private cloud database. */
export interface SyncStore {
    isSignedIn(): Promise<boolean>;
}
