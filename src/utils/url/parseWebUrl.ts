export const WEB_SCHEME = /^https?:\/\//i;
const BARE_HOST = /^[\p{L}\p{N}][\p{L}\p{N}.-]{0,252}\.\p{L}{2,63}(?::\d+)?(?:[/?#]|$)/u;

/** Returns `input` as an absolute HTTP(S) URL, or null when it is anything else. A bare host gets "https://". */
export function parseWebUrl(input: string): string | null {
    const text = input.trim();
    const candidate = BARE_HOST.test(text) ? `https://${text}` : text;
    if (!WEB_SCHEME.test(candidate) || /\s/.test(candidate)) {
        return null;
    }
    try {
        return new URL(candidate).href;
    } catch {
        // URL.canParse would parse a second time, and Expo's parser is slow enough for that to matter in an import.
        return null;
    }
}
