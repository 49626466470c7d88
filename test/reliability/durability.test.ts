import { addCorrection } from "@/domain/articles/addCorrection";
import { deleteArticle } from "@/domain/articles/deleteArticle";
import { saveFileArticle } from "@/domain/articles/saveFileArticle";
import { saveTextArticle } from "@/domain/articles/saveTextArticle";
import { restoreBackup } from "@/domain/backup/restoreBackup";
import { writeBackup } from "@/domain/backup/writeBackup";
import { mergeConcepts } from "@/domain/concepts/mergeConcepts";
import { importLinks } from "@/domain/linkImport/importLinks";
import { setSyncEnabled } from "@/domain/sync/setSyncEnabled";
import { attachTag } from "@/domain/tags/attachTag";
import { mergeTags } from "@/domain/tags/mergeTags";
import type { RecordType } from "@/models/recordTypes";
import type { Database } from "@/storage/database";
import { selectRecords } from "@/storage/records";
import { createFakeCloud } from "@dev/fakeSyncStore";
import { createImportedLinks } from "@test/reliability/createImportedLinks";
import { GERMAN_PDF_URL, startDevice, type StoredData } from "@test/reliability/startDevice";
import {
    recordTerminations,
    resumeAfterTermination,
    runWithFailingWrite,
    type Operation,
} from "@test/reliability/writeFaults";
import { saveProcessedArticle } from "@test/support/saveProcessedArticle";

// With fake timers, a yield to the event loop would never end.
jest.mock("@/utils/async/waitForDelay", () => ({ waitForDelay: async () => {} }));

const PHOTO = { kind: "photo", sourceUri: "file:///picked.jpg", title: "Photo" } as const;

/** A photo about "Moon", a text about "Harbor", and two tags. The cloud and the backup hold another device's library. */
let initialData: StoredData;
let backupUri: string;

async function listIds(database: Database, type: RecordType): Promise<string[]> {
    return (await selectRecords(database, type, "ORDER BY rowid")).map(({ id }) => id);
}

const OPERATIONS: Record<string, Operation> = {
    "saving a photo": ({ database, services }) => saveFileArticle(database, services.files, PHOTO),
    "saving a link to a German PDF": ({ database }) => saveTextArticle(database, GERMAN_PDF_URL),
    async "correcting an article"({ database }) {
        const [articleId] = await listIds(database, "article");
        await addCorrection(database, articleId, "It is the Sun");
    },
    async "deleting an article"({ database }) {
        const [articleId] = await listIds(database, "article");
        await deleteArticle(database, articleId);
    },
    async "merging concepts"({ database }) {
        const [mergedId, targetId] = await listIds(database, "concept");
        await mergeConcepts(database, mergedId, targetId);
    },
    async "merging tags"({ database }) {
        const [mergedId, targetId] = await listIds(database, "tag");
        await mergeTags(database, mergedId, targetId);
    },
    "importing an unreachable link": ({ database }) =>
        importLinks({ database, links: createImportedLinks(1, ["Imported"]) }),
    "restoring a backup": ({ database, services }) =>
        restoreBackup({ database, files: services.files, uri: backupUri }),
    "syncing with another device": ({ database }) => setSyncEnabled(database, true),
};

beforeAll(async () => {
    jest.useFakeTimers();
    // The app logs each injected fault.
    jest.spyOn(console, "error").mockImplementation(() => {});

    const otherDevice = await startDevice({
        bytesByUri: new Map([[PHOTO.sourceUri, new Uint8Array(1)]]),
        cloud: createFakeCloud(),
    });
    await setSyncEnabled(otherDevice.database, true);
    await saveProcessedArticle(otherDevice, "The Moon is far away.");
    backupUri = (await writeBackup({ database: otherDevice.database, files: otherDevice.services.files })).uri;
    const { bytesByUri, cloud } = (await otherDevice.finishRun()).storedData;

    const { database, services, finishRun } = await startDevice({ bytesByUri, cloud });
    const { articleId } = await saveFileArticle(database, services.files, PHOTO);
    await attachTag(database, articleId, "Ocean");
    await saveTextArticle(database, "The harbor is deep.");
    initialData = (await finishRun()).storedData;
});

describe.each(Object.entries(OPERATIONS))("%s", (_name, operation) => {
    let expected: Awaited<ReturnType<typeof recordTerminations>>;

    beforeAll(async () => {
        expected = await recordTerminations(initialData, operation);
    });

    test("keeps the invariants", () => {
        expect(expected.state.violations).toEqual([]);
    });

    test("reaches the same final state after a termination at any write", async () => {
        expect.hasAssertions();
        for (const termination of expected.terminations) {
            const { writeIndex } = termination;
            const state = await resumeAfterTermination(termination, operation);

            expect({ writeIndex, state }).toEqual({ writeIndex, state: expected.state });
        }
    });

    test("reaches the same final state after a failure of any write", async () => {
        expect.hasAssertions();
        for (let writeIndex = 0; writeIndex < expected.writeCount; writeIndex++) {
            const state = await runWithFailingWrite(initialData, operation, writeIndex);

            expect({ writeIndex, state }).toEqual({ writeIndex, state: expected.state });
        }
    });
});
