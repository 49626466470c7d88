import { execFileSync } from "node:child_process";

const HEAP_LIMIT_MEGABYTES = 256;

/** Submits every input of limitInputs.ts in a child process. Throws when the process exceeds its heap limit. */
function submitLimitInputs(scale: number): { outcomes: Record<string, string>; peakMemoryMegabytes: number } {
    const options = [`--max-old-space-size=${HEAP_LIMIT_MEGABYTES}`, "--import=tsx"];
    const scriptPath = require.resolve("./submitLimitInputs.ts");
    return JSON.parse(execFileSync(process.execPath, [...options, scriptPath, String(scale)], { encoding: "utf8" }));
}

test("organizes input at each limit", () => {
    expect(submitLimitInputs(1).outcomes).toEqual({
        text: "done",
        pdf: "done",
        photo: "done",
        audio: "done",
        downloadedPdf: "done",
        pageBytes: "done",
        pageElements: "done",
        pageDepth: "done",
        extractedText: "done",
        correction: "done",
        correctionTotal: "done",
        chatQuestion: "done",
    });
});

test("refuses input at ten times each limit, in less memory than the largest input has", () => {
    const { outcomes, peakMemoryMegabytes } = submitLimitInputs(10);

    expect(outcomes).toEqual({
        text: "textTooLong",
        pdf: "fileTooLarge",
        photo: "fileTooLarge",
        audio: "audioTooLong",
        downloadedPdf: "pdfTooLarge",
        pageBytes: "pageTooLarge",
        pageElements: "pageTooLarge",
        pageDepth: "pageTooLarge",
        extractedText: "extractedTextTooLong",
        correction: "textTooLong",
        correctionTotal: "correctionsTooLong",
        chatQuestion: "textTooLong",
    });
    // The heap limit does not cover byte buffers.
    expect(peakMemoryMegabytes).toBeLessThan(500);
});
