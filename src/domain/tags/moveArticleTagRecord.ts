import { saveArticleTag } from "@/domain/tags/saveArticleTag";
import { getJoinRecordId, type ChangeOrigin } from "@/models/record";
import type { ArticleTag } from "@/models/tag";
import type { Transaction } from "@/storage/database";
import { deleteRecord, findRecord } from "@/storage/records";

/** Moves `source` to another article or another tag, and combines it with the record that is already there. */
export async function moveArticleTagRecord(
    transaction: Transaction,
    source: ArticleTag,
    destination: { articleId: string } | { tagId: string },
    origin: ChangeOrigin,
): Promise<void> {
    const moved = { ...source, ...destination };
    const existing = await findRecord(transaction, "articleTag", getJoinRecordId(moved.articleId, moved.tagId));
    if (!existing || hasPrecedence(source, existing, origin)) {
        await saveArticleTag(transaction, moved, origin);
    }
    await deleteRecord(transaction, "articleTag", source.id, origin);
}

function hasPrecedence(source: ArticleTag, existing: ArticleTag, origin: ChangeOrigin): boolean {
    if (source.removed) {
        return false;
    }
    // An automatic tag overrides a removal only in a merge that the user asked for.
    return !source.auto || (existing.removed && origin === "user");
}
