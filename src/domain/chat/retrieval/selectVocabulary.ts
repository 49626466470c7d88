import { COMMON_WORDS } from "@/domain/chat/retrieval/commonWords";
import { STOP_WORDS } from "@/domain/chat/retrieval/stopWords";
import { splitWords } from "@/utils/text/tokenizeText";

type Vocabulary = { stopWords: Set<string>; commonWords: Set<string> };

const VOCABULARIES = (["en", "de", "es"] as const).map((language) => ({
    stopWords: createWordSet(STOP_WORDS, language),
    commonWords: createWordSet(COMMON_WORDS, language),
}));

/**
 * Returns the word lists of the Latin-script language with the most stop words in `words`, so that German "war" and
 * "hat" remain keywords of an English question. The CJK lists do not conflict and are always included.
 */
export function selectVocabulary(words: string[]): Vocabulary {
    function countStopWords({ stopWords }: Vocabulary): number {
        return words.filter((word) => stopWords.has(word)).length;
    }

    return VOCABULARIES.reduce((best, other) => (countStopWords(other) > countStopWords(best) ? other : best));
}

function createWordSet(lists: typeof STOP_WORDS, language: keyof typeof STOP_WORDS): Set<string> {
    return new Set(splitWords([lists[language], lists.ja, lists.ko, lists.zh].join(" ")));
}
