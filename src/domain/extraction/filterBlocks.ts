import {
    CALL_TO_ACTION,
    CONTROL_LABEL,
    CREDIT_LINE,
    CROSS_REFERENCE,
    CROSS_REFERENCE_HEADING,
    PUBLICATION_DETAILS,
    TRAILING_SECTION_HEADING,
} from "@/domain/extraction/boilerplatePhrases";
import { getTotalWidth, isProse, type PageBlock } from "@/domain/extraction/pageBlock";
import { getDisplayWidth } from "@/utils/text/getDisplayWidth";

const MAX_LINK_DENSITY = 0.8;
const MAX_TRAILING_LINK_DENSITY = 0.3;
/** An address that is written out, or a full sentence, is the author's text even when all of it is a link. */
const AUTHORED_LINK_TEXT = /https?:\/\/|www\.|[^.][.。]$/;
/** No phrase pattern removes a block wider than this. */
const MAX_NOTICE_WIDTH = 300;
/** A heading such as "About the author" ends the article only when this fraction of the text precedes it. */
const MIN_ARTICLE_FRACTION = 0.7;

/** Removes the blocks that are not part of the article: link lists, labels, and the notices before and after it. */
export function filterBlocks(blocks: PageBlock[], title: string): PageBlock[] {
    const contentBlocks = removeTrailingSections(blocks).filter(
        (block, index) => !isNavigation(block) && !isLabel(block) && !isLinkListHeading(blocks, index),
    );
    return removePostamble(removePreamble(contentBlocks, title));
}

function removeTrailingSections(blocks: PageBlock[]): PageBlock[] {
    const minWidth = getTotalWidth(blocks) * MIN_ARTICLE_FRACTION;
    let precedingWidth = 0;
    for (const [index, { kind, text }] of blocks.entries()) {
        if (precedingWidth >= minWidth && kind !== "listItem" && TRAILING_SECTION_HEADING.test(text)) {
            return blocks.slice(0, index);
        }
        precedingWidth += getDisplayWidth(text);
    }
    return blocks;
}

function removePreamble(blocks: PageBlock[], title: string): PageBlock[] {
    const isPreamble = (block: PageBlock): boolean =>
        (block.text === title && blocks.length > 1) || isPublicationLine(block) || isCallToAction(block);
    const bodyStart = blocks.findIndex((block) => isProse(block) && !isPreamble(block));
    return blocks.filter((block, index) => index >= bodyStart || !isPreamble(block));
}

function removePostamble(blocks: PageBlock[]): PageBlock[] {
    const lastIndex = blocks.findLastIndex((block) => !isPostamble(block));
    return blocks.slice(0, lastIndex + 1);
}

function isPostamble(block: PageBlock): boolean {
    const isLinkLine = block.kind === "paragraph" && block.linkDensity > MAX_TRAILING_LINK_DENSITY;
    const isDanglingLabel = block.kind === "heading" || (isLinkLine && !AUTHORED_LINK_TEXT.test(block.text));
    return (isDanglingLabel && !isProse(block)) || isCallToAction(block);
}

function isNavigation({ kind, text, linkDensity }: PageBlock): boolean {
    const isTextBlock = kind === "paragraph" || kind === "listItem";
    return isTextBlock && linkDensity > MAX_LINK_DENSITY && !AUTHORED_LINK_TEXT.test(text);
}

function isLinkListHeading(blocks: PageBlock[], index: number): boolean {
    const [block, ...nextBlocks] = blocks.slice(index, index + 3);
    const linkItems = nextBlocks.filter((nextBlock) => nextBlock.kind === "listItem" && isNavigation(nextBlock));
    return linkItems.length === 2 && block !== undefined && block.kind !== "listItem" && !isProse(block);
}

function isLabel(block: PageBlock): boolean {
    const { kind, text, linkDensity } = block;
    const isCrossReference = CROSS_REFERENCE_HEADING.test(text) || (linkDensity > 0 && CROSS_REFERENCE.test(text));
    const isControl = kind !== "heading" && CONTROL_LABEL.test(text);
    return canBeNotice(block) && (isCrossReference || isControl || CREDIT_LINE.test(text));
}

function isCallToAction(block: PageBlock): boolean {
    return canBeNotice(block) && CALL_TO_ACTION.test(block.text);
}

function isPublicationLine(block: PageBlock): boolean {
    return block.kind === "paragraph" && !isProse(block) && PUBLICATION_DETAILS.test(block.text);
}

function canBeNotice({ kind, text }: PageBlock): boolean {
    return kind !== "code" && kind !== "quote" && getDisplayWidth(text) <= MAX_NOTICE_WIDTH;
}
