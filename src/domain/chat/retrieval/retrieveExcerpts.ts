import {
    countDistinctiveWords,
    extractKeywords,
    getMatchedWeight,
    getTotalWeight,
} from "@/domain/chat/retrieval/extractKeywords";
import { retrievePassageIds } from "@/domain/chat/retrieval/retrievePassageIds";
import { findMentionedConcepts } from "@/domain/concepts/names/findMentionedConcepts";
import type { RetrievedExcerpt } from "@/models/chat";
import { listConceptExcerpts } from "@/storage/chatSources";
import type { Queryable } from "@/storage/database";
import { readPassages } from "@/storage/passageSearch";
import { interleaveLists } from "@/utils/lists/interleaveLists";
import { tokenizeText } from "@/utils/text/tokenizeText";

const MAX_EXCERPT_COUNT = 8;

const MAX_CONCEPT_COUNT = 3;
const SOURCE_CANDIDATE_COUNT = 20;
/** Of the excerpts, this many are reserved for the concepts that the question names. */
const RESERVED_CONCEPT_EXCERPT_COUNT = 3;

/** Returns the best excerpts by keyword and concept match. `queries` are wordings of one question. */
export async function retrieveExcerpts(queryable: Queryable, queries: string[]): Promise<RetrievedExcerpt[]> {
    const passages = await retrievePassages(queryable, queries);
    const conceptExcerpts = await retrieveConceptExcerpts(queryable, queries);
    const leadingPassages = passages.slice(0, MAX_EXCERPT_COUNT - RESERVED_CONCEPT_EXCERPT_COUNT);
    return removeOverlaps([...leadingPassages, ...conceptExcerpts, ...passages]).slice(0, MAX_EXCERPT_COUNT);
}

async function retrievePassages(queryable: Queryable, queries: string[]): Promise<RetrievedExcerpt[]> {
    const rankings = await Promise.all(queries.map((query) => retrievePassageIds(queryable, query)));
    const passages = await readPassages(queryable, [...new Set(interleaveLists(rankings))].slice(0, MAX_EXCERPT_COUNT));
    return passages.map((passage) => ({ ...passage, text: passage.text.trim() })).filter(({ text }) => text !== "");
}

async function retrieveConceptExcerpts(queryable: Queryable, queries: string[]): Promise<RetrievedExcerpt[]> {
    const keywords = queries.flatMap(extractKeywords);

    async function rankConceptExcerpts(conceptId: string): Promise<RetrievedExcerpt[]> {
        const excerpts = await listConceptExcerpts(queryable, conceptId, SOURCE_CANDIDATE_COUNT);
        return excerpts
            .map((excerpt) => ({ excerpt, weight: getMatchedWeight(keywords, tokenizeText(excerpt.text).join(" ")) }))
            .sort((first, second) => second.weight - first.weight)
            .map(({ excerpt }) => excerpt);
    }

    const concepts = await findMentionedConcepts(queryable, queries.join("\n"), MAX_CONCEPT_COUNT);
    // The concept "Work" is the subject of "What is work?", but not of "How do volcanoes work?".
    const subjects = concepts.filter(({ title }) => countDistinctiveWords(title) > 0 || getTotalWeight(keywords) === 0);
    return interleaveLists(await Promise.all(subjects.map(({ id }) => rankConceptExcerpts(id))));
}

/** Drops each excerpt that contains, or is contained in, an earlier excerpt of the same article. */
function removeOverlaps(excerpts: RetrievedExcerpt[]): RetrievedExcerpt[] {
    const keptExcerpts: RetrievedExcerpt[] = [];
    for (const excerpt of excerpts) {
        const isOverlapping = keptExcerpts.some(
            ({ articleId, text }) =>
                articleId === excerpt.articleId && (text.includes(excerpt.text) || excerpt.text.includes(text)),
        );
        if (!isOverlapping) {
            keptExcerpts.push(excerpt);
        }
    }
    return keptExcerpts;
}
