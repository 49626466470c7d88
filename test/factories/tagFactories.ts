import { applyAutomaticTags } from "@/domain/tags/applyAutomaticTags";
import { listArticleTags } from "@/storage/articleTags";
import type { Database } from "@/storage/database";
import type { NewRecord } from "@/storage/records";
import { listTagsByCurrentName, searchTags } from "@/storage/tags";
import { insertTestArticle } from "@test/factories/articleFactories";

/** Applies `tagNames` as the result of automatic tagging in English. */
export function proposeTags(database: Database, articleId: string, tagNames: string[]): Promise<void> {
    const proposals = tagNames.map((name) => ({ name, englishName: name }));
    return database.runTransaction((transaction) => applyAutomaticTags(transaction, articleId, proposals));
}

/** Inserts an article with automatic tags and returns its ID. */
export async function insertTaggedArticle(
    database: Database,
    tagNames: string[],
    fields: Partial<NewRecord<"article">> = {},
): Promise<string> {
    const { id } = await insertTestArticle(database, fields);
    await proposeTags(database, id, tagNames);
    return id;
}

/** Returns the ID of the unmerged tag named `name`. */
export async function getTagId(database: Database, name: string): Promise<string> {
    const [tag] = await listTagsByCurrentName(database, name);
    if (!tag) {
        throw new Error(`No tag has the name "${name}"`);
    }
    return tag.id;
}

/** Returns the names of an article's visible tags in alphabetical order. */
export async function listArticleTagNames(database: Database, articleId: string): Promise<string[]> {
    return (await listArticleTags(database, articleId)).map((tag) => tag.name);
}

/** Returns the name and the article count of each visible tag, most used first. */
export async function listTagCounts(database: Database): Promise<[string, number][]> {
    return (await searchTags(database, "", 100)).map((tag) => [tag.name, tag.articleCount]);
}
