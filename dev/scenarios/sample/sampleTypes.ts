import type { ArticleKind } from "@/models/article";
import type { Language } from "@/models/language";

export type SampleArticle = {
    id: string;
    kind: ArticleKind;
    originalLang: Language;
    ageDays: number;
    sourceUrl?: string;
    fileRef?: string;
    audioDurationSeconds?: number;
    correction?: string;
};

/** A block with `concepts` is the article's excerpt for each of those concept titles. */
export type SampleBlock = string | { text: string; concepts: string[] };

/** An article in one language. Only a text that can be organized in that language has `points` and `tags`. */
export type SampleText = {
    articleId: string;
    title: string;
    blocks: SampleBlock[];
    points?: string[];
    tags?: string[];
};

type SampleConcept = {
    title: string;
    /** Defaults to `title`. */
    englishTitle?: string;
    aliases?: string[];
    relatedTitles?: string[];
    summary: string;
    keyPoints: { text: string; articleIds: string[] }[];
};

/** Article texts and prepared model output in one language. */
export type SampleContent = { lang: Language; texts: SampleText[]; concepts: SampleConcept[] };
