import type { ChatCitation, MessageContent } from "@/models/chat";
import type { Language } from "@/models/language";

export type CitedText = { text: string; citations: ChatCitation[] };

/** Consecutive segments that are all general knowledge, or all based on sources. */
export type AnswerParagraph = { general: boolean; segments: CitedText[] };

const LANGUAGES_WITHOUT_SPACES: (Language | null)[] = ["ja", "zh-Hans", "zh-Hant"];

/** Returns the text that separates two sentences in `lang`. */
export function getSentenceSeparator(lang: Language | null): string {
    return LANGUAGES_WITHOUT_SPACES.includes(lang) ? "" : " ";
}

/** Groups the segments of an answer into paragraphs, and gives each segment one citation per cited article. */
export function groupAnswerParagraphs({ segments, citations }: MessageContent): AnswerParagraph[] {
    const paragraphs: AnswerParagraph[] = [];
    for (const { text, general, citationIndexes } of segments) {
        const segment = { text, citations: listSources(citationIndexes.flatMap((index) => citations[index] ?? [])) };
        const lastParagraph = paragraphs.at(-1);
        if (lastParagraph?.general === general) {
            lastParagraph.segments.push(segment);
        } else {
            paragraphs.push({ general, segments: [segment] });
        }
    }
    return paragraphs;
}

/** Returns the first citation of each article, in order of number. */
export function listSources(citations: ChatCitation[]): ChatCitation[] {
    return citations
        .filter((citation) => citation === citations.find(({ articleId }) => articleId === citation.articleId))
        .sort((first, second) => first.citationNumber - second.citationNumber);
}

/** Citation numbers go before a final period, but after any other punctuation. */
export function splitFinalPeriod(text: string): { body: string; period: string } {
    return /[^.]\.$/.test(text) ? { body: text.slice(0, -1), period: "." } : { body: text, period: "" };
}
