import { getSingleUnitKey, getSingularStem, isAcronym, splitNameUnits } from "@/domain/concepts/names/getNameKey";
import { isCjkWord, splitWords } from "@/utils/text/tokenizeText";

const FUNCTION_WORDS = new Set(
    "the an of and for in on to der die das des und von el la los las de del y en".split(" "),
);
const MIN_STEM_LENGTH = 4;
const MAX_SUFFIX_LENGTH = 3;
const DIGIT_OR_SYMBOL = /[\d+#%]/;
/** Plural and case endings of English, German and Spanish. Words are folded, so "Wälder" is "wald" with "er". */
const INFLECTION_SUFFIXES = ["s", "es", "e", "n", "en", "er", "ern"];
/** A longer acronym is also written as a word, such as "Nasa". */
const MAX_CASE_SENSITIVE_LENGTH = 3;

/** Returns true when `text` has every content word of `name`, in any order and with any inflection. */
export function mentionsName(text: string, name: string): boolean {
    if (isAcronym(name) && name.length <= MAX_CASE_SENSITIVE_LENGTH) {
        return splitNameUnits(text).filter(isAcronym).map(getSingleUnitKey).includes(getSingleUnitKey(name));
    }
    const nameWords = listContentWords(name);
    const textWords = splitWords(text);
    return nameWords.length > 0 && nameWords.every((nameWord) => containsWord(textWords, nameWord));
}

/** Returns true when one name is part of the other, as with "Tide" and "Spring tide". */
export function isBroaderOrNarrower(firstName: string, secondName: string): boolean {
    return mentionsName(firstName, secondName) || mentionsName(secondName, firstName);
}

/** Returns the folded words of `name` without articles, prepositions and conjunctions. */
export function listContentWords(name: string): string[] {
    return splitWords(name).filter((word) => !FUNCTION_WORDS.has(word));
}

function containsWord(textWords: string[], nameWord: string): boolean {
    if (isCjkWord(nameWord)) {
        return [...nameWord].every((character) => textWords.some((word) => word.includes(character)));
    }
    if (nameWord.length <= MIN_STEM_LENGTH || DIGIT_OR_SYMBOL.test(nameWord)) {
        return containsInflectedForm(textWords, nameWord);
    }
    const stem = nameWord.slice(0, Math.max(MIN_STEM_LENGTH, nameWord.length - MAX_SUFFIX_LENGTH));
    return (
        textWords.some((word) => word.startsWith(stem) || word.includes(nameWord)) ||
        containsInflectedForm(textWords, nameWord)
    );
}

function containsInflectedForm(textWords: string[], nameWord: string): boolean {
    const stem = getSingularStem(nameWord);
    const suffixes = nameWord.length > 1 ? INFLECTION_SUFFIXES : [];
    const forms = suffixes.map((suffix) => nameWord + suffix).concat(nameWord.replace(/z$/, "ces"));
    return textWords.some(
        (word) => word[0] === nameWord[0] && (forms.includes(word) || getSingularStem(word) === stem),
    );
}
