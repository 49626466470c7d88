/** `GET /relay?url=…` answers with the page's bytes, and with its `RelayedPage` as JSON in `RELAYED_PAGE_HEADER`. */
export const RELAY_PATH = "/relay";

export const RELAYED_PAGE_HEADER = "x-relayed-page";

/** `url` is the final URL after redirects. */
export type RelayedPage = { status: number; url: string; headers: Record<string, string> };
