import { hasWords } from "@/utils/text/hasWords";
import { findUrls } from "@/utils/url/findUrls";
import { parseWebUrl } from "@/utils/url/parseWebUrl";

const MAX_CAPTION_LENGTH = 200;
const LEADING_SEPARATORS = /^[\s\-–—|:：,;.。>)）]+/;
const TRAILING_SEPARATORS = /[\s\-–—|:：,;<(（]+$/;
/** What share buttons append to a link: "via @account" and hashtags. */
const ATTRIBUTION = /^(?:v[ií]a )?[@#]\S+(?: [@#]\S+)*$/i;

/**
 * Returns the link of a text that is one link with at most a one-line caption before or after it.
 * Any other text is a note that mentions a link, and yields null.
 */
export function findLinkInText(text: string): { url: string; title: string } | null {
    const [range, ...otherRanges] = findUrls(text);
    if (!range || otherRanges.length > 0 || text.trim().length - (range.end - range.start) > MAX_CAPTION_LENGTH) {
        return null;
    }
    const url = parseWebUrl(text.slice(range.start, range.end));
    const [title = "", ...otherCaptions] = [text.slice(0, range.start), text.slice(range.end)]
        .map((caption) => caption.replace(LEADING_SEPARATORS, "").replace(TRAILING_SEPARATORS, ""))
        .filter((caption) => hasWords(caption) && !ATTRIBUTION.test(caption));
    if (url === null || otherCaptions.length > 0 || title.includes("\n")) {
        return null;
    }
    return { url, title };
}
