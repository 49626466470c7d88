import type { Language } from "@/models/language";
import { BREAD_CONTENT } from "@dev/scenarios/sample/content/breadContent";
import { CITY_CONTENT } from "@dev/scenarios/sample/content/cityContent";
import { ENERGY_CONTENT } from "@dev/scenarios/sample/content/energyContent";
import { GERMAN_CONTENT } from "@dev/scenarios/sample/content/germanContent";
import { JAPANESE_CONTENT } from "@dev/scenarios/sample/content/japaneseContent";
import { KOREAN_CONTENT } from "@dev/scenarios/sample/content/koreanContent";
import { LEARNING_CONTENT } from "@dev/scenarios/sample/content/learningContent";
import { SIMPLIFIED_CHINESE_CONTENT } from "@dev/scenarios/sample/content/simplifiedChineseContent";
import { SLEEP_CONTENT } from "@dev/scenarios/sample/content/sleepContent";
import { SPANISH_CONTENT } from "@dev/scenarios/sample/content/spanishContent";
import { TIDE_CONTENT } from "@dev/scenarios/sample/content/tideContent";
import { TRADITIONAL_CHINESE_CONTENT } from "@dev/scenarios/sample/content/traditionalChineseContent";
import type { SampleBlock, SampleText } from "@dev/scenarios/sample/sampleTypes";

// Every topic exists in English. The topic of tides also exists in the other six languages.
const CONTENTS = [
    LEARNING_CONTENT,
    SLEEP_CONTENT,
    ENERGY_CONTENT,
    CITY_CONTENT,
    BREAD_CONTENT,
    TIDE_CONTENT,
    GERMAN_CONTENT,
    SPANISH_CONTENT,
    JAPANESE_CONTENT,
    KOREAN_CONTENT,
    SIMPLIFIED_CHINESE_CONTENT,
    TRADITIONAL_CHINESE_CONTENT,
];

export const SAMPLE_TEXTS = CONTENTS.flatMap(({ lang, texts }) => texts.map((text) => ({ ...text, lang })));

export const SAMPLE_CONCEPTS = CONTENTS.flatMap(({ lang, concepts }) =>
    concepts.map((concept) => ({ ...concept, lang })),
);

/** Returns the text of an article in `lang`, when the sample library has it in that language. */
export function findSampleText(articleId: string, lang: Language): SampleText | undefined {
    return SAMPLE_TEXTS.find((text) => text.articleId === articleId && text.lang === lang);
}

/** Returns the text of `block` with its Markdown prefix. */
export function getBlockText(block: SampleBlock): string {
    return typeof block === "string" ? block : block.text;
}

/** Returns the body of `sampleText` in the format of article text. */
export function joinBlocks(sampleText: SampleText): string {
    return sampleText.blocks.map(getBlockText).join("\n\n");
}
