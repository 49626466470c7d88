import { normalizeTitle } from "@/domain/articles/articleTitles";
import { realignArticleExcerpts } from "@/domain/concepts/sources/realignArticleExcerpts";
import { indexArticle } from "@/domain/search/indexArticle";
import { hasReplaceableTitle, type Article } from "@/models/article";
import type { ChangeOrigin } from "@/models/record";
import { getArticle } from "@/storage/articles";
import type { Transaction } from "@/storage/database";
import { updateRecord, type RecordChanges } from "@/storage/records";

/** `title` is the source's own title, or an empty string when it has none. */
export type ArticleContent = { title: string; text: string };

/** Replaces the article's original text, drops the translation of the previous text and updates the search index. */
export async function writeArticleText(
    transaction: Transaction,
    articleId: string,
    content: ArticleContent,
    origin: ChangeOrigin,
): Promise<void> {
    const article = await getArticle(transaction, articleId);
    const changes: RecordChanges<"article"> = {
        ...getTitleChanges(article, normalizeTitle(content.title)),
        originalText: content.text,
        originalLang: null,
        translatedText: null,
        organizedCharacterCount: null,
    };
    await updateRecord(transaction, "article", articleId, changes, origin);
    if (article.outputLang !== null) {
        await realignArticleExcerpts(transaction, articleId);
    }
    await indexArticle(transaction, articleId);
}

function getTitleChanges(article: Article, sourceTitle: string): RecordChanges<"article"> {
    return hasReplaceableTitle(article) && sourceTitle !== ""
        ? { title: sourceTitle, titleOrigin: "source", originalTitle: null }
        : {};
}
