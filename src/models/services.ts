import type { FileStore, PdfReader } from "@/models/fileStore";
import type { ShareInbox } from "@/models/shareInbox";
import type { SqliteDriver } from "@/models/sqliteDriver";
import type { SyncStore } from "@/models/syncStore";
import type { SystemAI } from "@/models/systemAI";
import type { ObservableValue } from "@/utils/async/createObservableValue";

/** Sends a GET request without cookies and follows redirects. `url` of the response is the final URL. */
export type PageFetch = (
    url: string,
    signal: AbortSignal,
) => Promise<Pick<Response, "status" | "url" | "headers" | "body">>;

/** Everything that the app needs from its platform. An entry point creates it and passes it to `AppRoot`. */
export interface Services {
    openSqliteDriver(): Promise<SqliteDriver>;
    systemAI: SystemAI;
    /** Null on a platform without iCloud. */
    syncStore: SyncStore | null;
    fetch: PageFetch;
    files: FileStore;
    pdfReader: PdfReader;
    shareInbox: ShareInbox;
    isOnline: ObservableValue<boolean>;
    isForeground: ObservableValue<boolean>;
    /** Delays the app's suspension until `work` has settled, for as long as the system allows. */
    requestBackgroundTime(work: Promise<void>): Promise<void>;
    /** Returns the BCP 47 tag of the device's first preferred language. */
    getDeviceLanguageTag(): string;
    createId(): string;
    /** Returns milliseconds since the Unix epoch. */
    getCurrentTime(): number;
}
