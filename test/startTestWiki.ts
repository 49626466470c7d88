import { loadConceptPage } from "@/domain/concepts/loadConceptPage";
import type { ConceptPage } from "@/models/concept";
import type { ConceptSummaryRequest, ProposedConcept } from "@/models/systemAI";
import { listTopConcepts } from "@/storage/concepts";
import { selectRecords } from "@/storage/records";
import { createTestServices } from "@test/createTestServices";
import { createFakeSystemAI, type FakeSystemAIOptions } from "@test/fakes/fakeSystemAI";
import { startTestWorker } from "@test/startTestWorker";
import { listRequests } from "@test/support/pipelineFixtures";
import { saveProcessedArticle } from "@test/support/saveProcessedArticle";

type TestProposal = Partial<ProposedConcept> & { title: string };

/** Starts the worker over a fake model, with shorthands for adding articles and reading concept pages. */
export async function startTestWiki(options: FakeSystemAIOptions = {}) {
    const systemAI = createFakeSystemAI(options);
    const { database, worker, availabilityMonitor } = await startTestWorker(createTestServices({ systemAI }));

    /** Makes the model return `proposals`. By default a proposal selects the first sentence. */
    function setProposals(proposals: TestProposal[]): void {
        systemAI.tasks.extractConcepts = async () =>
            proposals.map((proposal) => ({
                englishTitle: proposal.title,
                aliases: [],
                relatedTitles: [],
                sentenceIndexes: [0],
                ...proposal,
            }));
    }

    return {
        database,
        worker,
        systemAI,
        setProposals,
        /** Saves and processes an article, and returns its ID. */
        addArticle(text: string, proposals?: TestProposal[]): Promise<string> {
            if (proposals) {
                setProposals(proposals);
            }
            return saveProcessedArticle({ database, worker }, text);
        },
        async loadPage(title: string): Promise<ConceptPage> {
            const [concept] = await selectRecords(database, "concept", "WHERE title = ? AND mergedInto IS NULL", [
                title,
            ]);
            const page = concept && (await loadConceptPage(database, concept.id));
            if (!page) {
                throw new Error(`No concept page has the title "${title}"`);
            }
            return page;
        },
        /** Returns the source count of each visible concept by title. */
        async getSourceCounts(): Promise<Record<string, number>> {
            const concepts = await listTopConcepts(database, 100);
            return Object.fromEntries(concepts.map(({ title, sourceCount }) => [title, sourceCount]));
        },
        listRefreshRequests(): ConceptSummaryRequest[] {
            return listRequests(systemAI, "summarizeConcept");
        },
        async turnOffAI(): Promise<void> {
            systemAI.setAvailability("notEnabled");
            await availabilityMonitor.refreshAvailability();
        },
    };
}

/** Returns each point with the ordinals of the sources that its numbers lead to, such as "Tides rise. (0,1)". */
export function formatKeyPoints(page: ConceptPage): string[] {
    return page.keyPoints.map(({ text, sourceNumbers }) => {
        const citedSources = page.sources.filter(({ sourceNumber }) => sourceNumbers.includes(sourceNumber));
        return `${text} (${citedSources.map(({ ordinal }) => ordinal)})`;
    });
}
