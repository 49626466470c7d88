import { createSnippet, type Snippet } from "@/domain/search/createSnippet";
import { findTermRanges } from "@/domain/search/findTermRanges";
import { parseSearchQuery } from "@/domain/search/parseSearchQuery";
import { buildGlobPattern } from "@/domain/search/searchTerm";
import type { Queryable } from "@/storage/database";
import { findTitlePassageId } from "@/storage/passages";
import { listMatchingPassages, readPassages, type MatchingPassage } from "@/storage/passageSearch";
import type { TextRange } from "@/utils/text/parseBlocks";

export type SearchMatch = { titleRanges: TextRange[]; snippet: Snippet | null };

const NO_MATCH: SearchMatch = { titleRanges: [], snippet: null };

/** Returns what a result row highlights. `snippet` is null when only the title matches. */
export async function findSearchMatch(queryable: Queryable, articleId: string, query: string): Promise<SearchMatch> {
    const titlePassageId = await findTitlePassageId(queryable, articleId);
    if (titlePassageId === null) {
        return NO_MATCH;
    }
    for (const terms of parseSearchQuery(query)) {
        const passagesByTerm = await Promise.all(
            terms.map((term) => listMatchingPassages(queryable, titlePassageId, buildGlobPattern(term))),
        );
        if (passagesByTerm.every((passages) => passages.length > 0)) {
            const textPassages = passagesByTerm.flat().filter(({ id }) => id !== titlePassageId);
            const [passage] = await readPassages(queryable, [selectBestPassageId(textPassages) ?? titlePassageId]);
            return passage
                ? {
                      titleRanges: findTermRanges(passage.articleTitle, terms),
                      snippet: createSnippet(passage.text, terms),
                  }
                : NO_MATCH;
        }
    }
    return NO_MATCH;
}

/** `matches` lists a passage once per term. Among equals, the translation wins, because the reader shows it first. */
function selectBestPassageId(matches: MatchingPassage[]): number | undefined {
    const termCounts = new Map<number, number>();
    for (const { id } of [...matches].sort((first, second) => second.isTranslation - first.isTranslation)) {
        termCounts.set(id, (termCounts.get(id) ?? 0) + 1);
    }
    return [...termCounts].sort(([, firstCount], [, secondCount]) => secondCount - firstCount)[0]?.[0];
}
