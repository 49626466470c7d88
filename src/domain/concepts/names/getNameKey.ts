import { foldCase } from "@/utils/text/foldCase";
import { WORD_CHARACTER } from "@/utils/text/tokenizeText";

/** A word with its version number and symbols ("2.0", "C++"), or one Han, kana or Hangul character. */
const NAME_UNITS = new RegExp(`${WORD_CHARACTER}+(?:\\.\\d+)*[+#%]*|[\\p{L}\\p{N}\\p{Sc}\\p{So}]`, "gu");
const ACRONYM = /^([A-Z]{2,5})s?$/;
const LEADING_ARTICLE = /^(?:[Tt]he|THE|[Aa]n?|[Ee]l|[Ll]as?|[Ll]os|[Uu]na?) +(?=\S)/;
// A German noun is capitalized, which tells "Die Wärmepumpe" from "Die casting".
const LEADING_GERMAN_ARTICLE = /^(?:[Dd](?:er|ie|as)|[Ee]ine?) +(?=.*[A-ZÄÖÜ])/;
const SINGULAR_ENDING_IN_S = /(?:ss|us|sis)$|^(?:.{0,2}s|alias|atlas|bias|canvas|lens|mars|news|paris)$/;

/** Splits `text` into the units that name keys consist of. */
export function splitNameUnits(text: string): string[] {
    return text.normalize("NFKC").match(NAME_UNITS) ?? [];
}

/**
 * Returns a key that is equal for spellings of one name. It ignores character width, case, punctuation, a leading
 * article and an English plural. An acronym keeps its case, so "Cr" and "CR" have different keys.
 */
export function getNameKey(name: string): string {
    const nameWithoutArticle = name.trim().replace(LEADING_ARTICLE, "").replace(LEADING_GERMAN_ARTICLE, "");
    const units = splitNameUnits(nameWithoutArticle);
    const lastUnit = units.pop();
    if (lastUnit === undefined) {
        return name.trim();
    }
    return units.length === 0 ? getSingleUnitKey(lastUnit) : foldCase(units.join("")) + getSingularStem(lastUnit);
}

/** Returns the key of a name that consists of `unit` alone. */
export function getSingleUnitKey(unit: string): string {
    return ACRONYM.exec(unit)?.[1] ?? getSingularStem(unit);
}

/** Returns true when `name` is matched with its case. */
export function isAcronym(name: string): boolean {
    return ACRONYM.test(name);
}

/** Returns a lower-case stem that an English noun shares with its plural: "cach" for "cache" and "caches". */
export function getSingularStem(word: string): string {
    const foldedWord = foldCase(word);
    const stem = SINGULAR_ENDING_IN_S.test(foldedWord) ? foldedWord : foldedWord.replace(/s$/, "");
    return stem.replace(/(..)ie$/, "$1y").replace(/(..(?:[sxzo]|[cs]h))e$/, "$1");
}
