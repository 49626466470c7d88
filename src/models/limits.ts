export const BYTES_PER_MEGABYTE = 1_000_000;

/** Input limits. A character is a Unicode code point. */
export const LIMITS = {
    textCharacters: 50_000,
    titleCharacters: 200,
    urlCharacters: 8_000,
    fileBytes: 50 * BYTES_PER_MEGABYTE,
    audioSeconds: 60 * 60,
    pageBytes: 10 * BYTES_PER_MEGABYTE,
    pageTimeoutMs: 30_000,
    pageElements: 100_000,
    pageNestingDepth: 500,
    extractedCharacters: 2_000_000,
    organizedCharacters: 100_000,
    correctionCharacters: 500,
    correctionCharactersPerArticle: 1_000,
    chatQuestionCharacters: 500,
    tagNameCharacters: 40,
    conceptTitleCharacters: 100,
    conceptSummaryCharacters: 5_000,
    importFileBytes: 50 * BYTES_PER_MEGABYTE,
    importLinks: 50_000,
} as const;
