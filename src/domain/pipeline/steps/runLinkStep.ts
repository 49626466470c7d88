import { isModelError } from "@/domain/ai/isModelError";
import { proposeConcepts } from "@/domain/concepts/sources/proposeConcepts";
import { publishConceptSources } from "@/domain/concepts/sources/publishConceptSources";
import { getOrganizedLength, loadStepInput, loadStepResult } from "@/domain/pipeline/steps/stepInput";
import type { JobContext } from "@/domain/pipeline/workerTypes";
import { indexArticle } from "@/domain/search/indexArticle";
import { applyAutomaticTags } from "@/domain/tags/applyAutomaticTags";
import type { Article } from "@/models/article";
import type { Language } from "@/models/language";
import { getArticle } from "@/storage/articles";
import { listCorrections } from "@/storage/corrections";
import type { Transaction } from "@/storage/database";
import { findJobResult, type StepResults } from "@/storage/jobResults";
import { updateRecord, type RecordChanges } from "@/storage/records";

type ArticleResults = {
    outputLang: Language;
    translation: StepResults["translation"] | null;
    summary: StepResults["summary"];
};

/** Extracts the article's concepts, then publishes them with the results of all earlier AI steps in one transaction. */
export async function runLinkStep(context: JobContext, article: Article): Promise<void> {
    const { id: articleId } = article;
    const input = await loadStepInput(context, article);
    const { outputLang } = input;
    const translation = await findJobResult(context.database, context.job.id, "translation");
    const summary = await loadStepResult(context, "summary");
    const tags = await loadStepResult(context, "tags");
    const proposals = await proposeConcepts(context, input).catch((error: unknown) => {
        // A first summary is worth publishing without concepts. Publishing again would remove the article's sources.
        if (isModelError(error, "refused") && summary.isGenerated && article.outputLang === null) {
            return [];
        }
        throw error;
    });
    await context.completeStep(async (transaction) => {
        await publishArticleResults(transaction, articleId, { outputLang, translation, summary });
        // An empty list is the result of a failed tag call, which must not remove the earlier tags.
        if (tags.length > 0) {
            await applyAutomaticTags(transaction, articleId, tags);
        }
        await publishConceptSources(transaction, { articleId, outputLang, proposals, priority: context.job.priority });
        await markCorrectionsApplied(transaction, articleId);
        return null;
    });
}

async function publishArticleResults(
    transaction: Transaction,
    articleId: string,
    results: ArticleResults,
): Promise<void> {
    // The article is read again because the user may have renamed it during the step.
    const article = await getArticle(transaction, articleId);
    const organizedLength = getOrganizedLength(article.originalText);
    const unorganizedText = article.originalText.slice(organizedLength);
    const changes: RecordChanges<"article"> = {
        ...getTitleChanges(article, results),
        translatedText: results.translation ? results.translation.text + unorganizedText : null,
        summaryPoints: results.summary.points,
        organizedCharacterCount: unorganizedText === "" ? null : organizedLength,
        outputLang: results.outputLang,
        status: "done",
        errorCode: null,
    };
    await updateRecord(transaction, "article", articleId, changes, "system");
    await indexArticle(transaction, articleId);
}

function getTitleChanges(article: Article, { translation, summary }: ArticleResults): RecordChanges<"article"> {
    if (article.titleOrigin === "user") {
        return {};
    }
    if (article.titleOrigin === "source") {
        const sourceTitle = article.originalTitle ?? article.title;
        const title = translation?.title ?? sourceTitle;
        return { title, originalTitle: title === sourceTitle ? null : sourceTitle };
    }
    return summary.title ? { title: summary.title, titleOrigin: "generated" } : {};
}

async function markCorrectionsApplied(transaction: Transaction, articleId: string): Promise<void> {
    const corrections = await listCorrections(transaction, [articleId]);
    for (const correction of corrections.filter(({ applied }) => !applied)) {
        await updateRecord(transaction, "correction", correction.id, { applied: true }, "system");
    }
}
