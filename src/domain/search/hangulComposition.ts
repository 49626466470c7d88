// Unicode orders the syllables by initial consonant, then vowel, then final consonant. The syllables that further
// keystrokes can turn an unfinished one into are therefore consecutive.
const FIRST_SYLLABLE = 0xac00;
const FIRST_INITIAL_JAMO = 0x1100;

const INITIALS = [..."ㄱㄲㄴㄷㄸㄹㅁㅂㅃㅅㅆㅇㅈㅉㅊㅋㅌㅍㅎ"];
/** The keystrokes of each vowel and final consonant, in Unicode order. */
const VOWELS = "ㅏ ㅐ ㅑ ㅒ ㅓ ㅔ ㅕ ㅖ ㅗ ㅗㅏ ㅗㅐ ㅗㅣ ㅛ ㅜ ㅜㅓ ㅜㅔ ㅜㅣ ㅠ ㅡ ㅡㅣ ㅣ".split(" ");
const FINALS = [
    "",
    ..."ㄱ ㄲ ㄱㅅ ㄴ ㄴㅈ ㄴㅎ ㄷ ㄹ ㄹㄱ ㄹㅁ ㄹㅂ ㄹㅅ ㄹㅌ ㄹㅍ ㄹㅎ".split(" "),
    ..."ㅁ ㅂ ㅂㅅ ㅅ ㅆ ㅇ ㅈ ㅊ ㅋ ㅌ ㅍ ㅎ".split(" "),
];

const SYLLABLES_PER_INITIAL = VOWELS.length * FINALS.length;

/** Returns the syllables that `character`, a syllable or a folded initial consonant, can become. Otherwise none. */
export function listSyllableCompletions(character: string): string[] {
    const codePoint = character.charCodeAt(0);
    const initialIndex = codePoint - FIRST_INITIAL_JAMO;
    if (INITIALS[initialIndex]) {
        return listCharacters(FIRST_SYLLABLE + initialIndex * SYLLABLES_PER_INITIAL, SYLLABLES_PER_INITIAL);
    }
    const syllable = parseSyllable(character);
    if (!syllable) {
        return [];
    }
    const completionCount =
        syllable.final === ""
            ? VOWELS.filter((vowel) => vowel.startsWith(syllable.vowel)).length * FINALS.length
            : FINALS.filter((final) => final.startsWith(syllable.final)).length;
    return listCharacters(codePoint, completionCount);
}

/** Reads the last consonant of `text` as the start of the next syllable: "받" (on the way to "바다") gives "바ㄷ". */
export function detachFinalConsonant(text: string): string {
    const lastCharacter = text.slice(-1);
    const final = parseSyllable(lastCharacter)?.final;
    if (!final) {
        return text;
    }
    const codePoint = lastCharacter.charCodeAt(0) - FINALS.indexOf(final) + FINALS.indexOf(final.slice(0, -1));
    return text.slice(0, -1) + String.fromCharCode(codePoint) + final.slice(-1);
}

function parseSyllable(character: string): { vowel: string; final: string } | null {
    if (!/^[가-힣]$/.test(character)) {
        return null;
    }
    const index = (character.charCodeAt(0) - FIRST_SYLLABLE) % SYLLABLES_PER_INITIAL;
    return { vowel: VOWELS[Math.floor(index / FINALS.length)] ?? "", final: FINALS[index % FINALS.length] ?? "" };
}

function listCharacters(firstCodePoint: number, count: number): string[] {
    return Array.from({ length: count }, (_, index) => String.fromCharCode(firstCodePoint + index));
}
