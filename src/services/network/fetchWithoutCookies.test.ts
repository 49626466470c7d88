import { fetchWithoutCookies } from "@/services/network/fetchWithoutCookies";

// expo/fetch itself runs. Only the native request that it starts is replaced.
const startNativeRequest = jest.spyOn(globalThis.expo.modules.ExpoFetchModule.NativeRequest.prototype, "start");
const { signal } = new AbortController();

beforeEach(() => startNativeRequest.mockClear());

test("sends a GET request without cookies, headers or a body", async () => {
    await fetchWithoutCookies("https://example.com/a", signal);

    expect(startNativeRequest.mock.calls).toEqual([
        ["https://example.com/a", { method: "GET", credentials: "omit", headers: [], redirect: "follow" }, null],
    ]);
});

test("requests the https form of an http URL", async () => {
    await fetchWithoutCookies("http://example.com/a?next=http://example.org", signal);

    expect(startNativeRequest.mock.calls[0][0]).toBe("https://example.com/a?next=http://example.org");
});

test("refuses a file URL", async () => {
    await expect(fetchWithoutCookies("file:///mock/document/a.txt", signal)).rejects.toThrow("http or https");
});
