import type { Language } from "@/models/language";

export const AI_AVAILABILITIES = [
    "available",
    "deviceUnsupported",
    "notEnabled",
    "modelDownloading",
    "unknown",
] as const;

export type AIAvailability = (typeof AI_AVAILABILITIES)[number];

export type DetectedLanguage = { languageTag: string; confidence: number };

/** The state of the system's translation models for a language pair. Without them, the language model translates. */
export type TranslationStatus = "installed" | "downloadable" | "unsupported";

export type TranslationRequest = {
    /** Units that are translated independently, such as blocks without their Markdown prefix. */
    texts: string[];
    sourceLang: string;
    targetLang: Language;
    corrections: string[];
};

type ArticleRequest = { title: string; outputLang: Language; corrections: string[] };

export type SummaryRequest = ArticleRequest & {
    text: string;
    minPointCount: number;
    maxPointCount: number;
    /** True when the result must include a generated title. */
    needsTitle: boolean;
};

export type SummaryResult = { points: string[]; title: string | null };

export type TagRequest = ArticleRequest & { points: string[]; existingTagNames: string[] };

export type ProposedTag = { name: string; englishName: string };

export type ConceptExtractionRequest = ArticleRequest & {
    sentences: string[];
    existingTitles: string[];
    maxConceptCount: number;
};

export type ProposedConcept = {
    title: string;
    englishTitle: string;
    aliases: string[];
    relatedTitles: string[];
    /** Zero-based indexes into `sentences`. The model can return indexes that are out of range. */
    sentenceIndexes: number[];
};

/** An excerpt with the corrections of its article. */
export type ModelExcerpt = { text: string; corrections: string[] };

export type ConceptSummaryRequest = {
    title: string;
    outputLang: Language;
    excerpts: ModelExcerpt[];
    maxPointCount: number;
};

export type ConceptSummaryResult = {
    summary: string;
    /** Most important first. `excerptIndexes` are zero-based indexes into `excerpts`. */
    keyPoints: { text: string; excerptIndexes: number[] }[];
};

export type AnswerRequest = {
    question: string;
    outputLang: Language;
    recentTurns: { role: "user" | "assistant"; text: string }[];
    excerpts: (ModelExcerpt & { articleTitle: string })[];
};

export type AnswerSegment = { text: string; general: boolean; excerptIndexes: number[] };

/** The on-device AI. Every method except `getAvailability` rejects with a `ModelError`. */
export interface SystemAI {
    getAvailability(): Promise<AIAvailability>;
    detectLanguage(text: string): Promise<DetectedLanguage | null>;
    getTranslationStatus(sourceLang: string, targetLang: Language): Promise<TranslationStatus>;
    /** Returns one translation for each element of `request.texts`. */
    translateText(request: TranslationRequest, signal: AbortSignal): Promise<string[]>;
    summarizeText(request: SummaryRequest, signal: AbortSignal): Promise<SummaryResult>;
    suggestTags(request: TagRequest, signal: AbortSignal): Promise<ProposedTag[]>;
    extractConcepts(request: ConceptExtractionRequest, signal: AbortSignal): Promise<ProposedConcept[]>;
    summarizeConcept(request: ConceptSummaryRequest, signal: AbortSignal): Promise<ConceptSummaryResult>;
    answerQuestion(request: AnswerRequest, signal: AbortSignal): Promise<AnswerSegment[]>;
    /** Returns one line per recognized line of an image, or of the PDF page at the zero-based `pdfPageIndex`. */
    recognizeText(request: { fileUri: string; pdfPageIndex?: number }, signal: AbortSignal): Promise<string>;
    transcribeAudio(request: { fileUri: string; languageTag: string }, signal: AbortSignal): Promise<string>;
}
