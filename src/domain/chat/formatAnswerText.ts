import { groupAnswerParagraphs, listSources, type CitedText } from "@/domain/chat/answerLayout";
import type { ArticleTitles, MessageContent } from "@/models/chat";

type Labels = { generalKnowledge: string; sourceDeleted: string };

/** Returns an answer as plain text for the clipboard, with its citation numbers, labels and sources. */
export function formatAnswerText(answer: MessageContent, articleTitles: ArticleTitles, labels: Labels): string {
    const paragraphs = groupAnswerParagraphs(answer).map(({ general, segments }) => {
        const text = segments.map(formatSegment).join("");
        return general ? `${labels.generalKnowledge}\n${text}` : text;
    });
    const sourceLines = listSources(answer.citations).map(
        ({ citationNumber, articleId }) => `[${citationNumber}] ${articleTitles[articleId] ?? labels.sourceDeleted}`,
    );
    return [...paragraphs, sourceLines.join("\n")].join("\n\n").trim();
}

function formatSegment({ leadingText, citations, trailingText }: CitedText): string {
    return leadingText + citations.map(({ citationNumber }) => ` [${citationNumber}]`).join("") + trailingText;
}
