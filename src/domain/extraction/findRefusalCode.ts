import { collectBlocks } from "@/domain/extraction/collectBlocks";
import { INTERSTITIALS, type Interstitial } from "@/domain/extraction/interstitials";
import { getTotalWidth, isProse, type PageBlock } from "@/domain/extraction/pageBlock";
import { parseHtml } from "@/domain/extraction/parseHtml";
import type { ProcessingErrorCode } from "@/models/errors";

type ExtractedPage = {
    html: string;
    title: string;
    blocks: PageBlock[];
    /** True when the page declares itself an article. A paywall or a consent page can do so too. */
    hasArticleMarkup: boolean;
};

const QUOTATION = /"[^"]{0,200}"|[“„][^“”]{0,200}[“”]|[«»][^«»]{0,200}[«»]|‘[^‘’]{0,200}’|「[^」]{0,200}」/g;

// Display widths of the extracted text. The less text there is, the weaker the evidence that refuses it.
const MAX_WIDTH_FOR_MESSAGE = 4000;
const MAX_WIDTH_FOR_TITLE = 800;
const MAX_REMNANT_WIDTH = 100;
const MIN_ARTICLE_WIDTH = 16;

const MIN_VOCABULARY_FRACTION = 0.5;
const MIN_ARTICLE_PARAGRAPH_COUNT = 3;
const MIN_INDEX_HEADING_COUNT = 5;
const MIN_INDEX_HEADING_FRACTION = 0.25;

/** Returns the reason why the text that was extracted from a page is not an article, or null. */
export function findRefusalCode(page: ExtractedPage): ProcessingErrorCode | null {
    const { html, blocks, hasArticleMarkup } = page;
    const width = getTotalWidth(blocks);
    const interstitial =
        INTERSTITIALS.find((candidate) => width <= MAX_WIDTH_FOR_TITLE && hasInterstitialTitle(page, candidate)) ??
        INTERSTITIALS.find((candidate) => width <= MAX_WIDTH_FOR_MESSAGE && hasInterstitialMessage(page, candidate));
    if (interstitial) {
        return interstitial.errorCode;
    }
    if (width > MAX_REMNANT_WIDTH) {
        return isIndexPage(blocks) ? "pageNotArticle" : null;
    }
    const hasSentence = width >= MIN_ARTICLE_WIDTH && blocks.some(isProse);
    return hasSentence && hasArticleMarkup ? null : findRemnantRefusalCode(html, hasSentence);
}

/** An error page can keep the site's title, and name the error only in its first heading. */
function hasInterstitialTitle({ title, blocks, hasArticleMarkup }: ExtractedPage, interstitial: Interstitial): boolean {
    const heading = !hasArticleMarkup && blocks[0]?.kind === "heading" ? blocks[0].text : "";
    return interstitial.title.test(title) || interstitial.title.test(heading);
}

function hasInterstitialMessage(page: ExtractedPage, interstitial: Interstitial): boolean {
    const { title, blocks, hasArticleMarkup } = page;
    if (!hasArticleMarkup) {
        return interstitial.message.test(title.replace(QUOTATION, "")) || isInterstitialText(blocks, interstitial);
    }
    const isArticleOnSubject =
        interstitial.vocabulary.test(title) && blocks.filter(isProse).length >= MIN_ARTICLE_PARAGRAPH_COUNT;
    return !isArticleOnSubject && isInterstitialText(blocks, interstitial);
}

/** Extraction removes dialogs and forms. When it leaves almost no text, the reason is in what it removed. */
function findRemnantRefusalCode(html: string, hasSentence: boolean): ProcessingErrorCode | null {
    const { body } = parseHtml(html);
    const pageBlocks = collectBlocks(body).filter((block) => block.linkDensity < 1);
    const interstitial = INTERSTITIALS.find((candidate) => isInterstitialText(pageBlocks, candidate));
    if (interstitial) {
        return interstitial.errorCode;
    }
    if (body.querySelector("input[type=password]")) {
        return "pageNeedsSignIn";
    }
    if (body.querySelector("[class*=captcha], [id*=captcha], [id^=challenge-]")) {
        return "pageBlocked";
    }
    return hasSentence ? null : "pageNotArticle";
}

function isInterstitialText(blocks: PageBlock[], { message, vocabulary }: Interstitial): boolean {
    if (!blocks.some((block) => block.kind !== "quote" && message.test(block.text.replace(QUOTATION, "")))) {
        return false;
    }
    const relatedBlocks = blocks.filter((block) => vocabulary.test(block.text) || message.test(block.text));
    return getTotalWidth(relatedBlocks) >= getTotalWidth(blocks) * MIN_VOCABULARY_FRACTION;
}

/** A home page or a section page consists of headlines that link to articles, each with a short teaser. */
function isIndexPage(blocks: PageBlock[]): boolean {
    const linkedHeadings = blocks.filter((block) => block.kind === "heading" && block.linkDensity === 1);
    return (
        linkedHeadings.length >= MIN_INDEX_HEADING_COUNT &&
        getTotalWidth(linkedHeadings) >= getTotalWidth(blocks) * MIN_INDEX_HEADING_FRACTION
    );
}
