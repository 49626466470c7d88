import { getDisplayStatus } from "@/domain/library/getDisplayStatus";

const QUEUED_LINK = {
    status: "queued",
    sourceUrl: "https://example.com/tides",
    originalLang: null,
    outputLang: null,
    retryErrorCode: null,
};

test("reports an unfetched link as offline without a connection", () => {
    expect(getDisplayStatus(QUEUED_LINK, false)).toBe("offline");
});

test("reports a fetched link whose model call failed as retrying without a connection", () => {
    const item = { ...QUEUED_LINK, originalLang: "en", retryErrorCode: "modelTimeout" };

    expect(getDisplayStatus(item, false)).toBe("retrying");
});
