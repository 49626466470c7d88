import { deleteArticle } from "@/domain/articles/deleteArticle";
import { editConcept } from "@/domain/concepts/editConcept";
import { hideConcept } from "@/domain/concepts/hideConcept";
import { mergeConcepts } from "@/domain/concepts/mergeConcepts";
import { attachTag } from "@/domain/tags/attachTag";
import { mergeTags } from "@/domain/tags/mergeTags";
import { renameTag } from "@/domain/tags/renameTag";
import { listSourcesByConcept } from "@/storage/conceptSources";
import { selectRecords } from "@/storage/records";
import { searchTags } from "@/storage/tags";
import { getTagId } from "@test/factories/tagFactories";
import { findInvariantViolations } from "@test/findInvariantViolations";
import { readLibrarySnapshot } from "@test/sync/readLibrarySnapshot";
import { startDevicePair, syncDevices, type SyncDevice } from "@test/sync/startSyncDevice";

async function listConcepts({ database }: SyncDevice) {
    const concepts = await selectRecords(database, "concept", "WHERE mergedInto IS NULL ORDER BY title");
    return Promise.all(
        concepts.map(async (concept) => ({
            ...concept,
            pointTexts: concept.keyPoints.map((point) => point.text).sort(),
            sourceCount: (await listSourcesByConcept(database, concept.id)).length,
        })),
    );
}

async function getConceptId(device: SyncDevice, title: string): Promise<string> {
    return (await listConcepts(device)).find((concept) => concept.title === title)!.id;
}

async function expectConvergence(first: SyncDevice, second: SyncDevice): Promise<void> {
    await syncDevices(first, second);
    expect(await readLibrarySnapshot(first.database)).toEqual(await readLibrarySnapshot(second.database));
    expect(await findInvariantViolations(first.database)).toEqual([]);
}

/** Returns the devices so that an automatic merge of their records keeps the record of the first. */
async function sortByRecordId(devices: [SyncDevice, SyncDevice], getRecordId: (device: SyncDevice) => Promise<string>) {
    const [first, second] = devices;
    return (await getRecordId(first)) < (await getRecordId(second)) ? devices : ([second, first] as const);
}

async function startPairWithEqualConcepts() {
    const devices = await startDevicePair();
    await devices[0].saveArticle("The tide rises.");
    await devices[1].saveArticle("The tide falls.");
    return devices;
}

test("converges on one concept when two devices created it", async () => {
    const [phone, tablet] = await startPairWithEqualConcepts();

    await expectConvergence(phone, tablet);

    expect(await listConcepts(phone)).toMatchObject([{ title: "Tide", sourceCount: 2 }]);
});

test("converges on one tag when two devices created it", async () => {
    const [phone, tablet] = await startPairWithEqualConcepts();

    await expectConvergence(phone, tablet);

    expect(await searchTags(phone.database, "", 10)).toMatchObject([{ name: "Ocean", articleCount: 2 }]);
});

test("keeps a concept hidden when another device created it too", async () => {
    const [phone, tablet] = await startPairWithEqualConcepts();
    await hideConcept(phone.database, await getConceptId(phone, "Tide"));

    await expectConvergence(phone, tablet);

    expect(await listConcepts(tablet)).toMatchObject([{ hidden: true, sourceCount: 2 }]);
});

test("keeps the rename of a concept that another device has merged automatically", async () => {
    const [phone, tablet] = await sortByRecordId(await startPairWithEqualConcepts(), (device) =>
        getConceptId(device, "Tide"),
    );
    await tablet.syncEngine.syncNow();
    await phone.syncEngine.syncNow();
    await editConcept(tablet.database, await getConceptId(tablet, "Tide"), { title: "Ocean tide" });

    await expectConvergence(tablet, phone);

    expect(await listConcepts(phone)).toMatchObject([{ title: "Ocean tide", sourceCount: 2 }]);
});

test("keeps the rename of a tag that another device has merged automatically", async () => {
    const [phone, tablet] = await sortByRecordId(await startPairWithEqualConcepts(), (device) =>
        getTagId(device.database, "Ocean"),
    );
    await tablet.syncEngine.syncNow();
    await phone.syncEngine.syncNow();
    await renameTag(tablet.database, await getTagId(tablet.database, "Ocean"), "Sea");

    await expectConvergence(tablet, phone);

    expect(await searchTags(phone.database, "", 10)).toMatchObject([{ name: "Sea", articleCount: 2 }]);
});

test.each([
    { texts: ["The tide rises.", "The Moon sets."], sourceCount: 2 },
    { texts: ["The Moon causes the tide."], sourceCount: 1 },
])("leaves one concept with $sourceCount sources after opposite merges", async ({ texts, sourceCount }) => {
    const [phone, tablet] = await startDevicePair();
    await Promise.all(texts.map(phone.saveArticle));
    await syncDevices(phone, tablet);
    const [moonId, tideId] = [await getConceptId(phone, "Moon"), await getConceptId(phone, "Tide")];
    await mergeConcepts(phone.database, moonId, tideId);
    await mergeConcepts(tablet.database, tideId, moonId);

    await expectConvergence(phone, tablet);

    expect(await listConcepts(phone)).toMatchObject([{ sourceCount }]);
});

test("leaves one tag after opposite merges", async () => {
    const [phone, tablet] = await startDevicePair();
    await attachTag(phone.database, await phone.saveArticle("The tide rises."), "Sea");
    await syncDevices(phone, tablet);
    const [oceanId, seaId] = [await getTagId(phone.database, "Ocean"), await getTagId(phone.database, "Sea")];
    await mergeTags(phone.database, oceanId, seaId);
    await mergeTags(tablet.database, seaId, oceanId);

    await expectConvergence(phone, tablet);

    expect(await searchTags(phone.database, "", 10)).toMatchObject([{ articleCount: 1 }]);
});

test.each(["phone", "tablet"])(
    "keeps a concept that lost its last source on one device and gained one on the other when the %s syncs first",
    async (firstName) => {
        const [phone, tablet] = await startDevicePair();
        const articleId = await phone.saveArticle("The tide rises.");
        const conceptId = await getConceptId(phone, "Tide");
        await editConcept(phone.database, conceptId, { summary: "My own words." });
        await syncDevices(phone, tablet);
        await tablet.saveArticle("The tide falls.");
        await deleteArticle(phone.database, articleId);

        await (firstName === "phone" ? expectConvergence(phone, tablet) : expectConvergence(tablet, phone));

        expect(await listConcepts(phone)).toMatchObject([
            { id: conceptId, summary: "My own words.", pointTexts: ["The tide falls."] },
        ]);
    },
);

test("keeps an edited summary and the point of a source that another device added later", async () => {
    const [phone, tablet] = await startDevicePair();
    await phone.saveArticle("The tide rises.");
    await syncDevices(phone, tablet);
    await editConcept(phone.database, await getConceptId(phone, "Tide"), { summary: "My own words." });
    await tablet.saveArticle("The tide falls.");

    await expectConvergence(tablet, phone);

    expect(await listConcepts(tablet)).toMatchObject([
        { summary: "My own words.", pointTexts: ["The tide falls.", "The tide rises."] },
    ]);
});

describe.each(["before", "after"])("a summary that was written %s a change on another device", (order) => {
    /** Returns the concepts after one device has written the summary of "Tide" and another has run `changeConcept`. */
    async function syncConcurrentEdits(changeConcept: (device: SyncDevice, tideId: string) => Promise<unknown>) {
        const [phone, tablet] = await startDevicePair();
        await phone.saveArticle("The Moon causes the tide.");
        await syncDevices(phone, tablet);
        const tideId = await getConceptId(phone, "Tide");
        const edits = [
            () => editConcept(phone.database, tideId, { summary: "My own words." }),
            () => changeConcept(tablet, tideId),
        ];
        for (const applyEdit of order === "before" ? edits : edits.reverse()) {
            await applyEdit();
        }
        await expectConvergence(phone, tablet);
        return listConcepts(phone);
    }

    test("survives hiding", async () => {
        const concepts = await syncConcurrentEdits(({ database }, tideId) => hideConcept(database, tideId));

        expect(concepts[1]).toMatchObject({ summary: "My own words.", hidden: order === "before" });
    });

    test("is combined with a rename", async () => {
        const concepts = await syncConcurrentEdits(({ database }, tideId) =>
            editConcept(database, tideId, { title: "Ocean tide" }),
        );

        expect(concepts[1]).toMatchObject({ title: "Ocean tide", summary: "My own words." });
    });

    test("follows a merge", async () => {
        const concepts = await syncConcurrentEdits(async (device, tideId) =>
            mergeConcepts(device.database, tideId, await getConceptId(device, "Moon")),
        );

        expect(concepts).toMatchObject([{ title: "Moon", summary: "My own words." }]);
    });
});

test("covers the sources of both devices after concurrent refreshes", async () => {
    const [phone, tablet] = await startDevicePair();
    await phone.saveArticle("The tide rises.");
    await syncDevices(phone, tablet);
    await tablet.saveArticle("The tide falls.");
    await phone.saveArticle("The tide turns.");

    await expectConvergence(tablet, phone);

    expect(await listConcepts(tablet)).toMatchObject([
        { pointTexts: ["The tide falls.", "The tide rises.", "The tide turns."] },
    ]);
});
