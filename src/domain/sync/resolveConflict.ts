import { selectAliases } from "@/domain/concepts/names/conceptNames";
import type { Article } from "@/models/article";
import type { Concept } from "@/models/concept";
import { getRevision, type RecordVersion } from "@/models/recordVersion";

/**
 * Merges two versions of one record. The argument order matters only for identical versions: it returns `second`.
 * The later version wins, unless the earlier one has the later user edit. A result that differs from the later
 * version is stamped after it, so that the server and the other devices accept it.
 */
export function resolveConflict(first: RecordVersion, second: RecordVersion): RecordVersion {
    const [earlier, later] = compareVersions(first, second) <= 0 ? [first, second] : [second, first];
    const [winner, loser] =
        earlier.record.userUpdatedAt > later.record.userUpdatedAt ? [earlier, later] : [later, earlier];
    const merged = mergeFields(winner, loser);
    return compareVersions(merged, later) === 0 ? later : stampAfter(merged, later);
}

/** Orders two versions of one record as the server does. Returns 0 when they are identical. */
export function compareVersions(first: RecordVersion, second: RecordVersion): number {
    if (first === second || first.record.updatedAt !== second.record.updatedAt) {
        return first.record.updatedAt - second.record.updatedAt;
    }
    const [firstRevision, secondRevision] = [getRevision(first), getRevision(second)];
    if (firstRevision === secondRevision) {
        return 0;
    }
    return firstRevision < secondRevision ? -1 : 1;
}

/** Returns `version` with timestamps that win against `other`. They ignore the clock, so all devices compute the same. */
export function stampAfter<Version extends RecordVersion>(version: Version, other: RecordVersion): Version {
    const updatedAt = Math.max(version.record.updatedAt, other.record.updatedAt) + 1;
    const userUpdatedAt = Math.max(version.record.userUpdatedAt, other.record.userUpdatedAt);
    return { ...version, record: { ...version.record, updatedAt, userUpdatedAt } };
}

function mergeFields(winner: RecordVersion, loser: RecordVersion): RecordVersion {
    if (winner.deleted || loser.deleted) {
        return winner;
    }
    if (winner.type === "article" && loser.type === "article") {
        return { ...winner, record: mergeArticles(winner.record, loser.record) };
    }
    if (winner.type === "concept" && loser.type === "concept") {
        return { ...winner, record: mergeConceptEdits(winner.record, loser.record) };
    }
    return winner;
}

/**
 * Keeps the title and the summary that the user wrote in `loser` when `winner` was written without having seen them.
 * A version that has seen an edit has `userEdited`, keeps a former title as an alias, and gains no generated summary.
 */
function mergeConceptEdits(winner: Concept, loser: Concept): Concept {
    if (!loser.userEdited) {
        return winner;
    }
    const hasMissedTitle =
        !winner.userEdited || (loser.aliases.includes(winner.title) && !winner.aliases.includes(loser.title));
    const hasMissedSummary = loser.isSummaryUserWritten && (!winner.userEdited || winner.summaryArticleIds.length > 0);
    return {
        ...winner,
        ...(hasMissedTitle && {
            title: loser.title,
            aliases: selectAliases(loser.title, [...loser.aliases, ...winner.aliases]),
        }),
        ...(hasMissedSummary && { summary: loser.summary, isSummaryUserWritten: true, summaryArticleIds: [] }),
        userEdited: true,
    };
}

/** Keeps a title that the user wrote on one device together with the processing results of another. */
function mergeArticles(winner: Article, loser: Article): Article {
    const contentSource = compareContent(loser, winner) > 0 ? loser : winner;
    const titleSource = [winner, loser].find((article) => article.titleOrigin === "user") ?? contentSource;
    return {
        ...contentSource,
        title: titleSource.title,
        originalTitle: titleSource.originalTitle,
        titleOrigin: titleSource.titleOrigin,
        updatedAt: winner.updatedAt,
        userUpdatedAt: winner.userUpdatedAt,
    };
}

// Extracted text outranks a later attempt without any, such as Reprocess on a device that lacks the file.
function compareContent(first: Article, second: Article): number {
    return (
        first.contentUserUpdatedAt - second.contentUserUpdatedAt ||
        Number(first.originalText !== "") - Number(second.originalText !== "") ||
        first.contentUpdatedAt - second.contentUpdatedAt
    );
}
