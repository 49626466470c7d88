import { Readability } from "@mozilla/readability";

import { collectBlocks } from "@/domain/extraction/collectBlocks";
import { filterBlocks } from "@/domain/extraction/filterBlocks";
import { findMainContainer } from "@/domain/extraction/findMainContainer";
import { findRefusalCode } from "@/domain/extraction/findRefusalCode";
import { findTitle } from "@/domain/extraction/findTitle";
import { formatBlocks } from "@/domain/extraction/formatBlocks";
import { mergeSplitContainers } from "@/domain/extraction/mergeSplitContainers";
import { normalizeStructure } from "@/domain/extraction/normalizeStructure";
import { getTotalWidth, isProse, type PageBlock } from "@/domain/extraction/pageBlock";
import { parseHtml } from "@/domain/extraction/parseHtml";
import { removeBoilerplate } from "@/domain/extraction/removeBoilerplate";
import { validateExtractedText } from "@/domain/extraction/validateExtractedText";
import { ProcessingError } from "@/models/errors";

/** Below this length Readability retries with its filters off. Its default of 500 adds menus to a short CJK article. */
const READABILITY_RETRY_LENGTH = 140;
/** Readability has missed the article when it returns less than this fraction of the main container. */
const MIN_MAIN_CONTAINER_FRACTION = 0.3;
/** Readability cannot yield, and blocks the thread for seconds on a larger page, which is a book or a long table. */
const MAX_READABILITY_ELEMENT_COUNT = 20_000;
const ARTICLE_MARKUP = "meta[property='og:type'][content=article], article h1";

/**
 * Returns the title and the main text of a page, in the format that `parseBlocks` reads. The title can be empty.
 * Throws `ProcessingError` when the page exceeds a limit or has no readable article.
 */
export function extractArticle({ html, url }: { html: string; url: string }): { title: string; text: string } {
    const page = parseHtml(html);
    const title = findTitle(page, url);
    const hasArticleMarkup = page.querySelector(ARTICLE_MARKUP) !== null;
    const blocks = filterBlocks(selectArticleBlocks(page), title);
    const refusalCode = findRefusalCode({ html, title, blocks, hasArticleMarkup });
    if (refusalCode) {
        throw new ProcessingError(
            refusalCode,
            `html is not an article: its ${blocks.length} blocks match ${refusalCode}`,
        );
    }
    return { title, text: validateExtractedText(formatBlocks(blocks)) };
}

function selectArticleBlocks(page: Document): PageBlock[] {
    normalizeStructure(page.body);
    const mainContainer = findMainContainer(page.body);
    removeBoilerplate(page.body, mainContainer);
    const mainBlocks = collectBlocks(mainContainer);
    if (page.body.querySelectorAll("*").length > MAX_READABILITY_ELEMENT_COUNT) {
        return mainBlocks;
    }
    mergeSplitContainers(mainContainer);
    const blocks = runReadability(page);
    return hasMissedArticle(blocks, mainBlocks.filter(isProse)) ? mainBlocks : blocks;
}

function runReadability(page: Document): PageBlock[] {
    const options = { serializer: collectBlocks, keepClasses: true, charThreshold: READABILITY_RETRY_LENGTH };
    return new Readability(page, options).parse()?.content ?? [];
}

function hasMissedArticle(selectedBlocks: PageBlock[], mainProse: PageBlock[]): boolean {
    const selectedTexts = new Set(selectedBlocks.map((block) => block.text));
    const sharedWidth = getTotalWidth(mainProse.filter((block) => selectedTexts.has(block.text)));
    const mainWidth = getTotalWidth(mainProse);
    return sharedWidth < mainWidth * MIN_MAIN_CONTAINER_FRACTION && mainWidth > getTotalWidth(selectedBlocks) / 2;
}
