import { isPasswordProtected } from "expo-pdf-text-extract";

import { readPdfPageTexts } from "@/services/files/readPdfPageTexts";

jest.mock("expo-pdf-text-extract", () => ({
    isPasswordProtected: jest.fn(),
    getPageCount: () => Promise.resolve(2),
    extractTextFromPage: (_uri: string, pageNumber: number) => Promise.resolve(`Page ${pageNumber}`),
}));

test("reads every page in order", async () => {
    jest.mocked(isPasswordProtected).mockResolvedValue(false);

    expect(await readPdfPageTexts("file:///a.pdf")).toEqual(["Page 1", "Page 2"]);
});

test("reports a PDF that needs a password", async () => {
    jest.mocked(isPasswordProtected).mockResolvedValue(true);

    await expect(readPdfPageTexts("file:///a.pdf")).rejects.toMatchObject({ code: "pdfPasswordProtected" });
});

test("reports a PDF that cannot be loaded", async () => {
    jest.mocked(isPasswordProtected).mockRejectedValue(new Error("Failed to load PDF document"));

    await expect(readPdfPageTexts("file:///a.pdf")).rejects.toMatchObject({ code: "pdfCorrupt" });
});
