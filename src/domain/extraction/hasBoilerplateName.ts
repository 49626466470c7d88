import { collapseWhitespace } from "@/utils/text/collapseWhitespace";

/** Words that mark an element as boilerplate when they occur in its class, ID or itemprop. */
const BOILERPLATE_WORDS = new Set(
    `caption captions figcaption credit credits copyright gallery slideshow carousel lightbox
    byline author authors bio dateline timestamp postmeta breadcrumb breadcrumbs
    share shares sharing sharedaddy toolbar taglist pagination pager
    related recommended recommend recommendations recirculation popular trending readmore outbrain taboola
    ad ads advert advertisement advertising sponsor sponsored promo cta affiliate disclosure disclaimer
    newsletter subscribe signup donate cookie cookies consent gdpr modal popup popover tooltip rollover
    comment comments commentlist respond nocontent noprint footer`.split(/\s+/),
);
/** Words that also name wrappers of whole articles, as in "date-group". They mark only a short element. */
const AMBIGUOUS_WORDS = new Set("date published updated meta metadata follow print rating tags categories".split(" "));
const MAX_SHORT_ELEMENT_LENGTH = 300;
/** Class names that give a state, a taxonomy or a style variant, such as "has-comments", "tag-ads" or "print:flex". */
const MODIFIER_CLASSES = /(?:^|\s)(?:(?:tag|category|format|type)-|(?:\S*[-_])?(?:has|is|no|with)[-_]|[\w-]+:)\S+/g;
const NAME_WORD = /[A-Z]?[a-z]+|[A-Z]+(?![a-z])/g;

/** Returns true when the class, ID or itemprop of `element` names something that surrounds an article. */
export function hasBoilerplateName(element: Element): boolean {
    const className = element.getAttribute("class") ?? "";
    const names = `${className.replace(MODIFIER_CLASSES, " ")} ${element.id} ${element.getAttribute("itemprop") ?? ""}`;
    const words = names.match(NAME_WORD)?.map((word) => word.toLowerCase()) ?? [];
    if (words.some((word) => BOILERPLATE_WORDS.has(word))) {
        return true;
    }
    const hasAmbiguousWord = words.some((word) => AMBIGUOUS_WORDS.has(word));
    return hasAmbiguousWord && collapseWhitespace(element.textContent).length <= MAX_SHORT_ELEMENT_LENGTH;
}
