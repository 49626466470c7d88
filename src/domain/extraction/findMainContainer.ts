import { hasBoilerplateName } from "@/domain/extraction/hasBoilerplateName";
import { collapseWhitespace } from "@/utils/text/collapseWhitespace";
import { getDisplayWidth } from "@/utils/text/getDisplayWidth";

/** Elements whose text counts for their parent. */
const TEXT_TAGS = new Set("p span b strong i em u small mark code pre blockquote h1 h2 h3 h4 h5 h6".split(" "));
const PERIPHERAL_TAGS = new Set(["aside", "footer", "dialog", "figcaption", "noscript"]);
const HIDDEN_STYLE = /display:\s*none/;
const MIN_PROSE_WIDTH = 40;
const MAX_NOTICE_WIDTH = 800;
const PERIPHERAL_WEIGHT = 0.2;
const ARTICLE_BODY_WEIGHT = 4;

/** Returns the element whose own paragraphs hold the most prose, as a first estimate of where the article is. */
export function findMainContainer(body: Element): Element {
    let mainContainer = body;
    let maxScore = 0;

    /** Scores `element` and its descendants, and returns the prose width that it contributes to its parent. */
    function scoreElement(element: Element, parentWeight: number): number {
        const ownWeight = getWeight(element);
        const weight = parentWeight * ownWeight;
        let ownText = "";
        let proseWidth = 0;
        for (let node = element.firstChild; node; node = node.nextSibling) {
            if (node.nodeType === node.TEXT_NODE) {
                ownText += node.textContent;
            } else if ((node as Element).localName !== "a") {
                proseWidth += scoreElement(node as Element, weight);
            }
        }
        proseWidth += getProseWidth(ownText);
        const isTextElement = TEXT_TAGS.has(element.localName);
        if (!isTextElement && proseWidth * weight > maxScore) {
            mainContainer = element;
            maxScore = proseWidth * weight;
        }
        return proseWidth > 0 && (isTextElement || isParagraph(element)) ? proseWidth * Math.min(1, ownWeight) : 0;
    }

    scoreElement(body, 1);
    return isSiteNotice(mainContainer) ? body : mainContainer;
}

/** On a page that a script renders, the only prose is a notice or the footer. A long fallback can be the article. */
function isSiteNotice(element: Element): boolean {
    return element.closest("noscript, footer") !== null && getProseWidth(element.textContent) <= MAX_NOTICE_WIDTH;
}

/** A list item is excluded, because the teasers in a list of other articles would add up to a long text. */
function isParagraph(element: Element): boolean {
    if (element.localName === "li" || element.querySelector("br + br")) {
        return false;
    }
    return element.childElementCount === 1 || !element.querySelector("p, div, section, td");
}

function getProseWidth(text: string): number {
    const width = getDisplayWidth(collapseWhitespace(text));
    return width >= MIN_PROSE_WIDTH ? width : 0;
}

function getWeight(element: Element): number {
    if (element.getAttribute("itemprop")?.includes("articleBody")) {
        return ARTICLE_BODY_WEIGHT;
    }
    const isPeripheral =
        PERIPHERAL_TAGS.has(element.localName) ||
        element.getAttribute("role") === "dialog" ||
        HIDDEN_STYLE.test(element.getAttribute("style") ?? "") ||
        (hasBoilerplateName(element) && !element.querySelector("h1"));
    return isPeripheral ? PERIPHERAL_WEIGHT : 1;
}
