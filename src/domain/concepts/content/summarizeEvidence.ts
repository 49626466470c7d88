import { countListTokens } from "@/domain/ai/countListTokens";
import { mapChunks } from "@/domain/ai/mapChunks";
import type { StepContext } from "@/domain/ai/stepContext";
import { countEvidenceTokens, type Evidence } from "@/domain/concepts/content/evidence";
import { validateConceptSummary, type ValidatedSummary } from "@/domain/concepts/content/validateConceptSummary";
import type { Concept } from "@/models/concept";
import { ModelError } from "@/models/errors";
import { TOKEN_BUDGETS } from "@/models/tokenBudgets";
import { interleaveLists } from "@/utils/lists/interleaveLists";

type SummaryOptions = {
    concept: Concept;
    evidence: Evidence[];
    maxPointCount: number;
    /** Makes a result without a valid point an error. The result is then not checkpointed, so a retry asks again. */
    requiresPoint: boolean;
};

/** Returns how many tokens of evidence fit one request about `concept`. */
export function getEvidenceTokenLimit(concept: Concept): number {
    return TOKEN_BUDGETS.summarizeConcept.inputTokenLimit - countListTokens([concept.title]);
}

/** Summarizes evidence that fits one request. When the model reports that it does not, the halves are joined. */
export async function summarizeEvidence(
    context: StepContext,
    { concept, evidence, maxPointCount, requiresPoint }: SummaryOptions,
): Promise<ValidatedSummary> {
    const chunks = await mapChunks(context, {
        // The input is its own key, because a correction can change it between two attempts of one job.
        checkpointKey: JSON.stringify([maxPointCount, evidence]),
        items: evidence,
        tokenLimit: getEvidenceTokenLimit(concept),
        getTokenCount: (item) => countEvidenceTokens([item]),
        async callModel(items, systemAI, signal) {
            const excerpts = items.map(({ text, corrections }) => ({ text, corrections }));
            const request = { title: concept.title, outputLang: concept.lang, excerpts, maxPointCount };
            const result = validateConceptSummary(await systemAI.summarizeConcept(request, signal), items, concept);
            if (requiresPoint && result.keyPoints.length === 0) {
                throw new ModelError("invalidOutput", `No key point of concept "${concept.id}" passed validation`);
            }
            return result;
        },
    });
    return {
        summary: chunks[0]?.result.summary ?? "",
        keyPoints: interleaveLists(chunks.map(({ result }) => result.keyPoints)).slice(0, maxPointCount),
    };
}
