import { detectTextLanguage } from "@dev/extractiveAI/detectTextLanguage";
import { listPhrases, type Phrase } from "@dev/extractiveAI/listPhrases";

export type KeyPhrase = { title: string; key: string; count: number; score: number };

const HEADLINE_WEIGHT = 2;
const NAME_WEIGHT = 1.4;
const COMPOUND_WEIGHT = 1.9;
const MODIFIER_WEIGHT = 0.4;

/** Ranks the phrases of a text by how likely each is to be its topic. `count` includes a mention in `headline`. */
export function rankKeyPhrases(headline: string, sentences: string[]): KeyPhrase[] {
    const language = detectTextLanguage(sentences.join(" "));
    // A provisional headline repeats the first words of the text, and so adds no evidence.
    const isProvisional = sentences[0]?.startsWith(headline.replace(/…$/, "")) ?? false;
    const headlineKeys = new Set(listPhrases(headline, language).map(({ key }) => key));

    const occurrencesByKey = new Map<string, Phrase[]>();
    for (const phrase of sentences.flatMap((sentence) => listPhrases(sentence, language))) {
        occurrencesByKey.set(phrase.key, [...(occurrencesByKey.get(phrase.key) ?? []), phrase]);
    }
    return [...occurrencesByKey]
        .map(([key, occurrences]) => {
            const count = occurrences.length + Number(headlineKeys.has(key) && !isProvisional);
            const score = count * getFormWeight(occurrences, count) * (headlineKeys.has(key) ? HEADLINE_WEIGHT : 1);
            return { title: selectTitle(occurrences), key, count, score };
        })
        .sort((first, second) => second.score - first.score || second.key.length - first.key.length);
}

/** Returns the first `limit` phrases of which none contains another. */
export function selectDistinctPhrases(phrases: KeyPhrase[], limit: number): KeyPhrase[] {
    const selection: KeyPhrase[] = [];
    for (const phrase of phrases) {
        const overlaps = selection.some(({ key }) => key.includes(phrase.key) || phrase.key.includes(key));
        if (!overlaps && selection.length < limit) {
            selection.push(phrase);
        }
    }
    return selection;
}

function getFormWeight(occurrences: Phrase[], count: number): number {
    const isName = isMostlyName(occurrences);
    const isCompound = count > 1 && occurrences.some(({ wordCount }) => wordCount > 1);
    if (isCompound) {
        return COMPOUND_WEIGHT * (isName ? NAME_WEIGHT : 1);
    }
    if (isName) {
        return NAME_WEIGHT;
    }
    return occurrences.some(({ endsRun }) => endsRun) ? 1 : MODIFIER_WEIGHT;
}

function isMostlyName(occurrences: Phrase[]): boolean {
    const lowerCaseCount = occurrences.filter(({ text }) => text === text.toLowerCase()).length;
    return occurrences.filter(({ isName }) => isName).length > lowerCaseCount;
}

/** Prefers the singular, and keeps the letter case of a name such as "iPhone". */
function selectTitle(occurrences: Phrase[]): string {
    const isName = isMostlyName(occurrences);
    const [text = ""] = occurrences
        .filter((phrase) => phrase.isName === isName)
        .map((phrase) => phrase.text)
        .sort((first, second) => first.length - second.length);
    return /^.\p{Lu}/u.test(text) ? text : text.charAt(0).toUpperCase() + text.slice(1);
}
