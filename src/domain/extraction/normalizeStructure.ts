import { hasBoilerplateName } from "@/domain/extraction/hasBoilerplateName";

const PERMALINK_SIGN = /^[\s\u200B#¶§]*$/;
const FOOTNOTE_NUMBER = /^\[?\d+\]?$/;
const LINE_NUMBERS = /^[\d\s]+$/;
const NOTE_CLASS = /\b(?:note|tip|warning|caution|admonition)\b/i;
/** The links beside a heading, such as "[edit | edit source]", have at most this many characters. */
const MAX_HEADING_CONTROLS_LENGTH = 40;

/** Rewrites the markup of headings, code, notes and checklists that later steps would mistake for boilerplate. */
export function normalizeStructure(body: Element): void {
    body.querySelectorAll("pre").forEach(normalizeCode);
    body.querySelectorAll("a[href*='#']").forEach(removeMarkerLink);
    body.querySelectorAll("h2, h3, h4, h5, h6").forEach(normalizeHeading);
    body.querySelectorAll("aside").forEach(unwrapNote);
    body.querySelectorAll("li input[type=checkbox]").forEach(removeCheckbox);
}

/** Reduces highlighted code to its text, since a class name such as "comment" would remove a token. */
function normalizeCode(code: Element): void {
    // Syntax highlighters end a line with <br> or wrap it in <div>.
    for (const line of code.querySelectorAll("br, div")) {
        if (!line.textContent.endsWith("\n") && !line.querySelector("br, div")) {
            line.after("\n");
        }
    }
    code.replaceChildren(code.textContent);
    if (code.matches("[class*=scroll] > :only-child")) {
        // Readability removes a wrapper for a class name such as "overflow-x-scroll".
        code.parentElement?.removeAttribute("class");
    }
    if (LINE_NUMBERS.test(code.textContent) && code.closest("td")?.nextElementSibling?.querySelector("pre")) {
        code.remove();
    }
}

/** Removes the permalink of a heading, and a footnote number that would read as part of the word before it. */
function removeMarkerLink(link: Element): void {
    const { textContent, previousSibling } = link;
    const isPermalink = PERMALINK_SIGN.test(textContent) && link.closest("h1, h2, h3, h4, h5, h6, dt") !== null;
    const isFootnoteMarker = FOOTNOTE_NUMBER.test(textContent) && /[^\s([]$/.test(previousSibling?.textContent ?? "");
    if (isPermalink || isFootnoteMarker) {
        link.remove();
    }
}

/** Readability removes a heading whose class contains "header", and a wrapper that has only a heading and links. */
function normalizeHeading(heading: Element): void {
    if (hasBoilerplateName(heading)) {
        return;
    }
    heading.removeAttribute("class");
    heading.querySelectorAll("[id]").forEach((anchor) => anchor.removeAttribute("id"));
    const wrapper = heading.parentElement;
    if (wrapper && isHeadingWrapper(wrapper, heading)) {
        wrapper.replaceWith(heading);
    }
}

function isHeadingWrapper(wrapper: Element, heading: Element): boolean {
    const controls = heading.nextElementSibling;
    return (
        wrapper.childElementCount === 2 &&
        wrapper.matches("div:not([style], [hidden], [aria-hidden])") &&
        Boolean(controls?.matches("a") || controls?.querySelector("a")) &&
        wrapper.textContent.trim().length - heading.textContent.trim().length <= MAX_HEADING_CONTROLS_LENGTH &&
        !hasBoilerplateName(wrapper)
    );
}

function unwrapNote(aside: Element): void {
    if (NOTE_CLASS.test(aside.getAttribute("class") ?? "") && !hasBoilerplateName(aside)) {
        const quote = aside.ownerDocument.createElement("blockquote");
        quote.append(...aside.childNodes);
        aside.replaceWith(quote);
    }
}

/** A list of ingredients or tasks with checkboxes would be removed as a form. */
function removeCheckbox(checkbox: Element): void {
    checkbox
        .closest("li")
        ?.querySelectorAll("label")
        .forEach((label) => label.replaceWith(...label.childNodes));
    checkbox.remove();
}
