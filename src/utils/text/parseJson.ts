/** Returns the value of `text`, or undefined when it is not valid JSON. The caller validates the result. */
export function parseJson(text: string): unknown {
    try {
        return JSON.parse(text);
    } catch {
        return undefined;
    }
}
