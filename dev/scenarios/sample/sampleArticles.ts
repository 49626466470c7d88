import type { SampleArticle } from "@dev/scenarios/sample/sampleTypes";

/** The library's one failed link. Its page answers HTTP 401. */
export const SIGN_IN_PAGE_URL = "https://gridweekly.example/storage";

function createWebArticle(
    id: string,
    site: string,
    originalLang: SampleArticle["originalLang"],
    ageDays: number,
): SampleArticle {
    return { id, kind: "url", originalLang, ageDays, sourceUrl: `https://${site}.example/${id}` };
}

/** Newest first. */
export const SAMPLE_ARTICLES: SampleArticle[] = [
    createWebArticle("sleep-and-memory", "fieldnotes", "en", 0),
    createWebArticle("planned-forgetting", "lernlabor", "de", 0),
    { id: "classroom-spacing", kind: "pdf", originalLang: "en", ageDays: 1, fileRef: "classroom-spacing.pdf" },
    {
        id: "walk-home",
        kind: "audio",
        originalLang: "en",
        ageDays: 3,
        fileRef: "walk-home.wav",
        audioDurationSeconds: 64,
        correction: "The term is COP, the coefficient of performance, not “cup”.",
    },
    createWebArticle("cold-heat-pumps", "gridweekly", "en", 4),
    createWebArticle("storing-wind", "gridweekly", "en", 6),
    { id: "naps", kind: "share", originalLang: "en", ageDays: 8 },
    createWebArticle("street-trees", "cityplot", "en", 11),
    createWebArticle("two-tides", "shiokaze", "ja", 14),
    { id: "whiteboard", kind: "photo", originalLang: "en", ageDays: 18, fileRef: "whiteboard.png" },
    createWebArticle("superblocks", "callejero", "es", 22),
    { id: "storage-outlook", kind: "url", originalLang: "en", ageDays: 25, sourceUrl: SIGN_IN_PAGE_URL },
    { id: "radiator-test", kind: "text", originalLang: "en", ageDays: 29 },
    createWebArticle("sihwa", "badasori", "ko", 35),
    createWebArticle("morning-light", "fieldnotes", "en", 41),
    { id: "district-heating", kind: "pdf", originalLang: "en", ageDays: 48, fileRef: "district-heating.pdf" },
    createWebArticle("starter", "crumb", "en", 56),
    createWebArticle("qiantang", "jianghai", "zh-Hans", 67),
    { id: "weekend-loaf", kind: "text", originalLang: "en", ageDays: 80 },
    createWebArticle("ebbinghaus", "marginalia", "en", 96),
];
