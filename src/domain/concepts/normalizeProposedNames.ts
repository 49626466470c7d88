import { selectAliases } from "@/domain/concepts/conceptNames";
import { isAcronym, splitNameUnits } from "@/domain/concepts/getNameKey";
import { normalizeText } from "@/domain/validateText";
import type { ConceptNames } from "@/models/concept";
import { LIMITS } from "@/models/limits";
import { countCodePoints } from "@/utils/text/codePoints";
import { collapseWhitespace } from "@/utils/text/collapseWhitespace";
import { isCjkWord } from "@/utils/text/tokenizeText";

const ENCLOSING_MARKUP = /^["“„「*`]+([^"“”„「」*`]+)["“”」*`]+$/;
const TRAILING_PARENTHESES = /^(.+?) ?[(（](.+)[)）]$/;

/** Cleans the names that the model returned. Returns null when the title is unusable. */
export function normalizeProposedNames(proposed: ConceptNames): ConceptNames | null {
    const [title, ...titleAliases] = parseName(proposed.title);
    if (title === undefined) {
        return null;
    }
    const [englishTitle = title] = parseName(proposed.englishTitle);
    const aliases = selectAliases(title, [...titleAliases, ...proposed.aliases.flatMap(parseName)]);
    return { title, englishTitle, aliases };
}

/** Returns two names for "Arithmetic Logic Unit (ALU)", one for "Mercury (planet)", and none for unusable input. */
function parseName(input: string): string[] {
    const name = collapseWhitespace(normalizeText(input).replace(ENCLOSING_MARKUP, "$1"));
    if (splitNameUnits(name).length === 0 || countCodePoints(name) > LIMITS.conceptTitleCharacters) {
        return [];
    }
    const [, outerName, innerName] = TRAILING_PARENTHESES.exec(name) ?? [];
    if (outerName && innerName && (isAcronymOf(innerName, outerName) || isAcronymOf(outerName, innerName))) {
        return [outerName, innerName];
    }
    return [name];
}

function isAcronymOf(acronym: string, name: string): boolean {
    return isAcronym(acronym) && (isCjkWord(name) || name[0]?.toUpperCase() === acronym[0]);
}
