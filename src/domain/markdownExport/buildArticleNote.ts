import { lightFormat } from "date-fns/lightFormat";

import { escapeMarkdown } from "@/domain/markdownExport/escapeMarkdown";
import { formatBodyText } from "@/domain/markdownExport/formatBodyText";
import {
    formatLink,
    formatList,
    formatNote,
    formatSection,
    type NoteContext,
} from "@/domain/markdownExport/noteFormat";
import { getOrganizedText } from "@/models/article";
import { listArticleTags } from "@/storage/articleTags";
import { listArticleConcepts } from "@/storage/conceptSources";
import type { Queryable } from "@/storage/database";
import { findRecord } from "@/storage/records";

/** Returns the Markdown of an article, or null when it has been deleted since the export began. */
export async function buildArticleNote(
    queryable: Queryable,
    articleId: string,
    context: NoteContext,
): Promise<string | null> {
    const article = await findRecord(queryable, "article", articleId);
    if (!article) {
        return null;
    }
    const tags = await listArticleTags(queryable, articleId);
    const concepts = await listArticleConcepts(queryable, articleId);
    const { labels } = context;
    const properties = {
        title: article.title,
        source: article.sourceUrl,
        saved: lightFormat(article.createdAt, "yyyy-MM-dd"),
        // An Obsidian tag cannot contain a space.
        tags: tags.map((tag) => tag.name.replaceAll(" ", "-")),
    };
    return formatNote(properties, [
        formatSection(labels.keyPoints, formatList(article.summaryPoints.map(escapeMarkdown))),
        formatSection(labels.concepts, formatList(concepts.map((concept) => formatLink(context, concept.id)))),
        formatSection(labels.text, formatBodyText(getOrganizedText(article))),
        formatSection(labels.original, article.translatedText === null ? "" : formatBodyText(article.originalText)),
    ]);
}
