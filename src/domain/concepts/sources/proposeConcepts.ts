import { countListTokens } from "@/domain/ai/countListTokens";
import { mapChunks } from "@/domain/ai/mapChunks";
import type { StepContext } from "@/domain/ai/stepContext";
import { listNameKeys, listNames, selectAliases } from "@/domain/concepts/names/conceptNames";
import { haveMatchingKeys } from "@/domain/concepts/names/findMatchingConcept";
import { findMentionedConcepts } from "@/domain/concepts/names/findMentionedConcepts";
import { mentionsName } from "@/domain/concepts/names/mentionsName";
import { normalizeProposedNames } from "@/domain/concepts/names/normalizeProposedNames";
import { buildExcerpt } from "@/domain/concepts/sources/buildExcerpt";
import type { ConceptProposal } from "@/models/concept";
import type { Language } from "@/models/language";
import type { ProposedConcept } from "@/models/systemAI";
import { TOKEN_BUDGETS } from "@/models/tokenBudgets";
import type { ConceptNameKey } from "@/storage/conceptNames";
import type { Queryable } from "@/storage/database";
import { interleaveLists } from "@/utils/lists/interleaveLists";
import { estimateTokenCount } from "@/utils/text/estimateTokenCount";
import { groupByTokenLimit } from "@/utils/text/groupByTokenLimit";
import { splitSentences, type Sentence } from "@/utils/text/splitSentences";

const MAX_ARTICLE_CONCEPT_COUNT = 4;
const MAX_LONG_DOCUMENT_CONCEPT_COUNT = 12;
const LONG_DOCUMENT_TOKEN_COUNT = 6000;
const MAX_RELATED_TITLE_COUNT = 4;
const MAX_EXISTING_TITLE_COUNT = 8;
const EXISTING_TITLES_TOKEN_LIMIT = 64;

type ProposalInput = { title: string; text: string; outputLang: Language; corrections: string[] };

/** Asks the model for the concepts of an article and returns those that the article supports, with their excerpts. */
export async function proposeConcepts(context: StepContext, input: ProposalInput): Promise<ConceptProposal[]> {
    const { title, text, outputLang, corrections } = input;
    const reservedTokenCount = countListTokens([title, ...corrections]) + EXISTING_TITLES_TOKEN_LIMIT;
    const chunks = await mapChunks(context, {
        checkpointKey: "concepts",
        items: splitSentences(text, outputLang).filter((sentence) => sentence.blockKind !== "code"),
        tokenLimit: TOKEN_BUDGETS.extractConcepts.inputTokenLimit - reservedTokenCount,
        getTokenCount: (sentence) => countListTokens([sentence.text]),
        async callModel(chunkSentences, systemAI, signal) {
            const sentences = chunkSentences.map((sentence) => sentence.text);
            const existingTitles = await listExistingTitles(context.database, sentences, input);
            const maxConceptCount = MAX_ARTICLE_CONCEPT_COUNT;
            const request = { title, outputLang, corrections, sentences, existingTitles, maxConceptCount };
            const proposedConcepts = await systemAI.extractConcepts(request, signal);
            return proposedConcepts.flatMap((proposed) => validateProposal(proposed, chunkSentences, input) ?? []);
        },
    });
    const proposals = interleaveLists(chunks.map(({ result }) => result));
    const isLongDocument = estimateTokenCount(text) > LONG_DOCUMENT_TOKEN_COUNT;
    const maxConceptCount = isLongDocument ? MAX_LONG_DOCUMENT_CONCEPT_COUNT : MAX_ARTICLE_CONCEPT_COUNT;
    return combineProposals(proposals).slice(0, maxConceptCount);
}

/**
 * The model copies these titles. It must not copy one of another language, nor one that may derive from the corrected
 * article alone, because the correction can be about that name.
 */
async function listExistingTitles(
    queryable: Queryable,
    sentences: string[],
    { outputLang, corrections }: ProposalInput,
): Promise<string[]> {
    const concepts = await findMentionedConcepts(queryable, sentences.join("\n"), MAX_EXISTING_TITLE_COUNT);
    const titles = concepts
        .filter(({ lang, sourceCount }) => lang === outputLang && (corrections.length === 0 || sourceCount > 1))
        .map((concept) => concept.title)
        .filter((title) => countListTokens([title]) <= EXISTING_TITLES_TOKEN_LIMIT);
    return groupByTokenLimit(titles, EXISTING_TITLES_TOKEN_LIMIT, (title) => countListTokens([title]))[0] ?? [];
}

/** Returns null for a concept that neither the article nor a correction mentions, and drops such aliases. */
function validateProposal(
    proposed: ProposedConcept,
    sentences: Sentence[],
    { title, text, corrections }: ProposalInput,
): ConceptProposal | null {
    const proposedNames = normalizeProposedNames(proposed);
    if (!proposedNames) {
        return null;
    }
    const selectedSentences = sentences.filter((_, index) => proposed.sentenceIndexes.includes(index));
    const passages = [
        [title, ...selectedSentences.map((sentence) => sentence.text)].join("\n"),
        ...corrections,
        ...sentences.map((sentence) => sentence.text),
    ];
    const names = listNames(proposedNames).filter((name) => passages.some((passage) => mentionsName(passage, name)));
    const excerpt = buildExcerpt({ text, sentences, selectedSentences, names });
    if (names.length === 0 || !excerpt) {
        return null;
    }
    const aliases = proposedNames.aliases.filter((alias) => names.includes(alias));
    return { ...proposedNames, ...excerpt, aliases, relatedTitles: proposed.relatedTitles };
}

/** Combines the proposals for one concept, and orders the concepts by how often they were proposed. */
function combineProposals(proposals: ConceptProposal[]): ConceptProposal[] {
    const groups: { nameKeys: ConceptNameKey[]; members: [ConceptProposal, ...ConceptProposal[]] }[] = [];
    for (const proposal of proposals) {
        const nameKeys = listNameKeys(proposal);
        const group = groups.find((candidate) => haveMatchingKeys(candidate.nameKeys, nameKeys));
        if (group) {
            group.members.push(proposal);
        } else {
            groups.push({ nameKeys, members: [proposal] });
        }
    }
    return groups
        .sort((first, second) => second.members.length - first.members.length)
        .map(({ members }) => {
            const names = members.flatMap((proposal) => [proposal.title, ...proposal.aliases]);
            const relatedTitles = members.flatMap((proposal) => proposal.relatedTitles);
            return {
                ...members[0],
                aliases: selectAliases(members[0].title, names),
                relatedTitles: [...new Set(relatedTitles)].slice(0, MAX_RELATED_TITLE_COUNT),
            };
        });
}
