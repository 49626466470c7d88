import { generateConceptContent } from "@/domain/concepts/content/generateConceptContent";
import { publishConceptContent } from "@/domain/concepts/content/publishConceptContent";
import type { JobContext } from "@/domain/pipeline/workerTypes";

/** Regenerates the concept's summary and key points from its current sources. */
export async function runConceptRefreshStep(context: JobContext, conceptId: string): Promise<void> {
    const content = await generateConceptContent(context, conceptId);
    await context.completeStep(async (transaction) => {
        await publishConceptContent(transaction, conceptId, content);
        return null;
    });
}
