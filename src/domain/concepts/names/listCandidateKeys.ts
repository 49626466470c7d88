import { getSingleUnitKey, getSingularStem, splitNameUnits } from "@/domain/concepts/names/getNameKey";
import { foldCase } from "@/utils/text/foldCase";
import { isCjkWord } from "@/utils/text/tokenizeText";

const MAX_WORD_COUNT = 5;
const MAX_CJK_CHARACTER_COUNT = 12;
const CLAUSE_BOUNDARY = /[\n;!?()。、，；！？（）]|[.,:]\s/;

/** Returns the name key of every short run of words in `text`, so that an index can find the names among them. */
export function listCandidateKeys(text: string): string[] {
    const keys = new Set<string>();
    for (const units of text.split(CLAUSE_BOUNDARY).map(splitNameUnits)) {
        const foldedUnits = units.map(foldCase);
        units.forEach((lastUnit, lastIndex) => {
            keys.add(getSingleUnitKey(lastUnit));
            const maxUnitCount = isCjkWord(lastUnit) ? MAX_CJK_CHARACTER_COUNT : MAX_WORD_COUNT;
            let key = getSingularStem(lastUnit);
            for (const unit of foldedUnits.slice(Math.max(0, lastIndex - maxUnitCount + 1), lastIndex).reverse()) {
                key = unit + key;
                keys.add(key);
            }
        });
    }
    return [...keys];
}
