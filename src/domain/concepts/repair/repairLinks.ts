import { getOtherConceptId, listOverlappingPairs, updateLinks } from "@/domain/concepts/updateLinks";
import { listConceptLinks, listWithdrawnProposals } from "@/storage/conceptLinks";
import { listUnmergedConceptIds } from "@/storage/concepts";
import type { Transaction } from "@/storage/database";

/** Adds and removes the links of a concept. A link to a missing or merged concept is left to that concept's repair. */
export async function repairLinks(transaction: Transaction, conceptId: string): Promise<void> {
    const pairs = [
        ...(await listConceptLinks(transaction, conceptId)),
        ...(await listOverlappingPairs(transaction, conceptId)),
    ];
    if (pairs.length === 0) {
        return;
    }
    const otherConceptIds = pairs.map((pair) => getOtherConceptId(pair, conceptId));
    const unmergedConceptIds = new Set(await listUnmergedConceptIds(transaction, otherConceptIds));
    const withdrawnProposals = await listWithdrawnProposals(transaction, conceptId);
    await updateLinks(
        transaction,
        pairs.filter((pair) => unmergedConceptIds.has(getOtherConceptId(pair, conceptId))),
        ({ fromId, toId, proposedByArticleIds }) => {
            const withdrawnArticleIds = withdrawnProposals
                .filter((proposal) => proposal.fromId === fromId && proposal.toId === toId)
                .map((proposal) => proposal.articleId);
            return proposedByArticleIds.filter((articleId) => !withdrawnArticleIds.includes(articleId));
        },
    );
}
