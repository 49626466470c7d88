import type { SyncDevice } from "@test/sync/startSyncDevice";

export const TEXT = "The Moon causes the tide. Most coasts see two a day. Spring ones are the highest.";

export function isOnServer({ syncStore }: SyncDevice, articleId: string): boolean {
    return syncStore.cloud.recordsByName.has(`article_${articleId}`);
}
