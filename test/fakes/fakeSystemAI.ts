import { ModelError } from "@/models/errors";
import type { AIAvailability, SystemAI } from "@/models/systemAI";
import { splitSentences } from "@/utils/text/splitSentences";

type Tasks = Omit<SystemAI, "getAvailability">;

export type FakeSystemAIOptions = {
    availability?: AIAvailability;
    /** `extractConcepts` proposes each of these titles that a sentence mentions. */
    conceptTitles?: string[];
    tagNames?: string[];
    /** Translations by source text. Any other text is returned with the target language as a prefix. */
    translations?: Record<string, string>;
    tasks?: Partial<Tasks>;
};

export type FakeSystemAI = SystemAI & {
    /** The implementation of each task. Assign to a property to replace the canned output. */
    tasks: Tasks;
    /** The first argument of every task call, in call order. */
    calls: { task: keyof Tasks; request: unknown }[];
    setAvailability(availability: AIAvailability): void;
};

/** These tasks use system frameworks that work without the language model. */
const TASKS_WITHOUT_MODEL = ["detectLanguage", "getTranslationStatus", "recognizeText", "transcribeAudio"];

const LANGUAGE_PATTERNS: [string, RegExp][] = [
    ["ja", /[\u3040-\u30FF]/],
    ["ko", /[\uAC00-\uD7AF]/],
    ["zh-Hans", /[\u4E00-\u9FFF]/],
    ["de", /\b(der|das|und|ist|eine)\b/i],
    ["es", /\b(el|los|las|una|que)\b/],
];

/** Creates a `SystemAI` with canned output, switchable availability and recorded calls. */
export function createFakeSystemAI(options: FakeSystemAIOptions = {}): FakeSystemAI {
    let availability = options.availability ?? "available";
    const calls: FakeSystemAI["calls"] = [];
    const tasks = { ...createCannedTasks(options), ...options.tasks };

    async function runTask(task: keyof Tasks, taskArguments: unknown[]): Promise<unknown> {
        calls.push({ task, request: taskArguments[0] });
        if (availability !== "available" && !TASKS_WITHOUT_MODEL.includes(task)) {
            throw new ModelError("unavailable", `${task} was called with availability "${availability}"`);
        }
        return Reflect.apply(tasks[task], undefined, taskArguments);
    }

    const taskNames = Object.keys(tasks) as (keyof Tasks)[];
    const recordingTasks = taskNames.map((task) => [
        task,
        (...taskArguments: unknown[]) => runTask(task, taskArguments),
    ]);

    return {
        ...(Object.fromEntries(recordingTasks) as Tasks),
        tasks,
        calls,
        getAvailability: async () => availability,
        setAvailability(nextAvailability) {
            availability = nextAvailability;
        },
    };
}

function createCannedTasks({ conceptTitles = [], tagNames = [], translations = {} }: FakeSystemAIOptions): Tasks {
    return {
        detectLanguage: async (text) => ({
            languageTag: LANGUAGE_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? "en",
            confidence: 1,
        }),
        getTranslationStatus: async () => "installed",
        translateText: async ({ texts, targetLang }) =>
            texts.map((text) => translations[text] ?? `[${targetLang}] ${text}`),
        summarizeText: async ({ text, outputLang, minPointCount, needsTitle }) => ({
            points: splitSentences(text, outputLang)
                .slice(0, minPointCount)
                .map((sentence) => sentence.text),
            title: needsTitle ? "Generated title" : null,
        }),
        suggestTags: async () => tagNames.map((name) => ({ name, englishName: name })),
        extractConcepts: async ({ sentences }) =>
            conceptTitles.flatMap((title) => {
                const index = sentences.findIndex((sentence) => sentence.toLowerCase().includes(title.toLowerCase()));
                return index === -1
                    ? []
                    : [{ title, englishTitle: title, aliases: [], relatedTitles: [], sentenceIndexes: [index] }];
            }),
        summarizeConcept: async ({ title, excerpts, maxPointCount }) => ({
            summary: `Summary of ${title}.`,
            keyPoints: excerpts.slice(0, maxPointCount).map(({ text }, index) => ({ text, excerptIndexes: [index] })),
        }),
        answerQuestion: async ({ excerpts: [excerpt] }) => [
            excerpt
                ? { text: excerpt.text, general: false, excerptIndexes: [0] }
                : { text: "A general answer.", general: true, excerptIndexes: [] },
        ],
        recognizeText: async () => "Recognized text.",
        transcribeAudio: async () => "Transcribed speech.",
    };
}
