import { requeueArticle } from "@/domain/articles/requeueArticle";
import { validateText } from "@/domain/validateText";
import { InputError } from "@/models/errors";
import { LIMITS } from "@/models/limits";
import { listCorrections } from "@/storage/corrections";
import type { Database } from "@/storage/database";
import { insertRecord } from "@/storage/records";
import { countCodePoints } from "@/utils/text/codePoints";

/** Saves a correction and organizes the article again, which also refreshes its concepts. Throws `InputError`. */
export async function addCorrection(database: Database, articleId: string, input: string): Promise<void> {
    const text = validateText(input, LIMITS.correctionCharacters);
    await database.runTransaction(async (transaction) => {
        const corrections = await listCorrections(transaction, [articleId]);
        validateTotalLength([...corrections.map((correction) => correction.text), text]);
        await requeueArticle(transaction, articleId);
        await insertRecord(
            transaction,
            "correction",
            { id: transaction.createId(), articleId, text, applied: false, createdAt: transaction.timestamp },
            "user",
        );
    });
}

function validateTotalLength(texts: string[]): void {
    const limit = LIMITS.correctionCharactersPerArticle;
    const characterCount = countCodePoints(texts.join(""));
    if (characterCount > limit) {
        throw new InputError(
            "correctionsTooLong",
            `The corrections have ${characterCount} characters, limit is ${limit}`,
            { details: { limit } },
        );
    }
}
