import { splitTableCells } from "@/domain/reader/splitTableCells";
import { normalizeText } from "@/domain/validateText";
import type { Language } from "@/models/language";
import { collapseWhitespace } from "@/utils/text/collapseWhitespace";
import { parseBlocks, type TextBlock, type TextRange } from "@/utils/text/parseBlocks";
import { splitAtSentences } from "@/utils/text/splitAtSentences";

const UNIT_TOKEN_LIMIT = 400;
const LANGUAGES_WITHOUT_SPACES: Language[] = ["ja", "zh-Hans", "zh-Hant"];

const LETTER = /\p{L}/u;
const LEADING_BLOCK_SYNTAX = /^(?:```|#{1,6} |[-*•] |>| )+/;

/** A range of the article's text that is translated on its own: a block, a part of a long block, or a table cell. */
type TranslationUnit = TextRange & { text: string; isTableCell: boolean };

/** Lists the units in the first `length` characters of `text`. Prefixes, code and bare numbers are not translated. */
export function listTranslationUnits(text: string, length: number, languageTag: string): TranslationUnit[] {
    return parseBlocks(text)
        .filter((block) => block.start < length && block.kind !== "code")
        .flatMap((block) => splitBlock({ ...block, text: block.text.slice(0, length - block.start) }, languageTag))
        .filter((unit) => LETTER.test(unit.text));
}

/**
 * Replaces each unit of `text` with its translation. A unit without a usable translation stays as it is.
 * Only the units change, so block n of the result is block n of `text`.
 */
export function applyTranslations(
    text: string,
    units: TranslationUnit[],
    translationsByText: Map<string, string | undefined>,
    targetLang: Language,
): string {
    const sentenceSeparator = LANGUAGES_WITHOUT_SPACES.includes(targetLang) ? "" : " ";
    const pieces: string[] = [];
    let offset = 0;
    for (const unit of units) {
        const isAdjacent = offset > 0 && unit.start === offset;
        pieces.push(isAdjacent ? sentenceSeparator : text.slice(offset, unit.start));
        pieces.push(formatTranslation(unit, translationsByText.get(unit.text) ?? ""));
        offset = unit.end;
    }
    return pieces.join("") + text.slice(offset);
}

function splitBlock(block: TextBlock, languageTag: string): TranslationUnit[] {
    if (block.kind === "tableRow") {
        return splitTableCells(block).map((cell) => ({ ...cell, isTableCell: true }));
    }
    return splitAtSentences(block.text, languageTag, UNIT_TOKEN_LIMIT).map((range) => {
        const text = block.text.slice(range.start, range.end).trimEnd();
        const start = block.start + range.start;
        return { text, start, end: start + text.length, isTableCell: false };
    });
}

/** Removes the line breaks and the Markdown syntax with which model output would change the block structure. */
function formatTranslation(unit: TranslationUnit, translatedText: string): string {
    const line = collapseWhitespace(normalizeText(translatedText)).replace(LEADING_BLOCK_SYNTAX, "");
    if (!LETTER.test(line)) {
        return unit.text;
    }
    return unit.isTableCell ? line.replaceAll("|", "/") : line;
}
