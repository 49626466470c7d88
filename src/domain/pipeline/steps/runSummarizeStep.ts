import { countListTokens } from "@/domain/ai/countListTokens";
import { isModelError } from "@/domain/ai/isModelError";
import { mapChunks } from "@/domain/ai/mapChunks";
import { deriveTitleFromText, normalizeTitle } from "@/domain/articles/articleTitles";
import { loadStepInput, type StepInput } from "@/domain/pipeline/steps/stepInput";
import type { JobContext } from "@/domain/pipeline/workerTypes";
import { normalizeText } from "@/domain/validateText";
import { hasReplaceableTitle, type Article } from "@/models/article";
import type { SummaryResult } from "@/models/systemAI";
import { TOKEN_BUDGETS } from "@/models/tokenBudgets";
import { saveJobResult, type StepResults } from "@/storage/jobResults";
import { estimateTokenCount } from "@/utils/text/estimateTokenCount";
import { splitSentences } from "@/utils/text/splitSentences";

const MIN_POINT_COUNT = 3;
const MAX_POINT_COUNT = 7;
/** A round shrinks its input about fourfold, so the longest organized text needs three. */
const MAX_REDUCTION_ROUNDS = 4;

type SummaryInput = StepInput & { needsTitle: boolean };

/** Reduces the text to 3 to 7 key points, and generates a title when the source has none. */
export async function runSummarizeStep(context: JobContext, article: Article): Promise<void> {
    const needsTitle = hasReplaceableTitle(article);
    const summary = await summarizeArticle(context, { ...(await loadStepInput(context, article)), needsTitle });
    await context.completeStep(async (transaction) => {
        await saveJobResult(transaction, context.job.id, "summary", summary);
        return { step: "tag" };
    });
}

async function summarizeArticle(context: JobContext, input: SummaryInput): Promise<StepResults["summary"]> {
    const sentences = splitSentences(input.text, input.outputLang).map(({ text }) => text);
    // A short text is its own summary, unless it has an error that only the model can correct.
    if (sentences.length < MIN_POINT_COUNT && input.corrections.length === 0) {
        return { points: sentences, title: deriveTitleFromText(input.text).title, isGenerated: false };
    }
    const summaries = await reduceSummaries(context, input, await summarizeLines(context, input, sentences, 0));
    return {
        points: selectPoints(summaries, sentences),
        title: normalizeTitle(summaries[0]?.title ?? "") || null,
        isGenerated: true,
    };
}

/** Summarizes the points of several chunks until one summary is left. A refused round leaves its input as it is. */
async function reduceSummaries(
    context: JobContext,
    input: SummaryInput,
    chunkSummaries: SummaryResult[],
): Promise<SummaryResult[]> {
    let summaries = chunkSummaries;
    for (let round = 1; summaries.length > 1 && round <= MAX_REDUCTION_ROUNDS; round++) {
        try {
            summaries = await summarizeLines(
                context,
                input,
                summaries.flatMap(({ points }) => points),
                round,
            );
        } catch (error) {
            if (isModelError(error, "refused")) {
                break;
            }
            throw error;
        }
    }
    return summaries;
}

async function summarizeLines(
    context: JobContext,
    input: SummaryInput,
    lines: string[],
    round: number,
): Promise<SummaryResult[]> {
    const request = { ...input, maxPointCount: MAX_POINT_COUNT };
    const chunks = await mapChunks(context, {
        checkpointKey: `summarize:${round}`,
        items: lines,
        tokenLimit: TOKEN_BUDGETS.summarizeText.inputTokenLimit - countListTokens([input.title, ...input.corrections]),
        getTokenCount: (line) => estimateTokenCount(`${line}\n`),
        callModel: (chunk, systemAI, signal) =>
            systemAI.summarizeText(
                { ...request, text: chunk.join("\n"), minPointCount: Math.min(MIN_POINT_COUNT, chunk.length) },
                signal,
            ),
    });
    return chunks.map(({ result }) => result);
}

/** Returns the distinct generated points. The opening sentences make up for a model that returned too few. */
function selectPoints(summaries: SummaryResult[], sentences: string[]): string[] {
    const points = new Set(
        summaries.flatMap((summary) => summary.points.map(normalizeText)).filter((point) => point !== ""),
    );
    const minPointCount = Math.min(MIN_POINT_COUNT, sentences.length);
    const pointCount = Math.min(Math.max(points.size, minPointCount), MAX_POINT_COUNT);
    return [...new Set([...points, ...sentences.slice(0, MAX_POINT_COUNT)])].slice(0, pointCount);
}
