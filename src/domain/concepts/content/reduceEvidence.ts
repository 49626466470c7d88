import { isModelError } from "@/domain/ai/isModelError";
import type { StepContext } from "@/domain/ai/stepContext";
import {
    countEvidenceTokens,
    createPointEvidence,
    createSourceEvidence,
    type Evidence,
} from "@/domain/concepts/content/evidence";
import { getEvidenceTokenLimit, summarizeEvidence } from "@/domain/concepts/content/summarizeEvidence";
import type { Correction } from "@/models/article";
import type { Concept, KeyPoint, SourceWithArticle } from "@/models/concept";
import { deleteConceptBatches, getBatchKeyPoints, insertConceptBatch } from "@/storage/conceptBatches";
import { groupByTokenLimit } from "@/utils/text/groupByTokenLimit";

/** No batch spans two ranges of this many ordinals, so adding or removing a source changes only its own range. */
const ORDINAL_RANGE_SIZE = 24;
/** The points of three batches always fit one request, so every round of the reduction shrinks its input. */
const BATCH_POINT_COUNT = 4;

/** Evidence that stays together in one request. `articleIds` are all articles that it derives from, cited or not. */
type EvidenceGroup = { evidence: Evidence[]; articleIds: string[] };

/**
 * Returns evidence for all `sources` that fits one request: their excerpts, or else the key points of batches of them,
 * reduced as often as needed. Each batch's result is stored, and a batch with unchanged input costs no model call.
 */
export async function reduceEvidence(
    context: StepContext,
    concept: Concept,
    sources: SourceWithArticle[],
    corrections: Correction[],
): Promise<Evidence[]> {
    const tokenLimit = getEvidenceTokenLimit(concept);
    const storedKeyPoints = await getBatchKeyPoints(context.database, concept.id);
    const usedBatchKeys: string[] = [];

    async function reduceBatch(batch: EvidenceGroup): Promise<EvidenceGroup> {
        const batchKey = JSON.stringify([concept.lang, batch.evidence]);
        usedBatchKeys.push(batchKey);
        const keyPoints = storedKeyPoints.get(batchKey) ?? (await summarizeBatch(context, concept, batch, batchKey));
        return { ...batch, evidence: keyPoints.map((point) => createPointEvidence(point, concept.lang)) };
    }

    let ranges = groupByOrdinalRange(sources, corrections);
    while (countEvidenceTokens(joinGroups(ranges.flat()).evidence) > tokenLimit && ranges.flat().length > 1) {
        const reducedGroups: EvidenceGroup[] = [];
        for (const groups of ranges.flatMap((range) => groupByTokenLimit(range, tokenLimit, countGroupTokens))) {
            const batch = joinGroups(groups);
            const isAlreadySmall = groups.length === 1 && countGroupTokens(batch) <= tokenLimit / 2;
            reducedGroups.push(isAlreadySmall ? batch : await reduceBatch(batch));
        }
        ranges = [reducedGroups];
    }

    if ([...storedKeyPoints.keys()].some((batchKey) => !usedBatchKeys.includes(batchKey))) {
        await context.commitIfCurrent((transaction) => deleteConceptBatches(transaction, concept.id, usedBatchKeys));
    }
    return joinGroups(ranges.flat()).evidence;
}

function groupByOrdinalRange(sources: SourceWithArticle[], corrections: Correction[]): EvidenceGroup[][] {
    const groupsByRangeIndex = new Map<number, EvidenceGroup[]>();
    for (const source of sources) {
        const rangeIndex = Math.floor(source.ordinal / ORDINAL_RANGE_SIZE);
        const group = { evidence: [createSourceEvidence(source, corrections)], articleIds: [source.articleId] };
        groupsByRangeIndex.set(rangeIndex, [...(groupsByRangeIndex.get(rangeIndex) ?? []), group]);
    }
    return [...groupsByRangeIndex.values()];
}

/** A refused batch has no points, so that it does not block the rest of the concept. */
async function summarizeBatch(
    context: StepContext,
    concept: Concept,
    { evidence, articleIds }: EvidenceGroup,
    batchKey: string,
): Promise<KeyPoint[]> {
    const options = { concept, evidence, maxPointCount: BATCH_POINT_COUNT, requiresPoint: false };
    const { keyPoints } = await summarizeEvidence(context, options).catch((error: unknown) => {
        if (!isModelError(error, "refused")) {
            throw error;
        }
        return { keyPoints: [] };
    });
    // An empty result is not stored, so that the next refresh asks again.
    if (keyPoints.length > 0) {
        await context.commitIfCurrent((transaction) =>
            insertConceptBatch(transaction, concept.id, { batchKey, articleIds, keyPoints }),
        );
    }
    return keyPoints;
}

function joinGroups(groups: EvidenceGroup[]): EvidenceGroup {
    return {
        evidence: groups.flatMap((group) => group.evidence),
        articleIds: groups.flatMap((group) => group.articleIds),
    };
}

function countGroupTokens(group: EvidenceGroup): number {
    return countEvidenceTokens(group.evidence);
}
