import { LANGUAGES } from "@/models/language";
import type { SystemAI } from "@/models/systemAI";
import { MODEL_LANGUAGES } from "@/services/systemAI/modelLanguages";
import type { GenerationRequest } from "@modules/system-ai/systemAIModule.types";

const TASK_INSTRUCTIONS = {
    translateText: /^Translate each/m,
    summarizeText: /^Summarize the/m,
    suggestTags: /^Tag the article/m,
    extractConcepts: /^List up to/m,
    summarizeConcept: /^Write an encyclopedia entry/m,
    answerQuestion: /^Answer the/m,
};

export type TaskName = keyof typeof TASK_INSTRUCTIONS;

/** Identifies the task of a native request by its instructions. */
export function getTaskName({ instructions }: GenerationRequest): TaskName {
    const entry = Object.entries(TASK_INSTRUCTIONS).find(([, pattern]) => pattern.test(instructions));
    if (!entry) {
        throw new Error(`No task matches the instructions "${instructions}"`);
    }
    return entry[0] as TaskName;
}

/** Reads the task's input back from the real prompt, and returns the answer of `responder` in the requested shape. */
export async function answerPrompt(responder: SystemAI, request: GenerationRequest): Promise<object> {
    const input = parseRequest(request);
    const { signal } = new AbortController();

    switch (getTaskName(request)) {
        case "translateText": {
            const translations = await responder.translateText(input, signal);
            return Object.fromEntries(translations.map((text, index) => [`text${index + 1}`, text]));
        }
        case "summarizeText":
            return responder.summarizeText(input, signal);
        case "suggestTags": {
            const tags = await responder.suggestTags(input, signal);
            return { tags: input.outputLang === "en" ? tags.map((tag) => tag.name) : tags };
        }
        case "extractConcepts": {
            const concepts = await responder.extractConcepts(input, signal);
            return {
                concepts: concepts.map(({ sentenceIndexes, relatedTitles, ...names }) => ({
                    ...names,
                    sentences: convertToNumbers(sentenceIndexes),
                    related: relatedTitles,
                })),
            };
        }
        case "summarizeConcept": {
            const { summary, keyPoints } = await responder.summarizeConcept(input, signal);
            return { points: keyPoints.map(numberExcerpts), summary };
        }
        case "answerQuestion": {
            const segments = await responder.answerQuestion(input, signal);
            return input.excerpts.length > 0 ? { segments: segments.map(numberExcerpts) } : { text: segments[0]?.text };
        }
    }
}

/** Returns the fields of every task's request. A field whose section is absent is empty. */
function parseRequest({ instructions, prompt }: GenerationRequest) {
    const sections = [...prompt.matchAll(/^<(\w+)>\n([^]*?)\n<\/\1>$/gm)].map(([, name = "", content = ""]) => ({
        name,
        content,
    }));
    const getSection = (name: string) => sections.find((section) => section.name === name)?.content ?? "";
    const getLines = (name: string) =>
        (getSection(name).match(/.+/g) ?? []).map((line) => line.replace(/^\[\d+\] ?/, ""));
    const language = LANGUAGES.find((tag) => instructions.includes(`respond in ${MODEL_LANGUAGES[tag].name}.`)) ?? "en";
    const maxCount = Number(/to (\d+) /.exec(instructions)?.[1]);

    return {
        outputLang: language,
        targetLang: language,
        sourceLang: "und",
        title: getSection("title") || getSection("topic"),
        text: getSection("text"),
        texts: sections.filter(({ name }) => /^text\d/.test(name)).map(({ content }) => content),
        points: getLines("points"),
        sentences: getLines("sentences"),
        existingTagNames: getLines("existing"),
        existingTitles: getLines("existing"),
        corrections: getLines("corrections"),
        excerpts: getLines("excerpts").map((text) => ({ text, corrections: [], articleTitle: "" })),
        question: getSection("question"),
        recentTurns: [],
        needsTitle: instructions.includes("write a title"),
        minPointCount: Number(/in (\d+) to/.exec(instructions)?.[1]),
        maxPointCount: maxCount,
        maxConceptCount: maxCount,
    };
}

function numberExcerpts({ excerptIndexes, ...fields }: { excerptIndexes: number[] }): object {
    return { excerpts: convertToNumbers(excerptIndexes), ...fields };
}

function convertToNumbers(indexes: number[]): number[] {
    return indexes.map((index) => index + 1);
}
