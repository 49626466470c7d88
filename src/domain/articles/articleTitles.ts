import { normalizeText } from "@/domain/validateText";
import type { Article } from "@/models/article";
import { LIMITS } from "@/models/limits";
import { truncateCodePoints } from "@/utils/text/codePoints";
import { collapseWhitespace } from "@/utils/text/collapseWhitespace";
import { parseBlocks } from "@/utils/text/parseBlocks";
import { splitByTokenLimit } from "@/utils/text/splitByTokenLimit";
import { splitSentences } from "@/utils/text/splitSentences";
import { getDomain } from "@/utils/url/getDomain";

const OPENING_CHARACTER_COUNT = 1_000;
const MAX_HEADLINE_LENGTH = 100;
/** About two lines of a Library row, in any script. */
const DERIVED_TITLE_TOKEN_LIMIT = 26;
const CLAUSE_ENDING = /[.,;:。、，；：]$/;
const FINAL_PERIOD = /[.。]$/;

/** Returns `title` as one line within the title limit. */
export function normalizeTitle(title: string): string {
    return truncateCodePoints(collapseWhitespace(normalizeText(title)), LIMITS.titleCharacters);
}

/** Returns the headline that `text` starts with, or else its first words as a provisional title. */
export function deriveTitleFromText(text: string): Pick<Article, "title" | "titleOrigin"> {
    const opening = truncateCodePoints(text, OPENING_CHARACTER_COUNT);
    const headline = findHeadline(opening);
    if (headline !== null) {
        return { title: normalizeTitle(headline), titleOrigin: "source" };
    }
    const firstSentence = normalizeTitle(splitSentences(opening, null)[0]?.text ?? opening);
    const [firstWords = "", ...remainder] = splitByTokenLimit(firstSentence, DERIVED_TITLE_TOKEN_LIMIT);
    const title = remainder.length > 0 ? `${firstWords.trimEnd()}…` : firstWords.replace(FINAL_PERIOD, "");
    return { title: title || firstSentence, titleOrigin: "provisional" };
}

/** Returns the domain and path of `url`, which identify a link until its page has been fetched. */
export function deriveTitleFromUrl(url: string): string {
    return normalizeTitle(getDomain(url) + decodePath(new URL(url).pathname).replace(/\/$/, ""));
}

function findHeadline(text: string): string | null {
    const [firstBlock, secondBlock] = parseBlocks(text);
    if (firstBlock?.kind === "heading") {
        return firstBlock.text;
    }
    if (firstBlock?.kind !== "paragraph" || !secondBlock) {
        return null;
    }
    const isWrappedSentence = /^\p{Ll}/u.test(secondBlock.prefix + secondBlock.text);
    const isHeadline = firstBlock.text.length <= MAX_HEADLINE_LENGTH && !CLAUSE_ENDING.test(firstBlock.text);
    return isHeadline && !isWrappedSentence ? firstBlock.text : null;
}

function decodePath(path: string): string {
    try {
        return decodeURI(path);
    } catch {
        // The path is percent-encoded in another charset than UTF-8.
        return path;
    }
}
