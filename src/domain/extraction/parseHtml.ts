import { Parser } from "htmlparser2";
import { parseHTML } from "linkedom";

import { ProcessingError } from "@/models/errors";
import { LIMITS } from "@/models/limits";

type Attributes = Record<string, string>;

const EMPTY_PAGE = "<!doctype html><html><head></head><body></body></html>";

/** Elements that are left out together with their content. */
const SKIPPED_TAGS = new Set(
    `script style link template nav svg canvas iframe object video audio map select textarea button datalist rt rp
    annotation annotation-xml source`.split(/\s+/),
);
/** Elements whose content is added to their parent. A page can omit, repeat or misplace the first three. */
const UNWRAPPED_TAGS = new Set(["html", "head", "body", "font", "picture", "wbr"]);
const METADATA_TAGS = new Set(["title", "meta"]);
/** Readability needs cubic time in the nesting depth, so wrappers below this depth are flattened. */
const MAX_WRAPPER_DEPTH = 60;
const SECTION_TAG = /^(?:h[1-6]|section|dt)$/;
const RETAINED_ATTRIBUTES =
    `class id href role itemprop hidden style aria-hidden aria-modal type name property content start colspan
    rowspan summary`.split(/\s+/);

/**
 * Builds a document that has only the elements and attributes that extraction reads.
 * Throws `ProcessingError` at the first element above the element limit or the nesting limit.
 */
export function parseHtml(html: string): Document {
    const page = parseHTML(EMPTY_PAGE).document;
    // The node that receives the content of each open element, or null when that content is skipped.
    const containers: (Element | null)[] = [page.body];
    let elementCount = 0;
    // The parser reports text in pieces, split at each character reference.
    let pendingText = "";

    function flushText(): void {
        if (pendingText !== "") {
            containers.at(-1)?.appendChild(page.createTextNode(pendingText));
            pendingText = "";
        }
    }

    function openElement(tagName: string, attributes: Attributes): Element | null {
        const parent = containers.at(-1);
        if (!parent || SKIPPED_TAGS.has(tagName)) {
            return null;
        }
        if (UNWRAPPED_TAGS.has(tagName)) {
            return parent;
        }
        if (containers.length > MAX_WRAPPER_DEPTH && (tagName === "div" || tagName === "span")) {
            parent.append(tagName === "div" ? page.createElement("br") : "");
            return parent;
        }
        if (tagName === "math" && attributes.alttext) {
            appendFormula(parent, attributes.alttext);
            return null;
        }
        const element = createElement(page, tagName, attributes);
        return (METADATA_TAGS.has(tagName) ? page.head : parent).appendChild(element);
    }

    new Parser({
        onopentag(tagName, attributes) {
            flushText();
            elementCount += 1;
            checkLimits(elementCount, containers.length);
            containers.push(openElement(tagName, attributes));
        },
        ontext(text) {
            pendingText += text;
        },
        onclosetag() {
            flushText();
            containers.pop();
        },
        onend: flushText,
    }).end(html);
    return page;
}

function appendFormula(parent: Element, latex: string): void {
    // A page that shows the formula as an image hides the wrapper of its MathML.
    if (parent.childElementCount === 0) {
        parent.removeAttribute("style");
    }
    parent.append(latex.replace(/^\{\\(?:display|text)style (.*)\}$/s, "$1"));
}

function createElement(page: Document, tagName: string, attributes: Attributes): Element {
    const element = page.createElement(tagName);
    for (const name of RETAINED_ATTRIBUTES) {
        const value = attributes[name];
        if (value !== undefined) {
            element.setAttribute(name, value);
        }
    }
    // Generators derive these IDs from the heading, as in "request-headers", so they say nothing about the layout.
    if ((SECTION_TAG.test(tagName) || attributes.class === "section") && attributes.id !== "comments") {
        element.removeAttribute("id");
    }
    return element;
}

function checkLimits(elementCount: number, depth: number): void {
    if (elementCount > LIMITS.pageElements) {
        throw new ProcessingError("pageTooLarge", `html has more than ${LIMITS.pageElements} elements`);
    }
    if (depth > LIMITS.pageNestingDepth) {
        throw new ProcessingError("pageTooLarge", `html is nested deeper than ${LIMITS.pageNestingDepth} elements`);
    }
}
