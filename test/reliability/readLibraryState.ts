import type { AppRuntime } from "@/domain/appRuntime";
import { getQueueCounts } from "@/storage/jobCounts";
import { findInvariantViolations } from "@test/findInvariantViolations";

const QUERIES_BY_NAME = {
    articles:
        "SELECT title, sourceUrl, status, summaryPoints, originalText, translatedText FROM articles ORDER BY rowid",
    corrections: "SELECT text, applied FROM corrections ORDER BY text",
    concepts: "SELECT title, aliases, summary, sourceCount, isVisible FROM concepts ORDER BY title, sourceCount",
    excerpts: "SELECT excerpt FROM conceptSources ORDER BY excerpt",
    tags: "SELECT nameKey, articleCount FROM tags ORDER BY nameKey, articleCount",
    searchIndex:
        "SELECT titleTokens, bodyTokens FROM passageIndex JOIN passages ON id = passageIndex.rowid ORDER BY 1, 2",
    outbox: "SELECT transferIndex, count(*) FROM outbox GROUP BY transferIndex",
    pendingRepairs: "SELECT kind FROM pendingRepairs",
};

/** Returns the content of the library without its IDs and timestamps, which differ between two runs. */
export async function readLibraryState({ database, services }: AppRuntime) {
    const rowsByName: Record<string, unknown[]> = {};
    for (const [name, sql] of Object.entries(QUERIES_BY_NAME)) {
        rowsByName[name] = await database.selectRows(sql);
    }
    return {
        ...rowsByName,
        queueCounts: await getQueueCounts(database),
        fileCount: (await services.files.listFileRefs()).length,
        violations: await findInvariantViolations(database, services.files),
    };
}
