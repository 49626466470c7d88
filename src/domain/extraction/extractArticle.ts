import { Readability } from "@mozilla/readability";

import { collectBlocks } from "@/domain/extraction/collectBlocks";
import { formatBlocks } from "@/domain/extraction/formatBlocks";
import { parseHtml } from "@/domain/extraction/parseHtml";
import { validateExtractedText } from "@/domain/extraction/validateExtractedText";

/** Returns the title and the main text of a page. Throws `ProcessingError` when the page has no readable article. */
export function extractArticle({ html }: { html: string; url: string }): { title: string; text: string } {
    const page = parseHtml(html);
    const result = new Readability(page, { serializer: collectBlocks, keepClasses: true }).parse();
    return { title: result?.title ?? "", text: validateExtractedText(formatBlocks(result?.content ?? [])) };
}
