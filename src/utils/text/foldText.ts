const NON_ASCII = /[^\u0000-\u007F]/;
const DIACRITICS = /[\u0300-\u036F]/g;
/** Soft hyphen, zero-width joiners and variation selectors. */
const INVISIBLE_CHARACTERS = /[\u00AD\u2060]|\u200C|\u200D|[\uFE00-\uFE0F]|[\u{E0100}-\u{E01EF}]/gu;

/** Letters that Unicode does not decompose. */
const LETTER_REPLACEMENTS: Record<string, string> = {
    ß: "ss",
    æ: "ae",
    œ: "oe",
    ø: "o",
    ł: "l",
    đ: "d",
    ı: "i",
    ς: "σ",
};
const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join("")}]`, "g");

/** Removes the differences that search ignores: case, accents and character width. */
export function foldText(text: string): string {
    if (!NON_ASCII.test(text)) {
        return text.toLowerCase();
    }
    return text
        .normalize("NFKD")
        .toLowerCase()
        .replace(DIACRITICS, "")
        .replace(INVISIBLE_CHARACTERS, "")
        .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
        .normalize("NFC");
}
