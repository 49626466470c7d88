import { insertConcept } from "@/domain/concepts/conceptRecords";
import { createPair, updateLinks } from "@/domain/concepts/updateLinks";
import { indexArticle } from "@/domain/search/indexArticle";
import { insertTag } from "@/domain/tags/insertTag";
import type { LocatedExcerpt } from "@/models/concept";
import { getJoinRecordId } from "@/models/record";
import type { Database, Transaction } from "@/storage/database";
import { insertRecord } from "@/storage/records";
import { getSettings } from "@/storage/settings";
import { normalizeUrl } from "@/utils/url/normalizeUrl";
import {
    createFillerParagraph,
    createTopicSentence,
    createTopicTitle,
    REGIONS,
    SUBJECTS,
} from "@dev/scenarios/large/largeLibraryText";

/** The concept that the newest 500 articles feed. */
export const HUB_CONCEPT_ID = "hub-concept";

export const HUB_CONCEPT = { id: HUB_CONCEPT_ID, title: "Climate adaptation" };
const HUB_SOURCE_COUNT = 500;
const PARAGRAPH_COUNT = 2;
/** About 95,000 characters, which is just below the limit of organized text. */
const LONG_ARTICLE_PARAGRAPH_COUNT = 480;

type ConceptPlan = { id: string; title: string };
type SourcePlan = LocatedExcerpt & { articleId: string; concept: ConceptPlan };
type ArticlePlan = { id: string; index: number; text: string; sources: SourcePlan[] };

/**
 * Fills an empty database with `articleCount` organized articles ("article-0" is the newest, and is very long), as many
 * concepts ("concept-0" and so on) and the hub concept. It writes the records directly, without jobs or model calls.
 * `createParagraphs` returns the text that precedes an article's cited sentences.
 */
export async function generateLargeLibrary(
    database: Database,
    articleCount: number,
    createParagraphs = createFillerParagraphs,
): Promise<void> {
    const articles = Array.from({ length: articleCount }, (_, index) => planArticle(index, createParagraphs(index)));
    await database.runTransaction(async (transaction) => {
        const { deviceId } = await getSettings(transaction);
        for (const article of articles) {
            await insertArticle(transaction, article, deviceId);
        }
        await insertTags(transaction, SUBJECTS, articles);
        await insertTags(transaction, REGIONS, articles);
        await insertConcepts(transaction, articles);
    });
}

function createFillerParagraphs(articleIndex: number): string[] {
    const paragraphCount = articleIndex === 0 ? LONG_ARTICLE_PARAGRAPH_COUNT : PARAGRAPH_COUNT;
    return Array.from({ length: paragraphCount }, (_, offset) => createFillerParagraph(articleIndex + offset));
}

/** Articles 2n and 2n + 1 both feed concepts 2n and 2n + 1. The cited sentences end the text. */
function planArticle(index: number, paragraphs: string[]): ArticlePlan {
    const id = `article-${index}`;
    const partnerIndex = index % 2 === 0 ? index + 1 : index - 1;
    const concepts = [
        ...[index, partnerIndex].map((topicIndex) => ({
            id: `concept-${topicIndex}`,
            title: createTopicTitle(topicIndex),
        })),
        ...(index < HUB_SOURCE_COUNT ? [HUB_CONCEPT] : []),
    ];
    const sources = concepts.map((concept, offset) => ({
        articleId: id,
        concept,
        excerpt: createTopicSentence(concept.title, index + offset * 4),
        blockIndex: paragraphs.length + offset,
    }));
    return { id, index, sources, text: [...paragraphs, ...sources.map(({ excerpt }) => excerpt)].join("\n\n") };
}

async function insertArticle(transaction: Transaction, article: ArticlePlan, deviceId: string): Promise<void> {
    const { id, index, text, sources } = article;
    const sourceUrl = `https://almanac.example/reports/${index}`;
    const saveIntervalMs = 6 * 60 * 60 * 1000;
    await insertRecord(
        transaction,
        "article",
        {
            id,
            kind: "url",
            title: `${createTopicTitle(index)}: ${index === 0 ? "the complete survey" : "a field report"}`,
            originalTitle: null,
            titleOrigin: "source",
            sourceUrl,
            normalizedUrl: normalizeUrl(sourceUrl),
            fileRef: null,
            audioDurationSeconds: null,
            spokenLang: null,
            originalLang: "en",
            outputLang: "en",
            status: "done",
            errorCode: null,
            organizedCharacterCount: null,
            processingDeviceId: deviceId,
            createdAt: Math.max(0, transaction.timestamp - index * saveIntervalMs),
            summaryPoints: [...sources.map(({ excerpt }) => excerpt), text.slice(0, text.indexOf(".") + 1)],
            originalText: text,
            translatedText: null,
        },
        "user",
    );
    await indexArticle(transaction, id);
}

/** Gives each article one of `names`, in rotation. */
async function insertTags(transaction: Transaction, names: string[], articles: ArticlePlan[]): Promise<void> {
    for (const [nameIndex, name] of names.entries()) {
        const { id: tagId } = await insertTag(transaction, name);
        for (const { id: articleId } of articles.filter(({ index }) => index % names.length === nameIndex)) {
            const fields = { id: getJoinRecordId(articleId, tagId), articleId, tagId, auto: true, removed: false };
            await insertRecord(transaction, "articleTag", fields, "system");
        }
    }
}

async function insertConcepts(transaction: Transaction, articles: ArticlePlan[]): Promise<void> {
    const conceptsById = new Map<string, ConceptPlan & { sources: SourcePlan[] }>();
    for (const source of articles.flatMap(({ sources }) => sources)) {
        const concept = conceptsById.get(source.concept.id) ?? { ...source.concept, sources: [] };
        concept.sources.push(source);
        conceptsById.set(concept.id, concept);
    }
    for (const concept of conceptsById.values()) {
        await insertConceptWithSources(transaction, concept, concept.sources);
    }
    // The first source of an article is its own topic, so these pairs cover every two concepts that share a source.
    const pairs = articles.flatMap(({ index, sources }) =>
        sources.slice(1).map(({ concept }) => createPair(`concept-${index}`, concept.id)),
    );
    await updateLinks(transaction, pairs, () => []);
}

async function insertConceptWithSources(
    transaction: Transaction,
    { id: conceptId, title }: ConceptPlan,
    sources: SourcePlan[],
): Promise<void> {
    await insertConcept(transaction, {
        id: conceptId,
        title,
        englishTitle: title,
        aliases: [],
        lang: "en",
        keyPoints: sources.slice(0, 5).map(({ excerpt, articleId }) => ({ text: excerpt, articleIds: [articleId] })),
        summary: `${title} is the subject of several field reports in this library.`,
        summaryArticleIds: sources.map(({ articleId }) => articleId),
    });
    for (const [ordinal, { articleId, excerpt, blockIndex }] of sources.entries()) {
        const fields = {
            id: getJoinRecordId(conceptId, articleId),
            conceptId,
            articleId,
            ordinal,
            excerpt,
            blockIndex,
        };
        await insertRecord(transaction, "conceptSource", fields, "system");
    }
}
