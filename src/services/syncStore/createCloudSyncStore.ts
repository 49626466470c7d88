import { BATCH_RECORD_LIMIT } from "@/models/recordVersion";
import { SyncError, type SyncStore } from "@/models/syncStore";
import { unwrapResult } from "@/services/syncStore/cloudErrors";
import { decodePayload } from "@/services/syncStore/payloads";
import { saveNewerVersions } from "@/services/syncStore/saveNewerVersions";
import type { CloudSyncModule } from "@modules/cloud-sync/cloudSyncModule.types";

/** Creates the `SyncStore` over the reader's private CloudKit database. */
export function createCloudSyncStore(nativeModule: CloudSyncModule): SyncStore {
    return {
        async isSignedIn() {
            const accountStatus = unwrapResult(await nativeModule.getAccountStatus());
            if (accountStatus === "couldNotDetermine") {
                throw new SyncError("offline", `accountStatus is "${accountStatus}"`);
            }
            return accountStatus === "available";
        },
        getAccountId: async () => unwrapResult(await nativeModule.getUserRecordName()),
        subscribeToAccountChanges(listener) {
            const subscription = nativeModule.addListener("onAccountChange", listener);
            return () => subscription.remove();
        },
        async createZone() {
            unwrapResult(await nativeModule.createZone());
        },
        pushRecords: (versions) => saveNewerVersions(nativeModule, versions),
        deleteRecords: (versions) => saveNewerVersions(nativeModule, versions),
        async pullRecords(sinceToken) {
            const changes = unwrapResult(await nativeModule.fetchChanges(sinceToken, BATCH_RECORD_LIMIT));
            return {
                records: changes.payloads.map(decodePayload),
                token: changes.changeToken,
                hasMore: changes.moreComing,
            };
        },
    };
}
