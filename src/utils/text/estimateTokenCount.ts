const LATIN_CHARACTERS_PER_TOKEN = 3;
const LAST_LATIN_CODE_UNIT = 0x024f;

/** Estimates an upper bound of the token count: 3 Latin characters, or one code unit of another script, per token. */
export function estimateTokenCount(text: string): number {
    let latinCount = 0;
    for (let index = 0; index < text.length; index++) {
        if (text.charCodeAt(index) <= LAST_LATIN_CODE_UNIT) {
            latinCount++;
        }
    }
    return Math.ceil(latinCount / LATIN_CHARACTERS_PER_TOKEN) + text.length - latinCount;
}
