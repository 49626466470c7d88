import { updateConcept } from "@/domain/concepts/conceptRecords";
import { selectAliases } from "@/domain/concepts/names/conceptNames";
import { getNameKey } from "@/domain/concepts/names/getNameKey";
import { qualifyTitle } from "@/domain/concepts/names/homographs";
import type { Concept, ConceptNames } from "@/models/concept";
import type { Language } from "@/models/language";
import { listNameMatches } from "@/storage/conceptNames";
import { listSourcesByConcept } from "@/storage/conceptSources";
import { listCorrections } from "@/storage/corrections";
import type { Queryable, Transaction } from "@/storage/database";
import { getSettings } from "@/storage/settings";

/** The model adds no alias beyond this count. Former titles and merged names are always kept. */
const MAX_ALIAS_COUNT = 12;

/**
 * Adds the names under which an article mentions `concept` to its aliases. A source in the generation language also
 * moves a concept of another language to that language and title, and a corrected only source retitles its concept.
 * A qualified title loses its qualifier once no homograph has the plain title.
 */
export async function applyProposedNames(
    transaction: Transaction,
    concept: Concept,
    proposal: ConceptNames,
    { articleId, outputLang }: { articleId: string; outputLang: Language },
): Promise<Concept> {
    const { generationLang } = await getSettings(transaction);
    const usesProposedTitle =
        outputLang === generationLang &&
        canRetitle(concept, proposal) &&
        (outputLang !== concept.lang ||
            concept.title === qualifyTitle(proposal.title, outputLang) ||
            (await isCorrectedOnlySource(transaction, concept.id, articleId)));
    const unusedNames = await selectUnusedNames(transaction, concept.id, [proposal.title, ...proposal.aliases]);
    const title = usesProposedTitle && unusedNames.includes(proposal.title) ? proposal.title : concept.title;
    const retainedAliases = selectAliases(title, [concept.title, ...concept.aliases]);
    const maxAliasCount = Math.max(MAX_ALIAS_COUNT, retainedAliases.length);
    const aliases = selectAliases(title, [...retainedAliases, ...unusedNames]).slice(0, maxAliasCount);
    const lang = usesProposedTitle ? outputLang : concept.lang;
    return updateConcept(transaction, concept, { title, aliases, lang }, "system");
}

/** The user's choices survive: an edit, hiding, and the target of a merge, which the absorbed name must not retitle. */
function canRetitle(concept: Concept, proposal: ConceptNames): boolean {
    const namesSameSubject = getNameKey(proposal.englishTitle) === getNameKey(concept.englishTitle);
    return !concept.userEdited && !concept.hidden && (namesSameSubject || concept.absorbedConceptIds.length === 0);
}

async function isCorrectedOnlySource(queryable: Queryable, conceptId: string, articleId: string): Promise<boolean> {
    const corrections = await listCorrections(queryable, [articleId]);
    if (corrections.length === 0) {
        return false;
    }
    const sources = await listSourcesByConcept(queryable, conceptId);
    return sources.every((source) => source.articleId === articleId);
}

/** Leaves out the titles of other concepts and every name of a hidden one. */
async function selectUnusedNames(queryable: Queryable, conceptId: string, names: string[]): Promise<string[]> {
    const matches = await listNameMatches(queryable, names.map(getNameKey));
    const usedKeys = matches
        .filter((match) => match.id !== conceptId && (match.kind === "title" || match.hidden))
        .map((match) => match.nameKey);
    return names.filter((name) => !usedKeys.includes(getNameKey(name)));
}
