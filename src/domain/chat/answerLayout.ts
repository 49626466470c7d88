import type { ChatCitation, MessageContent } from "@/models/chat";

/** A segment, split at the position of its citation numbers: before a final period, or else at its end. */
export type CitedText = { leadingText: string; citations: ChatCitation[]; trailingText: string };

/** Consecutive segments that are all general knowledge, or all based on sources. */
type AnswerParagraph = { general: boolean; segments: CitedText[] };

const FULL_WIDTH_ENDING = /[\u3000-\u9FFF\uFF00-\uFF60]$/;
const FINAL_PERIOD = /(?<!\.)[.。]$/;

/** Returns what separates `sentence` from the next one: a space, except in Japanese and Chinese. */
export function getSentenceSeparator(sentence: string): string {
    return FULL_WIDTH_ENDING.test(sentence) ? "" : " ";
}

/** Groups the segments of an answer into paragraphs, and gives each segment one citation per cited article. */
export function groupAnswerParagraphs({ segments, citations }: MessageContent): AnswerParagraph[] {
    const paragraphs: AnswerParagraph[] = [];
    segments.forEach(({ text, general, citationIndexes }, segmentIndex) => {
        if (segments[segmentIndex - 1]?.general !== general) {
            paragraphs.push({ general, segments: [] });
        }
        const leadingText = text.replace(FINAL_PERIOD, "");
        const separator = segments[segmentIndex + 1]?.general === general ? getSentenceSeparator(text) : "";
        paragraphs.at(-1)?.segments.push({
            leadingText,
            citations: listSources(citationIndexes.flatMap((index) => citations[index] ?? [])),
            trailingText: text.slice(leadingText.length) + separator,
        });
    });
    return paragraphs;
}

/** Returns the first citation of each article, in order of number. */
export function listSources(citations: ChatCitation[]): ChatCitation[] {
    return citations
        .filter((citation) => citation === citations.find(({ articleId }) => articleId === citation.articleId))
        .sort((first, second) => first.citationNumber - second.citationNumber);
}
