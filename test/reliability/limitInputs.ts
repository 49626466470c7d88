import { ReadableStream } from "node:stream/web";

import type { AppRuntime } from "@/domain/appRuntime";
import { addCorrection } from "@/domain/articles/addCorrection";
import { saveFileArticle, type FileArticleInput } from "@/domain/articles/saveFileArticle";
import { saveTextArticle } from "@/domain/articles/saveTextArticle";
import type { createTestServices } from "@test/createTestServices";
import { createLongText, TIDES_TEXT } from "@test/support/pipelineFixtures";
import { saveProcessedArticle } from "@test/support/saveProcessedArticle";

const MEGABYTE = 1_000_000;
const PARAGRAPH = `<p>${createLongText(8)}</p>`;

type App = AppRuntime & { services: ReturnType<typeof createTestServices<object>> };

/** Each function submits an input that is exactly `scale` times as large as its limit. */
export const LIMIT_INPUTS: Record<string, (app: App, scale: number) => Promise<unknown>> = {
    text: ({ database }, scale) => saveTextArticle(database, createText(50_000 * scale)),
    pdf: (app, scale) => saveFile(app, 50 * MEGABYTE * scale, { kind: "pdf" }),
    photo: (app, scale) => saveFile(app, 50 * MEGABYTE * scale, { kind: "photo" }),
    audio: (app, scale) => saveFile(app, MEGABYTE, { kind: "audio", audioDurationSeconds: 3_600 * scale }),
    downloadedPdf: (app, scale) => saveLink(app, generatePaddedChunks("%PDF-1.7", 50 * scale)),
    pageBytes: (app, scale) => saveLink(app, generatePaddedChunks(`${PARAGRAPH}<script>`, 10 * scale)),
    pageElements: (app, scale) => saveLink(app, [Buffer.from(createHtml(100_000 * scale))]),
    pageDepth: (app, scale) => saveLink(app, [Buffer.from("<div>".repeat(500 * scale - 1) + PARAGRAPH)]),
    extractedText(app, scale) {
        // The separator between two pages has two characters.
        const pageTexts = [createText(2_000), ...Array(1_000 * scale - 1).fill(createText(1_998))];
        app.services.pdfReader.readPageTexts = async () => pageTexts;
        return saveFile(app, MEGABYTE, { kind: "pdf" });
    },
    correction: (app, scale) => addCorrections(app, [createText(500 * scale)]),
    correctionTotal: (app, scale) => addCorrections(app, Array(2 * scale).fill(createText(500))),
    async chatQuestion(app, scale) {
        await saveProcessedArticle(app, TIDES_TEXT);
        await app.chatRunner.askQuestion(null, createText(500 * scale));
    },
};

function createText(characterCount: number): string {
    return `${"".padEnd(characterCount - 1, `${TIDES_TEXT} `)}.`;
}

/** The elements are so short that ten times their limit is within the byte limit. */
function createHtml(elementCount: number): string {
    const paragraph = `<p>The tide rises${"<b>!</b>".repeat(9)}</p>`;
    return paragraph.repeat(elementCount / 10);
}

/** Yields `prefix` and then spaces, without holding more than one chunk. */
function* generatePaddedChunks(prefix: string, megabyteCount: number): Generator<Uint8Array> {
    yield Buffer.from(prefix.padEnd(MEGABYTE));
    for (let index = 1; index < megabyteCount; index++) {
        yield Buffer.alloc(MEGABYTE, " ");
    }
}

function saveLink({ database, services }: AppRuntime, chunks: Iterable<Uint8Array>): Promise<unknown> {
    const body = ReadableStream.from(chunks) as unknown as Response["body"];
    services.fetch = async (url) => ({ status: 200, url, headers: new Headers(), body });
    return saveTextArticle(database, "https://example.com/tides");
}

function saveFile(
    { database, services }: App,
    byteCount: number,
    fields: Pick<FileArticleInput, "kind" | "audioDurationSeconds">,
): Promise<unknown> {
    const sourceUri = "file:///picked";
    // The zeroed buffer takes no physical memory unless it is copied.
    services.files.bytesByUri.set(sourceUri, new Uint8Array(byteCount));
    return saveFileArticle(database, services.files, { ...fields, sourceUri, title: "Tides" });
}

async function addCorrections(app: App, texts: string[]): Promise<void> {
    const articleId = await saveProcessedArticle(app, TIDES_TEXT);
    for (const text of texts) {
        await addCorrection(app.database, articleId, text);
    }
}
