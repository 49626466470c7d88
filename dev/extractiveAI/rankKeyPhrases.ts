import { detectTextLanguage } from "@dev/extractiveAI/detectTextLanguage";
import { getPhraseKey, listPhrases, type Phrase } from "@dev/extractiveAI/listPhrases";

export type KeyPhrase = { title: string; key: string; count: number; score: number };

const HEADLINE_WEIGHT = 2;
const NAME_WEIGHT = 1.4;
const COMPOUND_WEIGHT = 2.1;
const FRAGMENT_WEIGHT = 0.3;
const DIGIT = /\d/;
const FULL_NAME = /^\p{Lu}\p{Ll}+ \p{Lu}\p{Ll}+$/u;

/** Ranks the phrases of a text by how likely each is to be its topic. `count` includes a mention in `headline`. */
export function rankKeyPhrases(headline: string, sentences: string[]): KeyPhrase[] {
    const language = detectTextLanguage(sentences.join(" "));
    const phrases = sentences.flatMap((sentence) => listPhrases(sentence, language));
    // A provisional headline repeats the first words of the text, and so adds no evidence.
    const isProvisional = sentences[0]?.startsWith(headline.replace(/…$/, "")) ?? false;
    const headlineKeys = new Set(listPhrases(headline, language).map(({ key }) => key));

    const occurrencesByKey = new Map<string, Phrase[]>();
    for (const phrase of phrases) {
        occurrencesByKey.set(phrase.key, [...(occurrencesByKey.get(phrase.key) ?? []), phrase]);
    }
    const repeatedEntries = [...occurrencesByKey].filter(([key, { length }]) => length > 1 && !DIGIT.test(key));
    const isAlwaysPartOfLongerPhrase = (key: string, count: number): boolean =>
        repeatedEntries.some(
            ([otherKey, { length }]) => length === count && otherKey !== key && otherKey.includes(key),
        );

    return [...occurrencesByKey]
        .filter(([key, { length }]) => !isAlwaysPartOfLongerPhrase(key, length))
        .map(([key, occurrences]) => {
            const count = occurrences.length + Number(headlineKeys.has(key) && !isProvisional);
            const score = count * getFormWeight(occurrences, count) * (headlineKeys.has(key) ? HEADLINE_WEIGHT : 1);
            const isRepeatedName = count > 1 && language !== "de" && isMostlyName(occurrences);
            const title = isRepeatedName ? expandSurname(selectTitle(occurrences), phrases) : selectTitle(occurrences);
            return { title, key: getPhraseKey(title), count, score };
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
    // A maker with a model number, such as "Airbus A320", is two topics.
    const isCompound = count > 1 && occurrences.some(({ text, wordCount }) => wordCount > 1 && !DIGIT.test(text));
    const isFragment = !occurrences.some(({ isStandalone }) => isStandalone);
    return (
        (isCompound ? COMPOUND_WEIGHT : 1) *
        (isMostlyName(occurrences) ? NAME_WEIGHT : 1) *
        (isFragment ? FRAGMENT_WEIGHT : 1)
    );
}

/** Replaces a surname with the two-word name that introduced it. */
function expandSurname(title: string, phrases: Phrase[]): string {
    const firstMention = phrases.find(
        ({ text, wordCount, isName }) => isName && wordCount <= 2 && text.split(" ").at(-1) === title,
    );
    return firstMention?.isStandalone && FULL_NAME.test(firstMention.text) ? firstMention.text : title;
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
