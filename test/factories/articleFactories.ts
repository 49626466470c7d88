import type { Article } from "@/models/article";
import type { Database } from "@/storage/database";
import { insertRecord, type NewRecord } from "@/storage/records";
import { getSettings } from "@/storage/settings";

/** Inserts an organized English article. It has no job and is not indexed for search. */
export function insertTestArticle(database: Database, fields: Partial<NewRecord<"article">> = {}): Promise<Article> {
    return database.runTransaction(async (transaction) => {
        const { deviceId } = await getSettings(transaction);
        const article: NewRecord<"article"> = {
            id: transaction.createId(),
            kind: "text",
            title: "How tides work",
            originalTitle: null,
            titleOrigin: "source",
            sourceUrl: null,
            normalizedUrl: null,
            fileRef: null,
            audioDurationSeconds: null,
            spokenLang: null,
            originalLang: "en",
            outputLang: "en",
            status: "done",
            errorCode: null,
            organizedCharacterCount: null,
            processingDeviceId: deviceId,
            createdAt: transaction.timestamp,
            summaryPoints: ["The Moon causes the tides."],
            originalText: "The Moon causes the tides. Most coasts see two tides a day. Spring tides are the highest.",
            translatedText: null,
            ...fields,
        };
        return insertRecord(transaction, "article", article, "user");
    });
}
