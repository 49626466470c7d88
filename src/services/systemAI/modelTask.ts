import { z } from "zod";

import type { Language } from "@/models/language";

/** Text whose language is verified. Only the script of `names` is checked: they are too short for detection. */
export type GeneratedText = { sentences?: string[]; names?: string[] };

/** One request to the language model, independent of whether it runs as guided or as plain-text generation. */
export type ModelTask<Result> = {
    /** Names the root object of the schema. */
    name: string;
    /** Written by the app. Content from articles or from the user belongs in `promptSections`. */
    instructions: string[];
    promptSections: string[];
    /** Guides generation in property order, validates the output and transforms it to the result. */
    outputSchema: z.ZodType<Result>;
    outputTokenLimit: number;
    outputLang: Language;
    selectGeneratedText(result: Result, isRetry: boolean): GeneratedText;
};

/** A list that guided generation keeps within the bounds. Plain-text output can exceed `maxItems`, and is then cut. */
export function createListSchema<Item>(item: z.ZodType<Item>, minItems: number, maxItems: number): z.ZodType<Item[]> {
    return z
        .array(item)
        .meta({ minItems, maxItems })
        .transform((items) => items.slice(0, maxItems));
}

/** A list of trimmed strings without the empty ones. */
export function createTextListSchema(minItems: number, maxItems: number): z.ZodType<string[]> {
    return createListSchema(z.string().trim(), minItems, maxItems).transform((texts) => texts.filter(Boolean));
}

/** A list of the one-based numbers of prompt items, which it transforms to distinct zero-based indexes in range. */
export function createIndexListSchema(itemCount: number, minItems: number, maxItems: number): z.ZodType<number[]> {
    const numberSchema = z.int().meta({ minimum: 1, maximum: itemCount });
    return createListSchema(numberSchema, minItems, maxItems).transform((numbers) =>
        [...new Set(numbers)].filter((number) => number >= 1 && number <= itemCount).map((number) => number - 1),
    );
}
