import { isCjkWord, splitWords } from "@/utils/text/tokenizeText";

const THOUSANDS_SEPARATOR = /(?<=(?<!\d)\d{1,3})[., '’](?=\d{3}(?!\d))/g;
const DIGIT_SEQUENCES = /\d+(?:[.,]\d+)*/g;
/** The folded English, German, Spanish and Han words for the number that is the element's index. */
const NUMBER_WORDS = [
    "zero null cero 零",
    "one eins uno 一",
    "two zwei dos 二 两 兩",
    "three drei tres 三",
    "four vier cuatro 四",
    "five funf cinco 五",
    "six sechs seis 六",
    "seven sieben siete 七",
    "eight acht ocho 八",
    "nine neun nueve 九",
    "ten zehn diez 十",
].map((words) => words.split(" "));

/** Returns the values that `text` writes in digits. A date such as "9.11.1989" has three values. */
export function listNumbers(text: string): number[] {
    const sequences = text.normalize("NFKC").replace(THOUSANDS_SEPARATOR, "").match(DIGIT_SEQUENCES) ?? [];
    return sequences.flatMap((sequence) => {
        const parts = sequence.split(/[.,]/);
        return parts.length > 2 ? parts.map(Number) : Number(parts.join("."));
    });
}

/** Returns the values up to ten that `text` writes as words. */
export function listSpelledNumbers(text: string): number[] {
    const words = splitWords(text).flatMap((word) => (isCjkWord(word) ? [...word] : word));
    return NUMBER_WORDS.flatMap((numberWords, value) =>
        numberWords.some((word) => words.includes(word)) ? value : [],
    );
}
