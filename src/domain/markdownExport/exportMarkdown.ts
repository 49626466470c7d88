import { lightFormat } from "date-fns/lightFormat";

import { assignNoteNames } from "@/domain/markdownExport/assignNoteNames";
import { buildArticleNote } from "@/domain/markdownExport/buildArticleNote";
import { buildConceptNote } from "@/domain/markdownExport/buildConceptNote";
import { createZipWriter } from "@/domain/markdownExport/createZipWriter";
import type { NoteLabels } from "@/domain/markdownExport/noteFormat";
import { reportProgress, type TaskControls } from "@/domain/reportProgress";
import { CodedError } from "@/models/errors";
import type { FileStore } from "@/models/fileStore";
import type { Database } from "@/storage/database";
import { listArticleTitles, listConceptTitles } from "@/storage/exportTitles";

type ExportRequest = TaskControls & { database: Database; files: FileStore; labels: NoteLabels; exportedAt: number };

type MarkdownExport = { uri: string; counts: { concept: number; article: number } };

const NOTES_PER_PROGRESS_REPORT = 10;
/** The entry count of a ZIP archive without Zip64 is a 16-bit field. */
const MAX_NOTE_COUNT = 65_535;

/** Writes a ZIP archive with one note for each visible concept and each article. A failure leaves no file. */
export async function exportMarkdown(request: ExportRequest): Promise<MarkdownExport> {
    const { database, files, labels, exportedAt } = request;
    const concepts = await listConceptTitles(database);
    const articles = await listArticleTitles(database);
    // Concepts come first, so that they get the unnumbered name when an article has the same title.
    const notes = [
        ...concepts.map((concept) => ({ ...concept, directory: labels.concepts, buildNote: buildConceptNote })),
        ...articles.map((article) => ({ ...article, directory: labels.articles, buildNote: buildArticleNote })),
    ];
    if (notes.length > MAX_NOTE_COUNT) {
        throw new CodedError(
            "exportTooManyNotes",
            `The export has ${notes.length} notes, the limit is ${MAX_NOTE_COUNT}`,
            { details: { limit: MAX_NOTE_COUNT } },
        );
    }
    const namesById = assignNoteNames(notes, labels.untitled);

    const fileWriter = await files.createExportFile(`Tidefolio-${lightFormat(exportedAt, "yyyy-MM-dd")}.zip`);
    try {
        const zipWriter = createZipWriter(fileWriter);
        for (const [index, { id, directory, buildNote }] of notes.entries()) {
            if (index % NOTES_PER_PROGRESS_REPORT === 0) {
                await reportProgress(request, index / notes.length);
            }
            const markdown = await buildNote(database, id, { labels, namesById });
            if (markdown !== null) {
                await zipWriter.addTextFile(`${directory}/${namesById.get(id)}.md`, markdown);
            }
        }
        return { uri: await zipWriter.finishArchive(), counts: { concept: concepts.length, article: articles.length } };
    } catch (error) {
        await fileWriter.discardFile();
        throw error;
    }
}
