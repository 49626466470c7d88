import { randomUUID } from "node:crypto";

import type { Services } from "@/models/services";
import { createObservableValue } from "@/utils/async/createObservableValue";
import { createMemoryFileStore } from "@dev/standIns/createMemoryFileStore";
import { createMemoryShareInbox } from "@dev/standIns/createMemoryShareInbox";
import { createNodeSqliteDriver, openNodeConnection } from "@test/createNodeSqliteDriver";
import { createFakeFetch } from "@test/fakes/createFakeFetch";
import { createFakeSystemAI } from "@test/fakes/fakeSystemAI";

/** Creates the services of one simulated device. Its database outlives `stopApp`, so the app can be restarted. */
export function createTestServices<Overrides extends Partial<Services>>(overrides: Overrides = {} as Overrides) {
    const connection = openNodeConnection();
    const files = createMemoryFileStore();
    const defaults = {
        openSqliteDriver: async () => createNodeSqliteDriver(connection),
        systemAI: createFakeSystemAI(),
        syncStore: null as Services["syncStore"],
        fetch: createFakeFetch(),
        files,
        pdfReader: { readPageTexts: async () => ["Text of the first page."] },
        shareInbox: createMemoryShareInbox(files),
        isOnline: createObservableValue(true),
        isForeground: createObservableValue(true),
        requestBackgroundTime: (work: Promise<void>) => work,
        getDeviceLanguageTag: () => "en-US",
        createId: (): string => randomUUID(),
        getCurrentTime: () => Date.now(),
    } satisfies Services;
    return { ...defaults, ...overrides };
}

/** Simulates leaving the app and returning to it. */
export function returnToForeground(
    services: Pick<ReturnType<typeof createTestServices<object>>, "isForeground">,
): void {
    services.isForeground.setValue(false);
    services.isForeground.setValue(true);
}
