import type { Language } from "@/models/language";
import type {
    AnswerRequest,
    AnswerSegment,
    ConceptSummaryRequest,
    ConceptSummaryResult,
    ModelExcerpt,
} from "@/models/systemAI";
import { splitSentences } from "@/utils/text/splitSentences";
import { applyCorrections } from "@dev/extractiveAI/applyCorrections";
import { detectTextLanguage } from "@dev/extractiveAI/detectTextLanguage";
import {
    isCompleteSentence,
    isNearDuplicate,
    mentionsPhrase,
    rankSentences,
    type RankedSentence,
} from "@dev/extractiveAI/rankSentences";
import { removeUntranslatedMarkers } from "@dev/extractiveAI/untranslatedMarker";
import { listPhrases } from "@dev/extractiveAI/listPhrases";

type ExcerptSentence = RankedSentence & { excerptIndex: number };

const SUMMARY_SENTENCE_COUNT = 2;
const MAX_ANSWER_SENTENCE_COUNT = 3;
const MIN_RELATIVE_RELEVANCE = 0.55;

const GENERAL_KNOWLEDGE_NOTICES: Record<Language, string> = {
    en: "The preview can only quote your articles. On an iPhone, the system AI answers here from general knowledge.",
    de: "Die Vorschau kann nur deine Artikel zitieren. Auf dem iPhone antwortet hier die System-KI aus ihrem Allgemeinwissen.",
    es: "La vista previa solo puede citar tus artículos. En un iPhone, la IA del sistema responde aquí con conocimientos generales.",
    ja: "プレビューでは保存した記事の引用のみ行えます。iPhoneでは、システムAIが一般知識からここに回答します。",
    ko: "미리보기에서는 저장한 글만 인용할 수 있습니다. iPhone에서는 시스템 AI가 일반 지식으로 여기에 답합니다.",
    "zh-Hans": "预览版只能引用你的文章。在 iPhone 上，系统 AI 会在这里根据常识作答。",
    "zh-Hant": "預覽版只能引用你的文章。在 iPhone 上，系統 AI 會在這裡根據一般知識回答。",
};

/** Makes a key point of each excerpt's best sentence. Excerpts that say the same share one point. */
export function summarizeConcept(request: ConceptSummaryRequest): ConceptSummaryResult {
    const sentences = rankExcerptSentences(request.title, request.excerpts, request.outputLang);
    const candidates = [...sentences.filter(({ text }) => mentionsPhrase(text, request.title)), ...sentences];
    const bestSentences = sentences.filter(
        (sentence) => candidates.find(({ excerptIndex }) => excerptIndex === sentence.excerptIndex) === sentence,
    );
    const otherSentences = sentences.filter((sentence) => !bestSentences.includes(sentence));
    const summarySentences = [...bestSentences.slice(0, 1), ...otherSentences.slice(0, SUMMARY_SENTENCE_COUNT)];
    return {
        summary: [...new Set(summarySentences.map(({ text }) => text))].join(" "),
        keyPoints: mergeNearDuplicates(bestSentences).slice(0, request.maxPointCount),
    };
}

/** Quotes the sentences that share the rarest words with the question, or with the previous one for a follow-up. */
export function answerQuestion({ question, recentTurns, excerpts, outputLang }: AnswerRequest): AnswerSegment[] {
    const sentences = rankExcerptSentences(question, excerpts, outputLang);
    if (sentences.length === 0) {
        return [{ text: GENERAL_KNOWLEDGE_NOTICES[outputLang], general: true, excerptIndexes: [] }];
    }
    const previousQuestion = recentTurns.findLast(({ role }) => role === "user")?.text ?? "";
    const unquotedSentences = sentences.filter(({ text }) => !recentTurns.some((turn) => turn.text.includes(text)));
    const selection =
        [
            selectRelevantSentences(sentences, question, outputLang),
            selectRelevantSentences(unquotedSentences, previousQuestion, outputLang),
            unquotedSentences.filter(({ excerptIndex }) => excerptIndex === 0),
        ].find((candidates) => candidates.length > 0) ?? sentences;
    return mergeNearDuplicates(selection)
        .slice(0, MAX_ANSWER_SENTENCE_COUNT)
        .map((segment) => ({ ...segment, general: false }));
}

function rankExcerptSentences(headline: string, excerpts: ModelExcerpt[], language: Language): ExcerptSentence[] {
    const sentences = excerpts.flatMap(({ text, corrections }, excerptIndex) => {
        const allSentences = splitSentences(removeUntranslatedMarkers(text), language);
        const prose = allSentences.filter((sentence) => isCompleteSentence(sentence.text));
        return (prose.length > 0 ? prose : allSentences).map((sentence) => ({
            text: applyCorrections(sentence.text, corrections),
            excerptIndex,
        }));
    });
    const texts = sentences.map(({ text }) => text);
    return rankSentences(headline, texts).map((sentence) => ({
        ...sentence,
        excerptIndex: sentences[sentence.index]?.excerptIndex ?? 0,
    }));
}

function selectRelevantSentences(
    sentences: ExcerptSentence[],
    question: string,
    language: Language,
): ExcerptSentence[] {
    const matchesByPhrase = listPhrases(question, detectTextLanguage(question) ?? language).map((phrase) =>
        sentences.filter(({ text }) => mentionsPhrase(text, phrase.text)),
    );
    const scored = sentences
        .map((sentence) => {
            const rarity = matchesByPhrase
                .filter((matches) => matches.includes(sentence))
                .reduce((sum, matches) => sum + Math.log(1 + sentences.length / matches.length), 0);
            // Excerpts arrive in retrieval order.
            return { sentence, relevance: rarity / (1 + sentence.excerptIndex / 10) };
        })
        .sort((first, second) => second.relevance - first.relevance);
    const minRelevance = (scored[0]?.relevance ?? 0) * MIN_RELATIVE_RELEVANCE;
    return scored.filter(({ relevance }) => relevance > minRelevance).map(({ sentence }) => sentence);
}

function mergeNearDuplicates(sentences: ExcerptSentence[]): ConceptSummaryResult["keyPoints"] {
    return sentences.flatMap((sentence) => {
        const duplicates = sentences.filter((other) => isNearDuplicate(other, sentence));
        const excerptIndexes = [...new Set(duplicates.map(({ excerptIndex }) => excerptIndex))];
        return duplicates[0] === sentence ? [{ text: sentence.text, excerptIndexes }] : [];
    });
}
