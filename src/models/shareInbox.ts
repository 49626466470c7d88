/** The directory through which shared items reach the app. */
export interface ShareInbox {
    /** Returns the ID of each entry, complete or not. */
    listEntryIds(): Promise<string[]>;
}
