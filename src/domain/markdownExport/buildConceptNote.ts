import { escapeMarkdown } from "@/domain/markdownExport/escapeMarkdown";
import { formatBodyText } from "@/domain/markdownExport/formatBodyText";
import {
    formatLink,
    formatList,
    formatNote,
    formatSection,
    type NoteContext,
} from "@/domain/markdownExport/noteFormat";
import type { KeyPoint } from "@/models/concept";
import { listRelatedConcepts } from "@/storage/conceptLinks";
import { listSourcesByConcept } from "@/storage/conceptSources";
import type { Queryable } from "@/storage/database";
import { findRecord } from "@/storage/records";

type NoteSource = { articleId: string; sourceNumber: number; link: string | null; excerpt: string };

const MAX_RELATED_CONCEPT_COUNT = 200;

/** Returns the Markdown of a concept, or null when it has been deleted since the export began. */
export async function buildConceptNote(
    queryable: Queryable,
    conceptId: string,
    context: NoteContext,
): Promise<string | null> {
    const concept = await findRecord(queryable, "concept", conceptId);
    if (!concept) {
        return null;
    }
    const relatedConcepts = await listRelatedConcepts(queryable, conceptId, MAX_RELATED_CONCEPT_COUNT);
    const sources = await listNoteSources(queryable, conceptId, context);
    const citedArticleIds = new Set(concept.keyPoints.flatMap((keyPoint) => keyPoint.articleIds));
    const citedSources = sources.filter((source) => citedArticleIds.has(source.articleId));
    const { labels } = context;

    return formatNote({ title: concept.title, aliases: concept.aliases }, [
        formatSection(labels.keyPoints, formatList(concept.keyPoints.map((point) => formatKeyPoint(point, sources)))),
        formatSection(labels.summary, formatBodyText(concept.summary)),
        formatSection(labels.related, formatList(relatedConcepts.map(({ id }) => formatLink(context, id)))),
        // Obsidian hides a footnote that nothing cites, so the complete list is a section of its own.
        formatSection(labels.sources, sources.map(formatSource).join("\n")),
        citedSources.map(({ sourceNumber, link }) => `[^${sourceNumber}]: ${link}`).join("\n"),
    ]);
}

async function listNoteSources(queryable: Queryable, conceptId: string, context: NoteContext): Promise<NoteSource[]> {
    const sources = await listSourcesByConcept(queryable, conceptId);
    return sources
        .filter(({ articleId }) => context.namesById.has(articleId))
        .map(({ articleId, excerpt }, index) => ({
            articleId,
            excerpt,
            sourceNumber: index + 1,
            link: formatLink(context, articleId),
        }));
}

function formatKeyPoint({ text, articleIds }: KeyPoint, sources: NoteSource[]): string {
    const citedSources = sources.filter((source) => articleIds.includes(source.articleId));
    return [escapeMarkdown(text), ...citedSources.map((source) => `[^${source.sourceNumber}]`)].join(" ");
}

function formatSource({ sourceNumber, link, excerpt }: NoteSource): string {
    const marker = `${sourceNumber}. `;
    return `${marker}${link}\n${" ".repeat(marker.length)}> ${escapeMarkdown(excerpt)}`;
}
