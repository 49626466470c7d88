import { getMergeRoot } from "@/domain/concepts/merging/mergeRoots";
import { listNames } from "@/domain/concepts/names/conceptNames";
import { getNameKey } from "@/domain/concepts/names/getNameKey";
import { listContentWords } from "@/domain/concepts/names/mentionsName";
import { searchConcepts } from "@/domain/concepts/searchConcepts";
import type { Concept, ConceptWithSourceCount, MergeCandidate } from "@/models/concept";
import { listRelatedConcepts } from "@/storage/conceptLinks";
import { listVisibleConceptsByName } from "@/storage/conceptNames";
import type { Queryable } from "@/storage/database";
import { getBigrams, isCjkWord } from "@/utils/text/tokenizeText";

const MAX_CANDIDATE_COUNT = 50;
const MAX_DUPLICATE_COUNT = 5;
const MAX_FRAGMENT_COUNT = 3;
const FRAGMENT_LENGTH = 5;
const MIN_TITLE_SIMILARITY = 0.55;

/** Returns the concepts that `conceptId` can be merged into: likely duplicates, then related ones, then the rest. */
export async function listMergeCandidates(
    queryable: Queryable,
    { conceptId, query }: { conceptId: string; query: string },
): Promise<MergeCandidate[]> {
    const concept = await getMergeRoot(queryable, conceptId);
    const duplicates = await findLikelyDuplicates(queryable, concept);
    const relatedConcepts = await listRelatedConcepts(queryable, concept.id, MAX_CANDIDATE_COUNT);
    const matches = await searchBySourceCount(queryable, query);
    const suggestions = [...duplicates, ...relatedConcepts].filter(
        ({ id }) => query.trim() === "" || matches.some((match) => match.id === id),
    );
    return selectOtherConcepts([...suggestions, ...matches], concept).map(({ id, title, lang, sourceCount }) => ({
        id,
        title,
        lang,
        sourceCount,
        isLikelyDuplicate: duplicates.some((duplicate) => duplicate.id === id),
    }));
}

/** A likely duplicate shares a name with `concept`, is named by its initials, or has a similar title. */
async function findLikelyDuplicates(queryable: Queryable, concept: Concept): Promise<ConceptWithSourceCount[]> {
    const names = listNames(concept);
    const words = listContentWords(concept.title);
    const initials = words.map((word) => word.charAt(0).toUpperCase()).join("");
    const sameNameConcepts = await listVisibleConceptsByName(
        queryable,
        [...names.map(getNameKey), initials],
        MAX_CANDIDATE_COUNT,
    );

    const fragments = words.flatMap((word) => (isCjkWord(word) ? getBigrams(word) : word.slice(0, FRAGMENT_LENGTH)));
    const fragmentMatches = await Promise.all(
        fragments.slice(0, MAX_FRAGMENT_COUNT).map((fragment) => searchBySourceCount(queryable, fragment)),
    );
    const similarConcepts = fragmentMatches
        .flat()
        .map((match) => ({ ...match, similarity: Math.max(...names.map((name) => getSimilarity(name, match.title))) }))
        .filter(({ similarity }) => similarity >= MIN_TITLE_SIMILARITY)
        .sort((first, second) => second.similarity - first.similarity);
    return selectOtherConcepts([...sameNameConcepts, ...similarConcepts], concept).slice(0, MAX_DUPLICATE_COUNT);
}

function searchBySourceCount(queryable: Queryable, query: string): Promise<ConceptWithSourceCount[]> {
    return searchConcepts(queryable, { query, order: "mostSources", limit: MAX_CANDIDATE_COUNT });
}

/** Returns the Dice coefficient of the names' character bigrams, from 0 to 1. */
function getSimilarity(firstName: string, secondName: string): number {
    const firstBigrams = new Set(getBigrams(getNameKey(firstName)));
    const secondBigrams = new Set(getBigrams(getNameKey(secondName)));
    const sharedCount = [...firstBigrams].filter((bigram) => secondBigrams.has(bigram)).length;
    return sharedCount === 0 ? 0 : (2 * sharedCount) / (firstBigrams.size + secondBigrams.size);
}

/** Returns the first occurrence of each candidate other than `concept`. */
function selectOtherConcepts(candidates: ConceptWithSourceCount[], concept: Concept): ConceptWithSourceCount[] {
    const candidatesById = new Map(candidates.map((candidate) => [candidate.id, candidate]));
    candidatesById.delete(concept.id);
    return [...candidatesById.values()];
}
