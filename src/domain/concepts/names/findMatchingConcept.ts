import { listNameKeys } from "@/domain/concepts/names/conceptNames";
import { isHomograph } from "@/domain/concepts/names/homographs";
import type { Concept, ConceptNames } from "@/models/concept";
import type { Language } from "@/models/language";
import { listNameMatches, type ConceptNameKey, type NameKind } from "@/storage/conceptNames";
import { findConceptById } from "@/storage/concepts";
import type { Queryable } from "@/storage/database";

type MatchRule = { proposedKind: NameKind; existingKind: NameKind; requiresSameLanguage?: boolean };

// In order of precedence. Two equal aliases are not a match.
const MATCH_RULES: MatchRule[] = [
    { proposedKind: "title", existingKind: "title", requiresSameLanguage: true },
    { proposedKind: "englishTitle", existingKind: "englishTitle" },
    { proposedKind: "englishTitle", existingKind: "title" },
    { proposedKind: "title", existingKind: "title" },
    { proposedKind: "title", existingKind: "englishTitle" },
    { proposedKind: "title", existingKind: "alias" },
    { proposedKind: "englishTitle", existingKind: "alias" },
    { proposedKind: "alias", existingKind: "title" },
    { proposedKind: "alias", existingKind: "englishTitle" },
];

/** Returns the existing concept, hidden or not, that `names` in the language `lang` refer to. */
export async function findMatchingConcept(
    queryable: Queryable,
    names: ConceptNames,
    lang: Language,
): Promise<Concept | null> {
    const proposedKeys = listNameKeys(names);
    const matches = await listNameMatches(
        queryable,
        proposedKeys.map(({ nameKey }) => nameKey),
    );
    const candidates = matches.filter((match) => !isHomograph(names, lang, match));
    for (const rule of MATCH_RULES) {
        const match = candidates
            .filter((candidate) => !rule.requiresSameLanguage || candidate.lang === lang)
            .find((candidate) => satisfiesRule(rule, proposedKeys, candidate));
        if (match) {
            return findConceptById(queryable, match.id);
        }
    }
    return null;
}

/** Returns true when two results of `listNameKeys` refer to one concept. */
export function haveMatchingKeys(firstKeys: ConceptNameKey[], secondKeys: ConceptNameKey[]): boolean {
    return secondKeys.some((secondKey) => MATCH_RULES.some((rule) => satisfiesRule(rule, firstKeys, secondKey)));
}

function satisfiesRule(rule: MatchRule, proposedKeys: ConceptNameKey[], existingKey: ConceptNameKey): boolean {
    return (
        existingKey.kind === rule.existingKind &&
        proposedKeys.some(({ kind, nameKey }) => kind === rule.proposedKind && nameKey === existingKey.nameKey)
    );
}
