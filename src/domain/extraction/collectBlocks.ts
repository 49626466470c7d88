import type { PageBlock } from "@/domain/extraction/pageBlock";
import { sumValues } from "@/utils/lists/sumValues";
import { collapseWhitespace } from "@/utils/text/collapseWhitespace";

type BlockStyle = Pick<PageBlock, "kind" | "prefix">;

/** What a node inherits from its ancestors. */
type Scope = { style: BlockStyle; listDepth: number; isInLink: boolean };

/** The finished blocks, and the inline text of the block that is still open. */
type Collector = { blocks: PageBlock[]; text: string; linkText: string; listMarker: string | null };

const BLOCK_TAGS = new Set(
    `address article aside blockquote br caption center dd details div dl dt fieldset figcaption figure footer form
    h1 h2 h3 h4 h5 h6 header hr li main ol p pre section summary table tbody td tfoot th thead tr ul`.split(/\s+/),
);
const SUPERSCRIPT_DIGITS = "⁰¹²³⁴⁵⁶⁷⁸⁹";
const ROOT_SCOPE: Scope = { style: { kind: "paragraph", prefix: "" }, listDepth: 0, isInLink: false };
/** A row with a longer cell belongs to a layout table, whose cells are read as paragraphs. */
const MAX_TABLE_CELL_LENGTH = 400;
/** A line break in the source between two Chinese or Japanese characters is not a space. */
const CJK_LINE_BREAK = /([\u3001-\u9FFF\uFF00-\uFFEF])[ \t\r]*\n\s*(?=[\u3001-\u9FFF\uFF00-\uFFEF])/g;

/** Flattens the content of `root` into text blocks in document order. */
export function collectBlocks(root: Node): PageBlock[] {
    const collector: Collector = { blocks: [], text: "", linkText: "", listMarker: null };
    visitChildren(root, ROOT_SCOPE, collector);
    closeBlock(ROOT_SCOPE, collector);
    return collector.blocks;
}

function visitChildren(parent: Node, scope: Scope, collector: Collector): void {
    for (let node = parent.firstChild; node; node = node.nextSibling) {
        if (node.nodeType === node.ELEMENT_NODE) {
            visitElement(node as Element, scope, collector);
        } else if (node.nodeType === node.TEXT_NODE) {
            collector.text += node.textContent;
            collector.linkText += scope.isInLink ? node.textContent : "";
        }
    }
}

function visitElement(element: Element, scope: Scope, collector: Collector): void {
    const tagName = element.localName.toLowerCase();
    if (tagName === "sup" && /^[-−]?\d+$/.test(element.textContent)) {
        collector.text += element.textContent.replace(
            /./g,
            (character) => SUPERSCRIPT_DIGITS[Number(character)] ?? "⁻",
        );
        return;
    }
    if (!BLOCK_TAGS.has(tagName)) {
        const isLink = tagName === "a" && element.hasAttribute("href");
        visitChildren(element, isLink ? { ...scope, isInLink: true } : scope, collector);
        return;
    }
    closeBlock(scope, collector);
    const wholeBlock = tagName === "pre" ? createCodeBlock(element) : tagName === "tr" ? createTableRow(element) : null;
    if (wholeBlock) {
        collector.blocks.push(wholeBlock);
        return;
    }
    if (tagName === "ol") {
        numberListItems(element);
    }
    if (tagName === "li") {
        collector.listMarker = getListMarker(element, scope.listDepth);
    }
    const childScope = getChildScope(tagName, scope);
    visitChildren(element, childScope, collector);
    closeBlock(childScope, collector);
    if (tagName === "li") {
        collector.listMarker = null;
    }
}

function getChildScope(tagName: string, scope: Scope): Scope {
    if (/^h[1-6]$/.test(tagName)) {
        return { ...scope, style: { kind: "heading", prefix: `${"#".repeat(Number(tagName[1]))} ` } };
    }
    if (tagName === "blockquote") {
        return { ...scope, style: { kind: "quote", prefix: "> " } };
    }
    return tagName === "ul" || tagName === "ol" ? { ...scope, listDepth: scope.listDepth + 1 } : scope;
}

function closeBlock(scope: Scope, collector: Collector): void {
    const text = collapseWhitespace(collector.text.replace(CJK_LINE_BREAK, "$1"));
    if (text !== "") {
        const style: BlockStyle =
            collector.listMarker === null ? scope.style : { kind: "listItem", prefix: collector.listMarker };
        const linkDensity = Math.min(1, collapseWhitespace(collector.linkText).length / text.length);
        collector.blocks.push({ ...style, text, linkDensity });
        collector.listMarker = null;
    }
    collector.text = "";
    collector.linkText = "";
}

function numberListItems(list: Element): void {
    const firstNumber = Number(list.getAttribute("start")) || 1;
    [...list.children].forEach((item, index) => item.setAttribute("value", String(firstNumber + index)));
}

function getListMarker(item: Element, listDepth: number): string {
    const indentation = "  ".repeat(Math.max(0, listDepth - 1));
    const itemNumber = item.getAttribute("value");
    return itemNumber ? `${indentation}${itemNumber}. ` : `${indentation}- `;
}

function createCodeBlock(element: Element): PageBlock | null {
    const text = element.textContent.replace(/^\s*\n/, "").trimEnd();
    return text === "" ? null : { kind: "code", prefix: "", text, linkDensity: 0 };
}

function createTableRow(row: Element): PageBlock | null {
    if (row.children.length < 2 || row.querySelector("table, pre, h1, h2")) {
        return null;
    }
    const cells = [...row.children].map(collectBlocks);
    const cellTexts = cells.map((blocks) => blocks.map((block) => block.text.replaceAll("|", "¦")).join(" "));
    const textLength = cellTexts.join("").length;
    if (textLength === 0 || cellTexts.some((text) => text.length > MAX_TABLE_CELL_LENGTH)) {
        return null;
    }
    const linkLength = sumValues(cells.flat().map((block) => block.linkDensity * block.text.length));
    return { kind: "tableRow", prefix: "", text: `| ${cellTexts.join(" | ")} |`, linkDensity: linkLength / textLength };
}
