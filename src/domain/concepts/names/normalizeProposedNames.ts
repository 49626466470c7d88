import { selectAliases } from "@/domain/concepts/names/conceptNames";
import { splitNameUnits } from "@/domain/concepts/names/getNameKey";
import { isBroaderOrNarrower } from "@/domain/concepts/names/mentionsName";
import { normalizeText } from "@/domain/validateText";
import type { ConceptNames } from "@/models/concept";
import { LIMITS } from "@/models/limits";
import { countCodePoints } from "@/utils/text/codePoints";
import { collapseWhitespace } from "@/utils/text/collapseWhitespace";
import { isCjkWord } from "@/utils/text/tokenizeText";

const ENCLOSING_MARKUP = /^["“„「*`]+([^"“”„「」*`]+)["“”」*`]+$/;
const TRAILING_PARENTHESES = /^(.+?) ?[(（](.+)[)）]$/;
/** One short word with at least two capitals, such as "ALU", "IoT" or "CO2". */
const ABBREVIATION = /^(?=.*[A-Z].*[A-Z])\w{2,8}$/;
/** The first letter of a first word that is all lower case, which excludes "iPhone" and "mRNA". */
const LOWER_CASE_INITIAL = /^[a-zà-ÿ](?=\p{Ll}+(?:[ -]|$))/u;

/** Cleans the names that the model returned. Returns null when the title is unusable. */
export function normalizeProposedNames(proposed: ConceptNames): ConceptNames | null {
    const [title, ...titleAliases] = parseName(proposed.title);
    if (title === undefined) {
        return null;
    }
    const [englishTitle = title] = parseName(proposed.englishTitle);
    // As an alias of "Spring tide", "tide" would join two subjects, and the user cannot split a concept.
    const synonyms = proposed.aliases.flatMap(parseName).filter((alias) => !isBroaderOrNarrower(alias, title));
    return {
        title: title.replace(LOWER_CASE_INITIAL, (initial) => initial.toUpperCase()),
        englishTitle,
        aliases: selectAliases(title, [...titleAliases, ...synonyms]),
    };
}

/** Returns two names for "Arithmetic Logic Unit (ALU)", one for "Mercury (planet)", and none for unusable input. */
function parseName(input: string): string[] {
    const name = collapseWhitespace(normalizeText(input).replace(ENCLOSING_MARKUP, "$1"));
    if (splitNameUnits(name).length === 0 || countCodePoints(name) > LIMITS.conceptTitleCharacters) {
        return [];
    }
    const [, outerName, innerName] = TRAILING_PARENTHESES.exec(name) ?? [];
    if (outerName && innerName && (isAbbreviationOf(innerName, outerName) || isAbbreviationOf(outerName, innerName))) {
        return [outerName, innerName];
    }
    return [name];
}

function isAbbreviationOf(abbreviation: string, name: string): boolean {
    const hasSameInitial = name[0]?.toUpperCase() === abbreviation[0]?.toUpperCase();
    return ABBREVIATION.test(abbreviation) && (isCjkWord(name) || hasSameInitial);
}
