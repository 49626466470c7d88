import { listNames } from "@/domain/concepts/names/conceptNames";
import { isAcronym } from "@/domain/concepts/names/getNameKey";
import type { ConceptNames, SummaryLink } from "@/models/concept";
import { escapeRegExp } from "@/utils/text/escapeRegExp";

const LATIN_CHARACTER = "[A-Za-z0-9\\u00C0-\\u024F+#]";
const WORD_BOUNDARY = `(?:(?<!${LATIN_CHARACTER})|(?!${LATIN_CHARACTER}))`;
/** A single character is too often a part of another word, as 月 is of 12月. */
const MIN_NAME_LENGTH = 2;

type NamedConcept = ConceptNames & { id: string };

/** Returns the first mention of each related concept in `summary`, in text order. The longest overlapping name wins. */
export function findSummaryLinks(
    summary: string,
    concept: NamedConcept,
    relatedConcepts: NamedConcept[],
): SummaryLink[] {
    // The concept's own names take part, so that "Sleep" is no link inside the page's subject "Sleep spindles".
    const mentions = [concept, ...relatedConcepts]
        .flatMap((namedConcept) => findMentions(summary, namedConcept))
        .sort((first, second) => first.start - second.start || second.end - first.end);
    const links: SummaryLink[] = [];
    let previousEnd = 0;
    for (const mention of mentions) {
        const isLinked = mention.conceptId === concept.id || links.some((link) => link.conceptId === mention.conceptId);
        if (mention.start >= previousEnd && !isLinked) {
            links.push(mention);
        }
        previousEnd = Math.max(previousEnd, mention.end);
    }
    return links;
}

function findMentions(summary: string, concept: NamedConcept): SummaryLink[] {
    return listNames(concept)
        .filter((name) => name.length >= MIN_NAME_LENGTH)
        .flatMap((name) => [...summary.matchAll(createNamePattern(name))])
        .map((match) => ({ start: match.index, end: match.index + match[0].length, conceptId: concept.id }));
}

function createNamePattern(name: string): RegExp {
    const pluralSuffix = "(?:e?s|(?<=e)n|en)?";
    return new RegExp(WORD_BOUNDARY + escapeRegExp(name) + pluralSuffix + WORD_BOUNDARY, isAcronym(name) ? "g" : "gi");
}
