import { splitPassages } from "@/domain/search/splitPassages";
import type { Transaction } from "@/storage/database";
import {
    deleteIndexedArticle,
    deletePassages,
    findIndexedFields,
    findTitlePassageId,
    getPassageChecksums,
    insertPassages,
    saveIndexedArticle,
    type IndexedFields,
    type PassageRow,
} from "@/storage/passages";
import { waitForDelay } from "@/utils/async/waitForDelay";
import { splitIntoBatches } from "@/utils/lists/splitIntoBatches";
import { countCodePoints } from "@/utils/text/codePoints";
import { computeChecksum } from "@/utils/text/computeChecksum";
import { tokenizeText } from "@/utils/text/tokenizeText";

/** Passages that are split, or tokenized and inserted, between two yields to the event loop. */
const SPLIT_BATCH_SIZE = 200;
const INSERT_BATCH_SIZE = 40;

/** Later passages are indexed without the title, so that renaming a book rewrites only its beginning. */
const TITLED_PASSAGE_COUNT = 100;

type PassageContent = Pick<PassageRow, "isTranslation" | "codePointOffset"> & { title: string; body: string };
type Passage = PassageContent & Pick<PassageRow, "checksum">;

/** Brings the index up to date with the article's row, rewriting only changed passages. Without a row, erases them. */
export async function indexArticle(transaction: Transaction, articleId: string): Promise<void> {
    const article = await findIndexedFields(transaction, articleId);
    if (!article) {
        await removeArticleFromIndex(transaction, articleId);
        return;
    }
    const titlePassageId = await saveIndexedArticle(transaction, articleId, article.createdAt);
    const storedChecksums = await getPassageChecksums(transaction, titlePassageId);
    const passages = await createArticlePassages(article);

    const staleIds = [...storedChecksums]
        .filter(([id, checksum]) => passages[id - titlePassageId]?.checksum !== checksum)
        .map(([id]) => id);
    const newPassages = passages
        .map((passage, index) => ({ ...passage, id: titlePassageId + index }))
        .filter((passage) => storedChecksums.get(passage.id) !== passage.checksum);
    if (staleIds.length === 0 && newPassages.length === 0) {
        return;
    }
    await deletePassages(transaction, staleIds);
    await insertInBatches(transaction, newPassages);
    // An open search runs again when an article changes.
    transaction.reportChange({ type: "article", id: articleId, operation: "update" });
}

async function removeArticleFromIndex(transaction: Transaction, articleId: string): Promise<void> {
    const titlePassageId = await findTitlePassageId(transaction, articleId);
    if (titlePassageId === null) {
        return;
    }
    const storedChecksums = await getPassageChecksums(transaction, titlePassageId);
    await deletePassages(transaction, [...storedChecksums.keys()]);
    await deleteIndexedArticle(transaction, articleId);
}

async function createArticlePassages(article: IndexedFields): Promise<Passage[]> {
    const { title, originalTitle, originalText, translatedText } = article;
    return [
        addChecksum({ title: `${title}\n${originalTitle ?? ""}`, body: "", isTranslation: false, codePointOffset: 0 }),
        ...(await createTextPassages(originalText, { title: originalTitle ?? title, isTranslation: false })),
        ...(await createTextPassages(translatedText ?? "", { title, isTranslation: true })),
    ];
}

async function createTextPassages(
    text: string,
    { title, isTranslation }: Pick<Passage, "title" | "isTranslation">,
): Promise<Passage[]> {
    const passages: Passage[] = [];
    let previousStart = 0;
    let codePointOffset = 0;
    for (const { start, end } of splitPassages(text)) {
        codePointOffset += countCodePoints(text.slice(previousStart, start));
        previousStart = start;
        passages.push(
            addChecksum({
                title: passages.length < TITLED_PASSAGE_COUNT ? title : "",
                body: text.slice(start, end),
                isTranslation,
                codePointOffset,
            }),
        );
        if (passages.length % SPLIT_BATCH_SIZE === 0) {
            await waitForDelay(0);
        }
    }
    return passages;
}

function addChecksum(content: PassageContent): Passage {
    return { ...content, checksum: computeChecksum(JSON.stringify(content)) };
}

async function insertInBatches(transaction: Transaction, passages: (Passage & { id: number })[]): Promise<void> {
    for (const [batchIndex, batch] of splitIntoBatches(passages, INSERT_BATCH_SIZE).entries()) {
        if (batchIndex > 0) {
            await waitForDelay(0);
        }
        const rows = batch.map(({ title, body, ...columns }) => ({
            ...columns,
            codePointCount: countCodePoints(body),
            titleTokens: tokenizeText(title).join(" "),
            bodyTokens: tokenizeText(body).join(" "),
        }));
        await insertPassages(transaction, rows);
    }
}
