import { insertConcept } from "@/domain/concepts/conceptRecords";
import { isCurated, listCitedArticleIds } from "@/domain/concepts/content/conceptContent";
import { requestRefresh } from "@/domain/concepts/content/requestRefresh";
import { applyProposedNames } from "@/domain/concepts/names/applyProposedNames";
import { findMatchingConcept } from "@/domain/concepts/names/findMatchingConcept";
import { getNameKey } from "@/domain/concepts/names/getNameKey";
import { qualifyTitle } from "@/domain/concepts/names/homographs";
import { normalizeProposedNames } from "@/domain/concepts/names/normalizeProposedNames";
import { relocateExcerpt } from "@/domain/concepts/sources/relocateExcerpt";
import { removeSource, saveSource } from "@/domain/concepts/sources/sourceRecords";
import { createPair, updateArticleLinks } from "@/domain/concepts/updateLinks";
import { getOrganizedText, type Article } from "@/models/article";
import type { Concept, ConceptProposal, ConceptSource, LocatedExcerpt } from "@/models/concept";
import type { Priority } from "@/models/job";
import type { Language } from "@/models/language";
import { getArticle } from "@/storage/articles";
import type { ConceptPair } from "@/storage/conceptLinks";
import { listNameMatches } from "@/storage/conceptNames";
import { findConceptById } from "@/storage/concepts";
import { hasSources, listSourcesByArticle } from "@/storage/conceptSources";
import type { Queryable, Transaction } from "@/storage/database";

type Publication = { articleId: string; outputLang: Language; proposals: ConceptProposal[]; priority: Priority };

/**
 * Makes an article a source of exactly the proposed concepts and of the curated ones that it already fed, updates
 * their links and queues their refreshes. The article row must already have the text that the proposals quote.
 */
export async function publishConceptSources(
    transaction: Transaction,
    { articleId, outputLang, proposals, priority }: Publication,
): Promise<void> {
    const article = await getArticle(transaction, articleId);
    const previousSources = await listSourcesByArticle(transaction, articleId);

    const proposalsByConceptId = new Map<string, ConceptProposal>();
    for (const proposal of proposals.filter(({ excerpt }) => getOrganizedText(article).includes(excerpt))) {
        const concept = await resolveProposal(transaction, proposal, { articleId, outputLang });
        if (proposalsByConceptId.has(concept.id)) {
            continue;
        }
        proposalsByConceptId.set(concept.id, proposal);
        const previousSource = previousSources.find((source) => source.conceptId === concept.id);
        const excerpt = previousSource ? selectExcerpt(article, concept, previousSource, proposal) : proposal;
        await saveSource(transaction, { conceptId: concept.id, articleId }, excerpt);
        await requestRefresh(transaction, concept, priority);
    }
    for (const source of previousSources.filter(({ conceptId }) => !proposalsByConceptId.has(conceptId))) {
        await keepOrRemoveSource(transaction, article, source, priority);
    }

    await updateArticleLinks(transaction, {
        articleId,
        previousConceptIds: previousSources.map((source) => source.conceptId),
        conceptIds: [...proposalsByConceptId.keys()],
        proposedPairs: await listProposedPairs(transaction, proposalsByConceptId, outputLang),
    });
}

async function resolveProposal(
    transaction: Transaction,
    proposal: ConceptProposal,
    source: Pick<Publication, "articleId" | "outputLang">,
): Promise<Concept> {
    const concept = await findMatchingConcept(transaction, proposal, source.outputLang);
    if (concept) {
        return applyProposedNames(transaction, concept, proposal, source);
    }
    const { title, englishTitle, aliases } = proposal;
    // Title keys are unique, and a concept that has the title without matching is a homograph.
    const homographs = await listNameMatches(transaction, [getNameKey(title)]);
    if (homographs.some(({ kind }) => kind === "title")) {
        return resolveProposal(transaction, { ...proposal, title: qualifyTitle(title, source.outputLang) }, source);
    }
    return insertConcept(transaction, { title, englishTitle, aliases, lang: source.outputLang });
}

/**
 * A point must keep leading to the passage that it was written from: it stays on the page until a refresh commits,
 * which can fail, and permanently on an edited page.
 */
function selectExcerpt(
    article: Article,
    concept: Concept,
    previous: LocatedExcerpt,
    proposed: LocatedExcerpt,
): LocatedExcerpt {
    const isCited = listCitedArticleIds(concept.keyPoints).includes(article.id);
    const isTranslationOfPrevious =
        proposed.blockIndex === previous.blockIndex && !getOrganizedText(article).includes(previous.excerpt);
    if (!isCited || isTranslationOfPrevious) {
        return proposed;
    }
    return relocateExcerpt(article, concept, previous) ?? proposed;
}

async function keepOrRemoveSource(
    transaction: Transaction,
    article: Article,
    source: ConceptSource,
    priority: Priority,
): Promise<void> {
    const concept = await findConceptById(transaction, source.conceptId);
    const excerpt = concept && isCurated(concept) ? relocateExcerpt(article, concept, source) : null;
    if (!concept || !excerpt) {
        await removeSource(transaction, source, priority);
        return;
    }
    await saveSource(transaction, source, excerpt);
    await requestRefresh(transaction, concept, priority);
}

/** A related title creates no concept: it links only to one that has sources. */
async function listProposedPairs(
    queryable: Queryable,
    proposalsByConceptId: Map<string, ConceptProposal>,
    lang: Language,
): Promise<ConceptPair[]> {
    const pairs: ConceptPair[] = [];
    for (const [conceptId, { relatedTitles }] of proposalsByConceptId) {
        for (const title of relatedTitles) {
            const names = normalizeProposedNames({ title, englishTitle: title, aliases: [] });
            const relatedConcept = names && (await findMatchingConcept(queryable, names, lang));
            if (relatedConcept && (await hasSources(queryable, relatedConcept.id))) {
                pairs.push(createPair(conceptId, relatedConcept.id));
            }
        }
    }
    return pairs;
}
