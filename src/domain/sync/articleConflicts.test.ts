import { addCorrection } from "@/domain/articles/addCorrection";
import { deleteArticle } from "@/domain/articles/deleteArticle";
import { renameArticle } from "@/domain/articles/renameArticle";
import { replaceArticleText } from "@/domain/articles/replaceArticleText";
import { reprocessArticle } from "@/domain/articles/reprocessArticle";
import { saveFileArticle } from "@/domain/articles/saveFileArticle";
import { attachTag } from "@/domain/tags/attachTag";
import { getArticle } from "@/storage/articles";
import { listArticleTags } from "@/storage/articleTags";
import { selectRecords } from "@/storage/records";
import { findInvariantViolations } from "@test/findInvariantViolations";
import { startDevicePair, syncDevices, type SyncDevice } from "@test/sync/startSyncDevice";

const TEXT = "The tide rises twice a day. Most coasts see it. Harbors depend on it.";
const PAGE_URL = "https://example.com/tides";

async function startPairWithArticle(options?: Parameters<typeof startDevicePair>[0]) {
    const [phone, tablet] = await startDevicePair(options);
    const articleId = await phone.saveArticle(TEXT);
    await syncDevices(phone, tablet);
    return { phone, tablet, articleId };
}

function savePage(device: SyncDevice, body: string): Promise<string> {
    device.services.fetch.pagesByUrl[PAGE_URL] = { body, contentType: "text/plain" };
    return device.saveArticle(PAGE_URL);
}

async function savePhoto({ database, services: { files } }: SyncDevice): Promise<string> {
    files.bytesByUri.set("file:///photo.jpg", new Uint8Array([1]));
    return (await saveFileArticle(database, files, { kind: "photo", sourceUri: "file:///photo.jpg", title: "Photo" }))
        .articleId;
}

describe("deletion", () => {
    test("removes an article from both devices when one deletes it and the offline other reprocesses it", async () => {
        const { phone, tablet, articleId } = await startPairWithArticle();
        tablet.services.isOnline.setValue(false);
        await deleteArticle(phone.database, articleId);
        await phone.syncEngine.syncNow();
        await reprocessArticle(tablet.database, articleId);
        await tablet.worker.waitUntilIdle();

        tablet.services.isOnline.setValue(true);
        await syncDevices(tablet, phone);

        for (const { database } of [phone, tablet]) {
            expect(await selectRecords(database, "article", "")).toEqual([]);
            expect(await findInvariantViolations(database)).toEqual([]);
        }
    });

    test("keeps an article deleted when later processing reaches the server first", async () => {
        const { phone, tablet, articleId } = await startPairWithArticle();
        await deleteArticle(phone.database, articleId);
        await reprocessArticle(tablet.database, articleId);

        await syncDevices(tablet, phone);

        expect(await selectRecords(tablet.database, "article", "")).toEqual([]);
    });

    test("organizes an article again when a later rename wins against its deletion", async () => {
        const { phone, tablet, articleId } = await startPairWithArticle();
        await deleteArticle(phone.database, articleId);
        await renameArticle(tablet.database, articleId, "Keep this");

        await syncDevices(phone, tablet);

        expect(await getArticle(phone.database, articleId)).toMatchObject({ title: "Keep this", status: "done" });
        expect(await selectRecords(tablet.database, "conceptSource", "")).toMatchObject([{ articleId }]);
    });

    test("deletes the file of an article that another device deleted", async () => {
        const [phone, tablet] = await startDevicePair();
        const articleId = await savePhoto(phone);
        await syncDevices(phone, tablet);

        await deleteArticle(tablet.database, articleId);
        await syncDevices(tablet, phone);

        expect(await phone.services.files.listFileRefs()).toEqual([]);
    });
});

describe("edits", () => {
    test("keeps the later of two renames", async () => {
        const { phone, tablet, articleId } = await startPairWithArticle();
        await renameArticle(tablet.database, articleId, "Earlier");
        await renameArticle(phone.database, articleId, "Later");

        await syncDevices(phone, tablet);

        expect(await getArticle(tablet.database, articleId)).toMatchObject({ title: "Later" });
    });

    test("keeps an edit from a device whose clock is a day behind", async () => {
        const { phone, tablet, articleId } = await startPairWithArticle({ secondClockSkewMs: -86_400_000 });
        await renameArticle(tablet.database, articleId, "Renamed");

        await syncDevices(tablet, phone);

        expect(await getArticle(phone.database, articleId)).toMatchObject({ title: "Renamed" });
    });

    test("pushes an edit again when the server ignored it for later background work", async () => {
        const { phone, tablet, articleId } = await startPairWithArticle();
        await renameArticle(phone.database, articleId, "Renamed");
        await reprocessArticle(tablet.database, articleId);
        await tablet.worker.waitUntilIdle();
        const { pushRecords } = phone.syncStore;
        jest.spyOn(phone.syncStore, "pushRecords").mockImplementationOnce(async (versions) => {
            await tablet.syncEngine.syncNow();
            await pushRecords(versions);
        });

        await phone.syncEngine.syncNow();
        await tablet.syncEngine.syncNow();

        expect(await getArticle(tablet.database, articleId)).toMatchObject({ title: "Renamed" });
    });

    test.each(["phone", "tablet"])(
        "keeps processing results and a concurrent rename when the %s syncs first",
        async (firstName) => {
            const [phone, tablet] = await startDevicePair();
            await phone.worker.suspendWorker();
            const articleId = await phone.saveArticle(TEXT);
            await syncDevices(phone, tablet);
            phone.worker.resumeWorker();
            await phone.worker.waitUntilIdle();
            await phone.worker.suspendWorker();
            await renameArticle(tablet.database, articleId, "Renamed");

            await (firstName === "phone" ? syncDevices(phone, tablet) : syncDevices(tablet, phone));

            expect(await getArticle(tablet.database, articleId)).toMatchObject({
                title: "Renamed",
                status: "done",
                summaryPoints: ["The tide rises twice a day.", "Most coasts see it.", "Harbors depend on it."],
            });
        },
    );

    test("keeps replaced text when another device later renames and reprocesses the old text", async () => {
        const { phone, tablet, articleId } = await startPairWithArticle();
        await replaceArticleText(phone.database, articleId, "The Moon is far away.");
        await renameArticle(tablet.database, articleId, "Renamed");
        await reprocessArticle(tablet.database, articleId);

        await syncDevices(tablet, phone);

        expect(await getArticle(tablet.database, articleId)).toMatchObject({
            title: "Renamed",
            originalText: "The Moon is far away.",
        });
        expect(await findInvariantViolations(tablet.database)).toEqual([]);
    });
});

describe("processing", () => {
    test("leaves an unfinished article to the device that saved it", async () => {
        const [phone, tablet] = await startDevicePair();
        await phone.worker.suspendWorker();
        const articleId = await phone.saveArticle(TEXT);

        await syncDevices(phone, tablet);

        expect(await getArticle(tablet.database, articleId)).toMatchObject({ status: "queued" });
        expect(tablet.services.systemAI.calls).toEqual([]);
    });

    test("moves the processing to the device on which the user taps Reprocess", async () => {
        const [phone, tablet] = await startDevicePair();
        await phone.worker.suspendWorker();
        const articleId = await phone.saveArticle(TEXT);
        await syncDevices(phone, tablet);

        await reprocessArticle(tablet.database, articleId);
        await syncDevices(tablet, phone);
        phone.worker.resumeWorker();
        await phone.worker.waitUntilIdle();

        expect(await getArticle(phone.database, articleId)).toMatchObject({ status: "done" });
        expect(phone.services.systemAI.calls).toEqual([]);
    });

    test("keeps recognized text when a device without the file reprocesses later", async () => {
        const [phone, tablet] = await startDevicePair();
        await phone.worker.suspendWorker();
        const articleId = await savePhoto(phone);
        await syncDevices(phone, tablet);
        phone.worker.resumeWorker();
        await phone.worker.waitUntilIdle();
        await reprocessArticle(tablet.database, articleId);

        await syncDevices(tablet, phone);

        expect(await getArticle(tablet.database, articleId)).toMatchObject({ originalText: "Recognized text." });
    });
});

describe("duplicates", () => {
    test("merges articles with the same URL and text into the first, with the tags and corrections of both", async () => {
        const [phone, tablet] = await startDevicePair();
        const firstId = await savePage(phone, TEXT);
        const secondId = await savePage(tablet, TEXT);
        await attachTag(tablet.database, secondId, "Sailing");
        await addCorrection(tablet.database, secondId, "It is three times a day.");

        await syncDevices(tablet, phone);

        expect(await selectRecords(tablet.database, "article", "")).toMatchObject([{ id: firstId }]);
        expect((await listArticleTags(tablet.database, firstId)).map((tag) => tag.name).sort()).toEqual([
            "Ocean",
            "Sailing",
        ]);
        expect(await selectRecords(tablet.database, "correction", "")).toMatchObject([
            { articleId: firstId, applied: true },
        ]);
    });

    test("moves a tag that was added to a duplicate after another device merged it", async () => {
        const [phone, tablet] = await startDevicePair();
        const firstId = await savePage(phone, TEXT);
        const secondId = await savePage(tablet, TEXT);
        await tablet.syncEngine.syncNow();
        await phone.syncEngine.syncNow();
        await attachTag(tablet.database, secondId, "Sailing");

        await syncDevices(tablet, phone);

        expect(await listArticleTags(phone.database, firstId)).toContainEqual(
            expect.objectContaining({ name: "Sailing" }),
        );
    });

    test("organizes the merged article when the device that saved it first has no AI", async () => {
        const [phone, tablet] = await startDevicePair();
        tablet.services.systemAI.setAvailability("deviceUnsupported");
        await tablet.availabilityMonitor.refreshAvailability();
        const firstId = await savePage(tablet, TEXT);
        await savePage(phone, TEXT);

        await syncDevices(phone, tablet);

        expect(await selectRecords(tablet.database, "article", "")).toMatchObject([{ id: firstId, status: "done" }]);
    });

    test("keeps articles with the same URL and different text", async () => {
        const [phone, tablet] = await startDevicePair();
        await savePage(phone, TEXT);
        await savePage(tablet, `${TEXT} The page was updated.`);

        await syncDevices(phone, tablet);

        expect(await selectRecords(phone.database, "article", "")).toHaveLength(2);
    });
});
