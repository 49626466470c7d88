import { countDistinctiveWords } from "@/domain/chat/retrieval/extractKeywords";
import { foldText } from "@/utils/text/foldText";

/** A question with more distinctive words than this names its own subject, even when it has a pronoun. */
const MAX_FOLLOW_UP_WORD_COUNT = 2.5;

/** Pronouns and openings that refer to an earlier turn, in folded text. */
const BACK_REFERENCE_PATTERNS = [
    /\b(?:it|its|that|this|these|those|they|them|their|he|his|him|she|her)\b|^(?:and|but|what about|how about)\b/,
    /\b(?:da(?:bei|fur|gegen|mit|ran|rauf|ruber|von|zu)|dies(?:e[mnrs]?)?|dort|er|sie|ih[mn])\b|\bdas(?: (?:auch|bei|fur|im|in|mit|so)\b|\?)|^(?:und|aber)\b/,
    /\b(?:es[aeo]s?|est[eo]s?|ell[ao]s?|sus?|alli)\b|^¿?(?:y|pero)\b/,
    /[そこあ][れの]|そう|そこ|彼|^(?:では|じゃあ)|[这這那它他她]|呢\??$|(?:^|\s)(?:그|이[것건게런]|거기)/,
];

/**
 * Returns the questions to retrieve with, given those of a thread in order: the last one, and for a follow-up also
 * the most recent question that names its own subject and the most recent one with a distinctive word.
 */
export function resolveFollowUp(questions: string[]): string[] {
    const subjectIndex = Math.max(
        0,
        questions.findLastIndex((question) => !isFollowUp(question)),
    );
    const lastIndex = questions.length - 1;
    const previousIndex = questions.findLastIndex(
        (question, index) => index > subjectIndex && index < lastIndex && countDistinctiveWords(question) > 0,
    );
    return questions.filter((_, index) => [subjectIndex, previousIndex, lastIndex].includes(index));
}

function isFollowUp(question: string): boolean {
    const wordCount = countDistinctiveWords(question);
    const foldedQuestion = foldText(question);
    const hasBackReference = BACK_REFERENCE_PATTERNS.some((pattern) => pattern.test(foldedQuestion));
    return wordCount === 0 || (hasBackReference && wordCount <= MAX_FOLLOW_UP_WORD_COUNT);
}
