import { updateConcept, type ConceptChanges } from "@/domain/concepts/conceptRecords";
import { getUserWrittenContent, MAX_KEY_POINT_COUNT } from "@/domain/concepts/content/conceptContent";
import { requestRefresh } from "@/domain/concepts/content/requestRefresh";
import { moveConceptRelations } from "@/domain/concepts/merging/moveConceptRelations";
import { listNames, selectAliases } from "@/domain/concepts/names/conceptNames";
import type { Concept } from "@/models/concept";
import type { ChangeOrigin } from "@/models/record";
import { deleteConceptBatches } from "@/storage/conceptBatches";
import type { Transaction } from "@/storage/database";
import { deleteConceptJob } from "@/storage/jobs";

/** Moves the sources, links, names, points and user-written summary of `merged` to `target`, and returns `target`. */
export async function absorbConcept(
    transaction: Transaction,
    merged: Concept,
    target: Concept,
    origin: ChangeOrigin,
): Promise<Concept> {
    const movedArticleIds = await moveConceptRelations(transaction, merged.id, target.id);
    await updateConcept(transaction, merged, { ...getUserWrittenContent(merged), mergedInto: target.id }, origin);
    await deleteConceptBatches(transaction, merged.id);
    await deleteConceptJob(transaction, merged.id);

    // Where both concepts quote one article, the target's excerpt stays, and it does not back the other's points.
    const movedPoints = merged.keyPoints.filter(
        ({ text, articleIds }) =>
            articleIds.every((articleId) => movedArticleIds.has(articleId)) &&
            !target.keyPoints.some((point) => point.text === text),
    );
    const absorbedConceptIds = new Set([...target.absorbedConceptIds, ...merged.absorbedConceptIds, merged.id]);
    const changes: ConceptChanges = {
        ...combineSummaries(merged, target),
        aliases: selectAliases(target.title, [...target.aliases, ...listNames(merged)]),
        keyPoints: [...target.keyPoints, ...movedPoints].slice(0, MAX_KEY_POINT_COUNT),
        absorbedConceptIds: [...absorbedConceptIds].filter((id) => id !== target.id),
        hidden: target.hidden || merged.hidden,
    };
    const carriesUserChange = merged.isSummaryUserWritten || merged.hidden;
    const updatedTarget = await updateConcept(transaction, target, changes, carriesUserChange ? "user" : origin);
    await requestRefresh(transaction, updatedTarget);
    return updatedTarget;
}

/** The user's summary replaces a generated one, and is appended to another one that the user wrote. */
function combineSummaries(merged: Concept, target: Concept): ConceptChanges {
    const targetSummary = getUserWrittenContent(target).summary;
    if (!merged.isSummaryUserWritten || targetSummary.includes(merged.summary)) {
        return {};
    }
    const summary = merged.summary.includes(targetSummary) ? merged.summary : `${targetSummary}\n\n${merged.summary}`;
    return { summary, summaryArticleIds: [], isSummaryUserWritten: true, userEdited: true };
}
