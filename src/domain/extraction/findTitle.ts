import { normalizeTitle } from "@/domain/articles/articleTitles";
import { getDisplayWidth } from "@/utils/text/getDisplayWidth";
import { getDomain } from "@/utils/url/getDomain";

/** A separator before a site or section name. CJK titles use "_" and "-" without spaces. */
const TITLE_SEPARATOR = /( [-–—·•»/] | ?[|｜] ?| ::? |[_-]+(?=[\u3040-\uD7A3])|(?<=[\u3040-\uD7A3])_+)/;
const HOME_PAGE_LINK = /^(?:\/|https?:\/\/[^/?#]+\/?)$/;
/** A heading that is a smaller part of the declared title is the name of the site or of a section. */
const MIN_HEADING_FRACTION = 0.5;
const MAX_SITE_NAME_WIDTH = 30;
const MAX_SITE_NAME_FRACTION = 0.5;

/** Returns the headline of a page without the site's name, or an empty string when it has none. */
export function findTitle(page: Document, url: string): string {
    const headingElements = [...page.querySelectorAll("h1, h2")];
    const siteKeys = new Set(findSiteNames(page, headingElements, url).map(getComparisonKey));
    const isHeadline = (text: string): boolean =>
        getComparisonKey(text) !== "" && !siteKeys.has(getComparisonKey(text));
    const headings = headingElements.map(readText).filter(isHeadline);
    const declaredTitles = [readMetaContent(page, "og:title"), readText(page.querySelector("title"))];
    const headlines = declaredTitles.map((title) => removeSiteName(title, siteKeys)).filter(isHeadline);

    const headlineKeys = headlines.map(getComparisonKey);
    const confirmedHeading = headings.find((heading) => {
        const headingKey = getComparisonKey(heading);
        return headlineKeys.some(
            (key) => key.includes(headingKey) && headingKey.length > key.length * MIN_HEADING_FRACTION,
        );
    });
    const candidates = [confirmedHeading, ...headlines.map(removeShortSuffixes), ...headings, ...declaredTitles];
    return candidates.find(Boolean) ?? "";
}

function findSiteNames(page: Document, headings: Element[], url: string): string[] {
    const logoHeadings = headings.filter((heading) =>
        HOME_PAGE_LINK.test(heading.querySelector("a")?.getAttribute("href") ?? ""),
    );
    const domain = getDomain(url);
    return [readMetaContent(page, "og:site_name"), ...logoHeadings.map(readText), domain, ...domain.split(".")];
}

function removeSiteName(title: string, siteKeys: Set<string>): string {
    // Segments and separators alternate.
    const parts = title.split(TITLE_SEPARATOR);
    const start = siteKeys.has(getComparisonKey(parts[0] ?? "")) ? 2 : 0;
    const end = siteKeys.has(getComparisonKey(parts.at(-1) ?? "")) ? -2 : parts.length;
    return parts.slice(start, end).join("");
}

function removeShortSuffixes(title: string): string {
    const parts = title.split(TITLE_SEPARATOR);
    const remainder = parts.slice(0, -2).join("");
    const suffixWidth = getDisplayWidth(parts.at(-1) ?? "");
    const isSiteSuffix = suffixWidth < Math.min(MAX_SITE_NAME_WIDTH, getDisplayWidth(title) * MAX_SITE_NAME_FRACTION);
    return isSiteSuffix ? removeShortSuffixes(remainder) : title;
}

function getComparisonKey(text: string): string {
    return text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, "");
}

function readText(element: Element | null): string {
    return cleanTitle(element?.textContent ?? "");
}

function readMetaContent(page: Document, property: string): string {
    const element = page.head.querySelector(`meta[property="${property}"], meta[name="${property}"]`);
    return cleanTitle(element?.getAttribute("content") ?? "");
}

/** Also removes the permalink sign that documentation generators append to a heading. */
function cleanTitle(text: string): string {
    return normalizeTitle(text).replace(/(?: #| ?¶)$/, "");
}
