import { insertConcept } from "@/domain/concepts/conceptRecords";
import { saveSource } from "@/domain/concepts/sources/sourceRecords";
import { listOverlappingPairs, updateLinks } from "@/domain/concepts/updateLinks";
import { getOrganizedText } from "@/models/article";
import type { Concept } from "@/models/concept";
import { getArticle } from "@/storage/articles";
import type { Database } from "@/storage/database";
import type { NewRecord } from "@/storage/records";
import { splitSentences } from "@/utils/text/splitSentences";

type TestConceptFields = Partial<NewRecord<"concept">> & { sourceArticleIds: string[] };

/** Inserts an English concept without a job. It quotes the first sentence of each article in `sourceArticleIds`. */
export function insertTestConcept(
    database: Database,
    { sourceArticleIds, title = "Tide", ...fields }: TestConceptFields,
): Promise<Concept> {
    return database.runTransaction(async (transaction) => {
        const concept = await insertConcept(transaction, {
            title,
            englishTitle: title,
            aliases: [],
            lang: "en",
            summaryArticleIds: fields.isSummaryUserWritten ? [] : sourceArticleIds,
            ...fields,
        });
        for (const articleId of sourceArticleIds) {
            const [sentence] = splitSentences(getOrganizedText(await getArticle(transaction, articleId)), concept.lang);
            const excerpt = { excerpt: sentence?.text ?? "", blockIndex: 0 };
            await saveSource(transaction, { conceptId: concept.id, articleId }, excerpt);
        }
        const pairs = await listOverlappingPairs(transaction, concept.id);
        await updateLinks(transaction, pairs, (pair) => pair.proposedByArticleIds);
        return concept;
    });
}
