import { ModelError } from "@/models/errors";
import type {
    ConceptExtractionRequest,
    ConceptSummaryRequest,
    ConceptSummaryResult,
    ProposedConcept,
} from "@/models/systemAI";
import { createFakeSystemAI } from "@test/fakes/fakeSystemAI";

const GERMAN_TITLES = { Tide: "Gezeiten", Moon: "Mond", Harbor: "Hafen", Current: "Strömung", Wind: "Wind" };

export const TOPICS = Object.keys(GERMAN_TITLES);
export const MODEL_FAULTS = [
    "shiftedIndexes",
    "invalidIndexes",
    "duplicates",
    "empty",
    "refused",
    "contextExceeded",
] as const;

export type ModelFault = (typeof MODEL_FAULTS)[number] | null;

/** Creates a model whose concept calls stay in flight until `releaseCall` answers one, correctly or with a fault. */
export function createUnreliableSystemAI() {
    const pendingCalls = new Set<(fault: ModelFault) => void>();
    let notifyCallStarted = () => {};

    async function waitForRelease(signal: AbortSignal): Promise<ModelFault> {
        const fault = await new Promise<ModelFault>((resolve) => {
            pendingCalls.add(resolve);
            signal.addEventListener("abort", () => {
                pendingCalls.delete(resolve);
                resolve(null);
            });
            notifyCallStarted();
        });
        if (fault === "refused" || fault === "contextExceeded") {
            throw new ModelError(fault, "Simulated model fault");
        }
        return fault;
    }

    return {
        systemAI: createFakeSystemAI({
            tagNames: ["Sea"],
            tasks: {
                translateText: async ({ texts }) => texts.map(translateToGerman),
                extractConcepts: async (request, signal) => extractConcepts(request, await waitForRelease(signal)),
                summarizeConcept: async (request, signal) => summarizeConcept(request, await waitForRelease(signal)),
            },
        }),
        waitForCall(): Promise<void> {
            return pendingCalls.size > 0 ? Promise.resolve() : new Promise((resolve) => (notifyCallStarted = resolve));
        },
        /** Returns false when no call is in flight. */
        releaseCall(fault: ModelFault): boolean {
            const [resolveCall] = pendingCalls;
            resolveCall?.(fault);
            return resolveCall !== undefined && pendingCalls.delete(resolveCall);
        },
    };
}

function translateToGerman(text: string): string {
    return Object.entries(GERMAN_TITLES).reduce(
        (result, [english, german]) => result.replaceAll(english, german),
        text,
    );
}

function extractConcepts({ sentences, outputLang }: ConceptExtractionRequest, fault: ModelFault): ProposedConcept[] {
    const concepts = TOPICS.flatMap((englishTitle, topicIndex) => {
        const title = outputLang === "de" ? translateToGerman(englishTitle) : englishTitle;
        const index = sentences.findIndex((sentence) => sentence.includes(title));
        const relatedTitles = TOPICS.slice(topicIndex, topicIndex + 2);
        return index === -1
            ? []
            : [{ title, englishTitle, aliases: [], relatedTitles, sentenceIndexes: distortIndex(index, fault) }];
    });
    return distortList(concepts, fault);
}

/** Copies each excerpt into a point and into the summary, so that the origin of every word stays visible. */
function summarizeConcept({ excerpts }: ConceptSummaryRequest, fault: ModelFault): ConceptSummaryResult {
    const keyPoints = excerpts.map(({ text }, index) => ({ text, excerptIndexes: distortIndex(index, fault) }));
    const summary = excerpts.flatMap(({ text, corrections }) => [text.slice(0, 40), ...corrections]).join("\n");
    return { summary, keyPoints: distortList(keyPoints, fault) };
}

function distortIndex(index: number, fault: ModelFault): number[] {
    if (fault === "invalidIndexes") {
        return [-1, 0.5, 9999];
    }
    return fault === "shiftedIndexes" ? [index + 1] : distortList([index], fault);
}

function distortList<Item>(items: Item[], fault: ModelFault): Item[] {
    if (fault === "empty") {
        return [];
    }
    return fault === "duplicates" ? [...items, ...items] : items;
}
