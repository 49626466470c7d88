import { listNames } from "@/domain/concepts/names/conceptNames";
import { getNameKey } from "@/domain/concepts/names/getNameKey";
import { isBroaderOrNarrower } from "@/domain/concepts/names/mentionsName";
import type { ConceptNames } from "@/models/concept";
import { LANGUAGE_ENDONYMS, type Language } from "@/models/language";
import type { NameMatch } from "@/storage/conceptNames";

/** Excludes names that are not equal by coincidence, such as "New York", "NASA", "iPhone" and "R2". */
const ORDINARY_WORD = /^\p{Lu}?[\p{Ll}\p{Lo}]+$/u;

/** Returns true when `match` has the spelling of one of `names` in another language, and another English title. */
export function isHomograph(names: ConceptNames, lang: Language, match: NameMatch): boolean {
    const sharedName = listNames(names).find((name) => getNameKey(name) === match.nameKey) ?? "";
    const haveRelatedEnglishTitles =
        getNameKey(names.englishTitle) === getNameKey(match.englishTitle) ||
        isBroaderOrNarrower(names.englishTitle, match.englishTitle);
    return ORDINARY_WORD.test(sharedName) && !haveRelatedEnglishTitles && isCrossLanguageMatch(names, lang, match);
}

/** Returns the title of a concept whose own title belongs to a homograph, such as "Gift (Deutsch)". */
export function qualifyTitle(title: string, lang: Language): string {
    return `${title} (${LANGUAGE_ENDONYMS[lang]})`;
}

function isCrossLanguageMatch(names: ConceptNames, lang: Language, match: NameMatch): boolean {
    if (match.kind === "title" && match.lang === lang && match.nameKey === getNameKey(names.title)) {
        return false;
    }
    const proposedLang = match.nameKey === getNameKey(names.englishTitle) ? "en" : lang;
    if (match.nameKey === getNameKey(match.englishTitle)) {
        return proposedLang !== "en";
    }
    // The language of an alias is not stored.
    return match.kind === "title" && removeScriptSubtag(proposedLang) !== removeScriptSubtag(match.lang);
}

function removeScriptSubtag(lang: Language): string {
    return lang.replace(/-.+/, "");
}
