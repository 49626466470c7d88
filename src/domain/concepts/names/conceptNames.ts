import { getNameKey } from "@/domain/concepts/names/getNameKey";
import type { ConceptNames } from "@/models/concept";
import type { ConceptNameKey } from "@/storage/conceptNames";

/** Returns the title, the English title and the aliases. */
export function listNames({ title, englishTitle, aliases }: ConceptNames): string[] {
    return [...new Set([title, englishTitle, ...aliases])];
}

/** Returns the key and the kind of each name. */
export function listNameKeys({ title, englishTitle, aliases }: ConceptNames): ConceptNameKey[] {
    return [
        { nameKey: getNameKey(title), kind: "title" },
        { nameKey: getNameKey(englishTitle), kind: "englishTitle" },
        ...aliases.map((alias) => ({ nameKey: getNameKey(alias), kind: "alias" as const })),
    ];
}

/** Returns the first spelling of each name in `names` that is not a spelling of `title`. */
export function selectAliases(title: string, names: string[]): string[] {
    const titleKey = getNameKey(title);
    const keys = names.map(getNameKey);
    return names.filter((name, index) => keys[index] !== titleKey && keys.indexOf(getNameKey(name)) === index);
}
