import type { ImportedLink } from "@/models/linkImport";
import { normalizeUrl } from "@/utils/url/normalizeUrl";

/** Returns `linkCount` distinct links without dates, titled "Link 0" and so on. */
export function createImportedLinks(linkCount: number, tagNames: string[] = []): ImportedLink[] {
    return Array.from({ length: linkCount }, (_, index) => {
        const url = `https://example.com/imported/${index}`;
        return { url, normalizedUrl: normalizeUrl(url), title: `Link ${index}`, tagNames, savedAt: null };
    });
}
