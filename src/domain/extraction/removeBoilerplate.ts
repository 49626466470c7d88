import { hasBoilerplateName } from "@/domain/extraction/hasBoilerplateName";
import { collapseWhitespace } from "@/utils/text/collapseWhitespace";
import { getDisplayWidth } from "@/utils/text/getDisplayWidth";

const SCREEN_READER_CLASS = /sr-only|screen-reader|visually-?hidden|off-?screen|skip-link/i;
const BOILERPLATE_TAGS = new Set(["figcaption", "aside", "footer", "dialog", "label", "noscript"]);
/** Syntax highlighters use class names such as "comment" and "meta". */
const CODE_TAGS = new Set(["pre", "code"]);
const STRUCTURED_CONTENT = "table, pre, blockquote";
const INLINE_TAGS = new Set(["a", "span", "time", "b", "strong", "i", "em", "cite", "abbr", "code"]);
const NAME_ATTRIBUTES = ["class", "id", "itemprop"];
const MAX_CAPTION_WIDTH = 200;
/** An image, a caption and a credit. */
const MAX_FIGURE_CHILD_COUNT = 3;
/** An element with more text than this and than the main container is not removed for its name alone. */
const MIN_ARTICLE_LENGTH = 1000;

/** Removes captions, bylines, promotions and similar elements. `mainContainer` and its ancestors always stay. */
export function removeBoilerplate(body: Element, mainContainer: Element): void {
    const protectedElements = new Set<Element>();
    for (const anchor of [mainContainer, body.querySelector("[itemprop~=articleBody]"), body.querySelector("main")]) {
        for (let element = anchor; element; element = element.parentElement) {
            protectedElements.add(element);
        }
    }

    const maxTextLength = Math.max(MIN_ARTICLE_LENGTH, getTextLength(mainContainer));

    function visitChildren(parent: Element): void {
        for (const element of [...parent.children]) {
            if (!protectedElements.has(element) && isBoilerplate(element, maxTextLength)) {
                element.remove();
                continue;
            }
            if (isInsideSentence(element)) {
                // Readability would cut a word out of the sentence for a name such as "author" or "menu-item".
                NAME_ATTRIBUTES.forEach((name) => element.removeAttribute(name));
            }
            if (!CODE_TAGS.has(element.localName)) {
                visitChildren(element);
            }
        }
    }

    visitChildren(body);
    for (const image of body.querySelectorAll("img")) {
        const figure = findUnmarkedFigure(image);
        if (figure && !protectedElements.has(figure)) {
            figure.remove();
        }
    }
}

function isBoilerplate(element: Element, maxTextLength: number): boolean {
    if (element.localName === "figure") {
        return element.querySelector(STRUCTURED_CONTENT) === null;
    }
    if (BOILERPLATE_TAGS.has(element.localName) || SCREEN_READER_CLASS.test(element.getAttribute("class") ?? "")) {
        return true;
    }
    if (element.localName === "sup") {
        // A footnote marker would read as part of the word or number before it.
        return element.querySelector("a") !== null;
    }
    return (
        hasBoilerplateName(element) &&
        !isInsideSentence(element) &&
        !element.querySelector("pre") &&
        getTextLength(element) < maxTextLength
    );
}

function getTextLength(element: Element): number {
    return collapseWhitespace(element.textContent).length;
}

/** A name or a date within running text is part of the sentence, whatever its class says. */
function isInsideSentence(element: Element): boolean {
    const hasText = (node: Node | null): boolean =>
        node?.nodeType === element.TEXT_NODE && /\p{L}/u.test(node.textContent ?? "");
    if (!INLINE_TAGS.has(element.localName)) {
        return false;
    }
    const { previousSibling, nextSibling, parentElement } = element;
    const startsInlineParent = previousSibling === null && parentElement !== null && isInsideSentence(parentElement);
    return hasText(previousSibling) || hasText(nextSibling) || startsInlineParent;
}

/** Returns the wrapper that holds only `image` and one short line after it: a figure without the <figure> tag. */
function findUnmarkedFigure(image: Element): Element | null {
    let figure = image;
    while (figure.textContent.trim() === "") {
        if (figure.previousElementSibling || !figure.parentElement) {
            return null;
        }
        figure = figure.parentElement;
    }
    const isIllustratedStep = figure.matches("ol > li > :only-child");
    if (figure.localName !== "div" || figure.childElementCount > MAX_FIGURE_CHILD_COUNT || isIllustratedStep) {
        return null;
    }
    const isShort = getDisplayWidth(collapseWhitespace(figure.textContent)) <= MAX_CAPTION_WIDTH;
    return isShort && !figure.querySelector(`h1, h2, h3, h4, ${STRUCTURED_CONTENT}`) ? figure : null;
}
