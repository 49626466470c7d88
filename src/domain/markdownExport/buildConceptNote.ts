import { loadConceptPage } from "@/domain/concepts/loadConceptPage";
import { escapeMarkdown } from "@/domain/markdownExport/escapeMarkdown";
import { formatBodyText } from "@/domain/markdownExport/formatBodyText";
import {
    formatLink,
    formatList,
    formatNote,
    formatSection,
    type NoteContext,
} from "@/domain/markdownExport/noteFormat";
import type { NumberedKeyPoint, NumberedSource } from "@/models/concept";
import type { Database } from "@/storage/database";

/** Returns the Markdown of a concept's page, or null when it has been deleted or merged since the export began. */
export async function buildConceptNote(
    database: Database,
    conceptId: string,
    context: NoteContext,
): Promise<string | null> {
    const page = await loadConceptPage(database, conceptId);
    if (page?.id !== conceptId) {
        return null;
    }
    const keyPoints = page.hasGeneratedPoints ? page.keyPoints : [];
    const citedNumbers = new Set(keyPoints.flatMap((keyPoint) => keyPoint.sourceNumbers));
    const citedSources = page.sources.filter((source) => citedNumbers.has(source.sourceNumber));
    const { labels } = context;

    return formatNote({ title: page.title, aliases: page.aliases }, [
        formatSection(labels.keyPoints, formatList(keyPoints.map(formatKeyPoint))),
        formatSection(labels.summary, formatBodyText(page.summary)),
        formatSection(labels.related, formatList(page.relatedConcepts.map(({ id }) => formatLink(context, id)))),
        // Obsidian hides a footnote that nothing cites, so the complete list is a section of its own.
        formatSection(labels.sources, page.sources.map((source) => formatSource(context, source)).join("\n")),
        citedSources.map((source) => `[^${source.sourceNumber}]: ${formatSourceLink(context, source)}`).join("\n"),
    ]);
}

function formatKeyPoint({ text, sourceNumbers }: NumberedKeyPoint): string {
    return [escapeMarkdown(text), ...sourceNumbers.map((sourceNumber) => `[^${sourceNumber}]`)].join(" ");
}

function formatSource(context: NoteContext, source: NumberedSource): string {
    const marker = `${source.sourceNumber}. `;
    const quote = `${" ".repeat(marker.length)}> ${escapeMarkdown(source.excerpt)}`;
    return `${marker}${formatSourceLink(context, source)}\n${quote}`;
}

/** An article that arrived after the export began has no note to link to. */
function formatSourceLink(context: NoteContext, { articleId, title }: NumberedSource): string {
    return formatLink(context, articleId) ?? escapeMarkdown(title);
}
