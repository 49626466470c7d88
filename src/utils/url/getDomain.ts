/** Returns the host of `url` without "www.", for display. Returns `url` itself when it cannot be parsed. */
export function getDomain(url: string): string {
    return URL.canParse(url) ? new URL(url).hostname.replace(/^www\./, "") : url;
}
