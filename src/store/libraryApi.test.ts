import * as libraryModule from "@/domain/library/listLibraryItems";
import { importLinks } from "@/domain/linkImport/importLinks";
import { connectStore, createStore } from "@/store/createStore";
import { libraryApi } from "@/store/libraryApi";
import { createImportedLinks } from "@test/reliability/createImportedLinks";
import { startTestApp } from "@test/startTestApp";

const listLibraryItems = jest.spyOn(libraryModule, "listLibraryItems");

/** Starts the app with a suspended worker, and subscribes to the first `limit` Library rows. */
async function subscribeToLibrary(limit: number) {
    const runtime = await startTestApp();
    await runtime.worker.suspendWorker();
    const store = createStore(runtime);
    connectStore(store, runtime);
    const request = { query: "", tagId: null, limit };
    await store.dispatch(libraryApi.endpoints.listLibraryItems.initiate(request));
    listLibraryItems.mockClear();
    const selectResult = libraryApi.endpoints.listLibraryItems.select(request);
    return { database: runtime.database, listItems: () => selectResult(store.getState()).data.items };
}

beforeEach(() => jest.useFakeTimers());

test("an import of 5,000 links that lasts 2.5 seconds reloads the list 18 times", async () => {
    const { database, listItems } = await subscribeToLibrary(40);

    // Each of the 250 transactions advances the clock by 10 ms.
    const onProgress = () => jest.advanceTimersByTime(10);
    const result = importLinks({ database, links: createImportedLinks(5_000), onProgress });
    await jest.runAllTimersAsync();

    expect(await result).toMatchObject({ importedCount: 5_000 });
    expect(listLibraryItems).toHaveBeenCalledTimes(18);
    expect(listItems()).toContainEqual(expect.objectContaining({ title: "Link 4999" }));
});
