import { getJoinRecordId } from "@/models/record";
import {
    listConceptLinks,
    listOverlappingConceptIds,
    listPairStates,
    listProposedLinks,
    type ConceptPair,
    type PairState,
} from "@/storage/conceptLinks";
import type { Queryable, Transaction } from "@/storage/database";
import { deleteRecords, insertRecords, updateRecord, type NewRecord } from "@/storage/records";

const MIN_SHARED_SOURCE_COUNT = 2;

type ArticleLinkChange = {
    articleId: string;
    previousConceptIds: string[];
    conceptIds: string[];
    /** The links that the model now proposes for the article. They replace its earlier proposals. */
    proposedPairs: ConceptPair[];
};

/** Orders two concept IDs as a link stores them. */
export function createPair(firstId: string, secondId: string): ConceptPair {
    return firstId < secondId ? { fromId: firstId, toId: secondId } : { fromId: secondId, toId: firstId };
}

/** Returns the end of `pair` that is not `conceptId`. */
export function getOtherConceptId({ fromId, toId }: ConceptPair, conceptId: string): string {
    return fromId === conceptId ? toId : fromId;
}

/** Returns a pair for each concept that shares enough sources with `conceptId` to be linked to it. */
export async function listOverlappingPairs(queryable: Queryable, conceptId: string): Promise<ConceptPair[]> {
    const otherConceptIds = await listOverlappingConceptIds(queryable, conceptId, MIN_SHARED_SOURCE_COUNT);
    return otherConceptIds.map((otherConceptId) => createPair(conceptId, otherConceptId));
}

/** Links each of `pairs` exactly when it shares two sources or `getProposingArticleIds` returns an article. */
export async function updateLinks(
    transaction: Transaction,
    pairs: ConceptPair[],
    getProposingArticleIds: (pair: PairState) => string[] | Promise<string[]>,
): Promise<void> {
    const distinctConceptPairs = pairs.filter(({ fromId, toId }) => fromId !== toId);
    const newLinks: NewRecord<"conceptLink">[] = [];
    const obsoleteLinkIds: string[] = [];
    for (const pair of await listPairStates(transaction, distinctConceptPairs)) {
        const { fromId, toId } = pair;
        const id = getJoinRecordId(fromId, toId);
        const proposedByArticleIds = [...new Set(await getProposingArticleIds(pair))].sort();
        const qualifies = proposedByArticleIds.length > 0 || pair.sharedSourceCount >= MIN_SHARED_SOURCE_COUNT;
        if (qualifies && !pair.isLinked) {
            newLinks.push({ id, fromId, toId, proposedByArticleIds });
        } else if (!qualifies && pair.isLinked) {
            obsoleteLinkIds.push(id);
        } else if (proposedByArticleIds.join() !== pair.proposedByArticleIds.join()) {
            await updateRecord(transaction, "conceptLink", id, { proposedByArticleIds }, "system");
        }
    }
    await insertRecords(transaction, "conceptLink", newLinks, "system");
    await deleteRecords(transaction, "conceptLink", obsoleteLinkIds, "system");
}

/** Updates the links that depend on one article, after its sources were written. */
export async function updateArticleLinks(
    transaction: Transaction,
    { articleId, previousConceptIds, conceptIds, proposedPairs }: ArticleLinkChange,
): Promise<void> {
    const touchedIds = [...new Set([...previousConceptIds, ...conceptIds])];
    const pairs = [
        ...touchedIds.flatMap((firstId, index) => touchedIds.slice(index + 1).map((id) => createPair(firstId, id))),
        ...(await listProposedLinks(transaction, articleId, previousConceptIds)),
        ...proposedPairs,
    ];
    await updateLinks(transaction, pairs, (pair) => {
        const isProposed = proposedPairs.some(({ fromId, toId }) => fromId === pair.fromId && toId === pair.toId);
        const otherArticleIds = pair.proposedByArticleIds.filter((id) => id !== articleId);
        return isProposed ? [...otherArticleIds, articleId] : otherArticleIds;
    });
}

/** Deletes every link of a concept. */
export async function deleteConceptLinks(transaction: Transaction, conceptId: string): Promise<void> {
    const linkIds = (await listConceptLinks(transaction, conceptId)).map(({ id }) => id);
    await deleteRecords(transaction, "conceptLink", linkIds, "system");
}
