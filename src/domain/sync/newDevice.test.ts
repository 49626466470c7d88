import { deleteArticle } from "@/domain/articles/deleteArticle";
import { restoreBackup } from "@/domain/backup/restoreBackup";
import { writeBackup } from "@/domain/backup/writeBackup";
import { editConcept } from "@/domain/concepts/editConcept";
import { requeueRemoteArticles } from "@/domain/sync/requeueRemoteArticles";
import { setSyncEnabled } from "@/domain/sync/setSyncEnabled";
import { SyncError } from "@/models/syncStore";
import { getArticle } from "@/storage/articles";
import { findJobByArticleId } from "@/storage/jobs";
import { selectRecords } from "@/storage/records";
import { getSettings, updateSettings } from "@/storage/settings";
import { countRemoteArticles } from "@/storage/syncedArticles";
import { createMemoryFileStore } from "@dev/standIns/createMemoryFileStore";
import { createTestDatabase } from "@test/createTestDatabase";
import { insertTestArticle } from "@test/factories/articleFactories";
import { insertTestConcept } from "@test/factories/conceptFactories";
import { readLibrarySnapshot } from "@test/sync/readLibrarySnapshot";
import { startDevicePair, startSyncDevice, syncDevices, type SyncDevice } from "@test/sync/startSyncDevice";

async function savePausedArticle(device: SyncDevice, text: string): Promise<string> {
    device.services.systemAI.setAvailability("notEnabled");
    await device.availabilityMonitor.refreshAvailability();
    return device.saveArticle(text);
}

describe("a first pull that delivers the live sources last", () => {
    /** The old phone has pushed an edited concept that lost one of its two sources. A page holds one record. */
    async function startPhones() {
        const oldPhone = await startSyncDevice();
        const deletedId = await oldPhone.saveArticle("The tide rises.");
        const keptId = await oldPhone.saveArticle("The tide falls.");
        const [concept] = await selectRecords(oldPhone.database, "concept", "");
        await editConcept(oldPhone.database, concept!.id, { summary: "My own words." });
        await deleteArticle(oldPhone.database, deletedId);
        await syncDevices(oldPhone);

        const { cloud } = oldPhone.syncStore;
        const sourceName = `conceptSource_${concept!.id}_${keptId}`;
        const source = cloud.recordsByName.get(sourceName)!;
        cloud.recordsByName.delete(sourceName);
        cloud.recordsByName.set(sourceName, { ...source, sequence: (cloud.lastSequence += 1) });
        const newPhone = await startSyncDevice({ cloud, syncEnabled: false });
        newPhone.syncStore.conditions.pageSize = 1;
        return { newPhone, expectedSnapshot: await readLibrarySnapshot(oldPhone.database) };
    }

    test("gives identical records", async () => {
        const { newPhone, expectedSnapshot } = await startPhones();

        await setSyncEnabled(newPhone.database, true);
        await syncDevices(newPhone);

        expect(await readLibrarySnapshot(newPhone.database)).toEqual(expectedSnapshot);
    });

    test("gives identical records when sync is turned off before the last page, and on again", async () => {
        const { newPhone, expectedSnapshot } = await startPhones();
        const { pullRecords } = newPhone.syncStore;
        newPhone.syncStore.pullRecords = async (token) => {
            const page = await pullRecords(token);
            return page.hasMore ? page : Promise.reject(new SyncError("offline", "Simulated failure of the last page"));
        };
        await setSyncEnabled(newPhone.database, true);
        await newPhone.syncEngine.syncNow();
        await setSyncEnabled(newPhone.database, false);
        await newPhone.syncEngine.syncNow();

        newPhone.syncStore.pullRecords = pullRecords;
        await setSyncEnabled(newPhone.database, true);
        await syncDevices(newPhone);

        expect(await readLibrarySnapshot(newPhone.database)).toEqual(expectedSnapshot);
    });
});

describe("a phone that was cloned from a device backup", () => {
    async function startClones() {
        const [original, clone] = await startDevicePair();
        const { deviceId } = await getSettings(original.database);
        await clone.database.runTransaction((transaction) => updateSettings(transaction, { deviceId }));
        return { original, clone };
    }

    test("does not process an article that the original saves", async () => {
        const { original, clone } = await startClones();
        const articleId = await savePausedArticle(original, "The tide rises.");

        await syncDevices(original, clone);

        expect(await getArticle(clone.database, articleId)).toMatchObject({ status: "paused" });
    });

    test("keeps the jobs of its own articles", async () => {
        const { original, clone } = await startClones();
        await savePausedArticle(original, "The tide rises.");
        const articleId = await savePausedArticle(clone, "The tide falls.");

        await syncDevices(original, clone);

        expect(await findJobByArticleId(clone.database, articleId)).not.toBeNull();
        expect(await findJobByArticleId(original.database, articleId)).toBeNull();
    });
});

describe("articles that a lost phone left unfinished", () => {
    test("are organized on the new phone when the user asks for it", async () => {
        const [oldPhone, newPhone] = await startDevicePair();
        const articleId = await savePausedArticle(oldPhone, "The tide rises.");
        await syncDevices(oldPhone, newPhone);

        await requeueRemoteArticles(newPhone.database);
        await newPhone.worker.waitUntilIdle();

        expect(await getArticle(newPhone.database, articleId)).toMatchObject({ status: "done" });
    });

    test("are not offered when only their file has the text", async () => {
        const database = await createTestDatabase();
        const fields = { status: "queued", processingDeviceId: "old-phone", fileRef: "scan.pdf" } as const;
        await insertTestArticle(database, { ...fields, originalText: "" });
        await insertTestArticle(database, { ...fields, originalText: "The tide rises." });

        expect(await countRemoteArticles(database)).toBe(1);
    });
});

test("a restore generates the concept pages that were still queued on the old phone", async () => {
    const [database, files] = [await createTestDatabase(), createMemoryFileStore()];
    const article = await insertTestArticle(database, { originalText: "The tide rises." });
    await insertTestConcept(database, { title: "Tide", sourceArticleIds: [article.id] });
    const { uri } = await writeBackup({ database, files });
    const newPhone = await startSyncDevice({ syncEnabled: false });

    await restoreBackup({ database: newPhone.database, files, uri });
    await newPhone.worker.waitUntilIdle();

    expect(await selectRecords(newPhone.database, "concept", "")).toMatchObject([
        { keyPoints: [{ text: "The tide rises." }] },
    ]);
});
