import type {
    ConceptExtractionRequest,
    ProposedConcept,
    ProposedTag,
    SummaryRequest,
    SummaryResult,
    TagRequest,
} from "@/models/systemAI";
import { splitSentences } from "@/utils/text/splitSentences";
import { applyCorrections } from "@dev/extractiveAI/applyCorrections";
import { getPhraseKey } from "@dev/extractiveAI/listPhrases";
import { rankKeyPhrases, selectDistinctPhrases, type KeyPhrase } from "@dev/extractiveAI/rankKeyPhrases";
import { isNearDuplicate, mentionsPhrase, rankSentences } from "@dev/extractiveAI/rankSentences";
import { removeUntranslatedMarkers } from "@dev/extractiveAI/untranslatedMarker";

const SENTENCES_PER_POINT = 8;
const SHORT_TEXT_SENTENCE_COUNT = 3;
const MAX_TITLE_LENGTH = 70;
const MAX_TAG_COUNT = 3;
const MAX_NEW_TAG_COUNT = 2;
/** A phrase with less than this fraction of the top phrase's score is a detail and not a topic. */
const MIN_RELATIVE_SCORE = 0.3;
const CLAUSE_END = /[,;:.!?](?:\s|$)|\s[–—]\s|[。！？：；]/;

/** Picks the most representative sentences, in the order of the text. */
export function summarizeText(request: SummaryRequest): SummaryResult {
    const allSentences = splitSentences(removeUntranslatedMarkers(request.text), request.outputLang);
    const prose = allSentences.filter(({ blockKind }) => !["heading", "code", "tableRow"].includes(blockKind));
    const sentences = (prose.length >= request.minPointCount ? prose : allSentences).map(({ text }) => text);
    const pointCount = Math.max(request.minPointCount, Math.round(sentences.length / SENTENCES_PER_POINT));

    const ranked = rankSentences(removeUntranslatedMarkers(request.title), sentences);
    const distinct = ranked.filter((sentence) => ranked.find((other) => isNearDuplicate(other, sentence)) === sentence);
    const points = (distinct.length >= request.minPointCount ? distinct : ranked)
        .slice(0, Math.min(pointCount, request.maxPointCount))
        .sort((first, second) => first.index - second.index)
        .map(({ text }) => applyCorrections(text, request.corrections));
    return { points, title: request.needsTitle ? createTitle(allSentences.map(({ text }) => text)) : null };
}

/** Returns the existing tags that the article mentions, then its main phrases. */
export function suggestTags({ title, points, existingTagNames }: TagRequest): ProposedTag[] {
    const headline = removeUntranslatedMarkers(title);
    const sentences = points.map(removeUntranslatedMarkers);
    const candidates = [
        ...rankMentionedTitles(existingTagNames, [headline, ...sentences]),
        ...selectDistinctPhrases(listTopics(headline, sentences), MAX_NEW_TAG_COUNT),
    ];
    return selectDistinctPhrases(candidates, MAX_TAG_COUNT).map(({ title: name }) => ({ name, englishName: name }));
}

/** Proposes the existing concepts that the text is about, then its main phrases. */
export function extractConcepts(request: ConceptExtractionRequest): ProposedConcept[] {
    const headline = removeUntranslatedMarkers(request.title);
    const sentences = request.sentences.map(removeUntranslatedMarkers);
    const isShortText = sentences.length <= SHORT_TEXT_SENTENCE_COUNT;
    const topics = selectDistinctPhrases(listTopics(headline, sentences), isShortText ? 1 : request.maxConceptCount);
    // One mention of a common noun is often incidental. One slot stays free for the article's own topic.
    const existingConcepts = rankMentionedTitles(request.existingTitles, [headline, ...sentences])
        .filter(({ title, count }) => count > 1 || isShortText || isSpecificTitle(title, sentences))
        .slice(0, Math.max(1, request.maxConceptCount - 1));
    const ranked = rankSentences(headline, sentences);

    return selectDistinctPhrases([...existingConcepts, ...topics], request.maxConceptCount).flatMap(({ title }) => {
        const index = ranked.find(({ text }) => mentionsPhrase(text, title))?.index;
        if (index === undefined) {
            return [];
        }
        const sentenceIndexes = index + 1 < sentences.length ? [index, index + 1] : [index];
        return [{ title, englishTitle: title, aliases: [], relatedTitles: [], sentenceIndexes }];
    });
}

/** Returns the repeated phrases that stand out. A text of several sentences without any still has its top phrase. */
function listTopics(headline: string, sentences: string[]): KeyPhrase[] {
    const phrases = rankKeyPhrases(headline, sentences);
    const minScore = (phrases[0]?.score ?? 0) * MIN_RELATIVE_SCORE;
    const topics = phrases.filter(({ count, score }) => count > 1 && score >= minScore);
    return topics.length === 0 && sentences.length > 1 ? phrases.slice(0, 1) : topics;
}

/** Tells whether `title` has several words, or is a name: a word that is capitalized inside a sentence. */
function isSpecificTitle(title: string, sentences: string[]): boolean {
    return title.includes(" ") || sentences.some((sentence) => sentence.includes(` ${title}`));
}

function rankMentionedTitles(titles: string[], sentences: string[]): KeyPhrase[] {
    return titles
        .map((title) => {
            const count = sentences.filter((sentence) => mentionsPhrase(sentence, title)).length;
            return { title, key: getPhraseKey(title), count, score: count };
        })
        .filter(({ count }) => count > 0)
        .sort((first, second) => second.score - first.score);
}

function createTitle(sentences: string[]): string | null {
    const [firstClause = ""] = (sentences[0] ?? "").split(CLAUSE_END);
    const isIntroductoryWord = /^[\p{Lu}\p{Ll}]*$/u.test(firstClause);
    if (firstClause.length <= MAX_TITLE_LENGTH && !isIntroductoryWord) {
        return firstClause;
    }
    return rankKeyPhrases("", sentences)[0]?.title ?? null;
}
