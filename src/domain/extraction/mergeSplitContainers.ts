/** Page builders nest each section of an article in up to this many wrappers. */
const MAX_WRAPPER_DEPTH = 6;
/** The siblings of these elements are other articles, reviews or layout cells. */
const BOUNDARY_TAGS = new Set(["article", "main", "body", "li", "td"]);
const MIN_SECTION_LENGTH = 60;

/**
 * Removes the wrappers that split an article into sections or single paragraphs. Readability selects one element and
 * its siblings, so it would return a single section, and it drops a wrapped paragraph that has a long link.
 */
export function mergeSplitContainers(mainContainer: Element): void {
    const paragraphWrappers = [...mainContainer.children].filter(isParagraphWrapper);
    for (const wrapper of [...paragraphWrappers, ...findSectionWrappers(mainContainer)]) {
        while (wrapper.firstChild) {
            wrapper.before(wrapper.firstChild);
        }
        wrapper.remove();
    }
}

function isParagraphWrapper(element: Element): boolean {
    const hasOneParagraph = element.childElementCount === 1 && element.firstElementChild?.localName === "p";
    return element.localName === "div" && hasOneParagraph && !element.matches("[style], [hidden], [aria-hidden]");
}

/** Returns the wrappers of every section that has its own copy of the wrappers around `mainContainer`. */
function findSectionWrappers(mainContainer: Element): Element[] {
    if (!mainContainer.getAttribute("class")) {
        return [];
    }
    const signatures: string[] = [];
    let sectionWrappers: Element[] = [];
    let wrapper = mainContainer;
    while (signatures.length < MAX_WRAPPER_DEPTH && wrapper.parentElement && !BOUNDARY_TAGS.has(wrapper.localName)) {
        signatures.unshift(getSignature(wrapper));
        const sections = [...wrapper.parentElement.children].map((sibling) => findWrappers(sibling, signatures));
        if (sections.filter((wrappers) => wrappers.length > 0).length > 1) {
            sectionWrappers = sections.flat();
        }
        wrapper = wrapper.parentElement;
    }
    return sectionWrappers;
}

/** Returns `element` and its descendants along each path that matches `signatures` and ends in text. */
function findWrappers(element: Element, [signature, ...childSignatures]: string[]): Element[] {
    if (getSignature(element) !== signature) {
        return [];
    }
    if (childSignatures.length === 0) {
        return element.textContent.trim().length >= MIN_SECTION_LENGTH ? [element] : [];
    }
    const childWrappers = [...element.children].flatMap((child) => findWrappers(child, childSignatures));
    return childWrappers.length === 0 ? [] : [element, ...childWrappers];
}

/** Returns the tag and the class names of `element`, without those that number an instance. */
function getSignature(element: Element): string {
    const classNames = [...element.classList].filter((className) => !/\d/.test(className));
    return [element.localName, ...(classNames.length > 0 ? classNames : element.classList)].join(".");
}
