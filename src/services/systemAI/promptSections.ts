import type { ModelExcerpt } from "@/models/systemAI";
import { collapseWhitespace } from "@/utils/text/collapseWhitespace";

const SECTION_NAMES = [
    "title",
    "text",
    "points",
    "sentences",
    "existing",
    "corrections",
    "topic",
    "excerpts",
    "history",
    "question",
] as const;

type SectionName = (typeof SECTION_NAMES)[number] | `text${number}`;

const SECTION_TAG = new RegExp(`<(\\s*/?\\s*(?:${SECTION_NAMES.join("|")})\\d*\\s*)>`, "gi");
const FOOTNOTE_MARKER = /\[\d{1,3}\]/g;

/** Delimits `content` as data. A section tag inside it is neutralized, so that it cannot end the section early. */
export function formatSection(name: SectionName, content: string): string {
    return content === "" ? "" : `<${name}>\n${content.replace(SECTION_TAG, "‹$1›")}\n</${name}>`;
}

/** Formats one item per line. Without items, the section is empty. */
export function formatListSection(name: SectionName, items: string[]): string {
    return formatSection(name, items.map(collapseWhitespace).join("\n"));
}

/** Numbers the items from 1. Footnote markers are removed, because the model would mistake them for item numbers. */
export function formatNumberedSection(name: SectionName, items: string[]): string {
    return formatListSection(
        name,
        items.map((item, index) => `[${index + 1}] ${item.replace(FOOTNOTE_MARKER, "")}`),
    );
}

/** Lists each distinct correction once, after the numbers of the excerpts that it applies to. */
export function formatExcerptCorrections(excerpts: ModelExcerpt[]): string {
    const corrections = [...new Set(excerpts.flatMap((excerpt) => excerpt.corrections))];
    const lines = corrections.map((correction) => {
        const numbers = excerpts.flatMap((excerpt, index) =>
            excerpt.corrections.includes(correction) ? [index + 1] : [],
        );
        return `[${numbers.join(",")}] ${correction}`;
    });
    return formatListSection("corrections", lines);
}
