import { WEB_SCHEME } from "@/utils/url/parseWebUrl";

const PERCENT_ESCAPE = /%[0-9a-f]{2}/gi;
const UNRESERVED_CHARACTER = /[\w.~-]/;
/** A single-page app selects its page by a fragment such as "#/posts/1" or "#!/posts/1". */
const ROUTE_FRAGMENT = /^#(?:!\/?|\/)[^/]/;

const TRACKING_PARAMETER_PREFIX = /^(?:utm_|mtm_|pk_(?:campaign|kwd|source|medium)|hsa_|_hs|__hs|oly_|vero_|wt[_.])/i;
const TRACKING_PARAMETER_NAMES = new Set(
    `fbclid gclid gclsrc gad_source dclid gbraid wbraid msclkid yclid twclid ttclid igshid igsh li_fat_id srsltid
    mc_cid mc_eid mkt_tok _ga _gl ref_src ref_url cmpid ncid ocid smid xtor spm guccounter`.split(/\s+/),
);

/**
 * Returns the key by which duplicate links are recognized. It is never fetched.
 * The key ignores the scheme, credentials, "www.", trailing slashes, a fragment that is not a route, tracking
 * parameters and the order of parameter names. `url` must be a value that `parseWebUrl` accepts.
 */
export function normalizeUrl(url: string): string {
    const text = url.trim();
    const { hostname, port, pathname, search, hash } = new URL(WEB_SCHEME.test(text) ? text : `https://${text}`);
    const host = hostname.replace(/\.$/, "").replace(/^(?:www\.)+(?=.+\.)/, "");
    const portSuffix = port === "" || port === "443" ? "" : `:${port}`;
    const path = normalizeEscapes(pathname).replace(/\/+$/, "");
    const route = ROUTE_FRAGMENT.test(hash) ? normalizeEscapes(hash) : "";
    return `https://${host}${portSuffix}${path}${normalizeQuery(search)}${route}`;
}

// URLSearchParams decodes as UTF-8, which would map all Shift_JIS, GBK or EUC-KR values of one length to one key.
function normalizeQuery(search: string): string {
    const parameters = normalizeEscapes(search.slice(1))
        .replaceAll("+", "%20")
        .split("&")
        .filter((parameter) => parameter !== "" && !isTrackingParameter(getParameterName(parameter)));
    const sortedNames = [...new Set(parameters.map(getParameterName))].sort();
    const query = sortedNames.flatMap((name) => parameters.filter((parameter) => getParameterName(parameter) === name));
    return query.length === 0 ? "" : `?${query.join("&")}`;
}

function getParameterName(parameter: string): string {
    return parameter.replace(/=.*/, "");
}

function isTrackingParameter(name: string): boolean {
    return TRACKING_PARAMETER_PREFIX.test(name) || TRACKING_PARAMETER_NAMES.has(name.toLowerCase());
}

/** Decodes the escapes of unreserved characters and writes the others in upper case (RFC 3986, section 6.2.2). */
function normalizeEscapes(component: string): string {
    return component.replace(PERCENT_ESCAPE, (escape) => {
        const character = String.fromCharCode(parseInt(escape.slice(1), 16));
        return UNRESERVED_CHARACTER.test(character) ? character : escape.toUpperCase();
    });
}
