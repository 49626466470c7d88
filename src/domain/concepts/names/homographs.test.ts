import { changeGenerationLanguage } from "@/domain/language/changeGenerationLanguage";
import type { Language } from "@/models/language";
import { findInvariantViolations } from "@test/findInvariantViolations";
import { startTestWiki } from "@test/startTestWiki";

type Subject = [lang: Language, title: string, englishTitle: string];

const ENGLISH_GIFT: Subject = ["en", "Gift", "Gift"];
const GERMAN_POISON: Subject = ["de", "Gift", "Poison"];
const GERMAN_GIFT: Subject = ["de", "Geschenk", "Gift"];

/** Organizes one article about each subject, in that subject's language. */
async function compileWiki(subjects: Subject[]) {
    const wiki = await startTestWiki();
    for (const [index, [lang, title, englishTitle]] of subjects.entries()) {
        await changeGenerationLanguage(wiki.database, lang);
        await wiki.addArticle(`${title}, ${index}.`, [{ title, englishTitle }]);
    }
    return wiki;
}

test.each<[Subject, Subject, Record<string, number>]>([
    [ENGLISH_GIFT, GERMAN_POISON, { Gift: 1, "Gift (Deutsch)": 1 }],
    [GERMAN_POISON, ENGLISH_GIFT, { Gift: 1, "Gift (English)": 1 }],
    [GERMAN_GIFT, GERMAN_POISON, { Geschenk: 1, Gift: 1 }],
    [GERMAN_POISON, GERMAN_GIFT, { Gift: 1, Geschenk: 1 }],
    [GERMAN_POISON, ["es", "Regalo", "Gift"], { Gift: 1, Regalo: 1 }],
    [["ja", "手紙", "Letter"], ["zh-Hant", "手紙", "Toilet paper"], { 手紙: 1, "手紙 (繁體中文)": 1 }],
])("%j and %j stay separate concepts", async (first, second, expectedSourceCounts) => {
    const wiki = await compileWiki([first, second]);

    expect(await wiki.getSourceCounts()).toEqual(expectedSourceCounts);
    expect(await findInvariantViolations(wiki.database)).toEqual([]);
});

test.each([
    ["Berlin", "Berlin"],
    ["Einstein", "Albert Einstein"],
    ["NASA", "National Aeronautics and Space Administration"],
    ["Deutsche Bahn", "German Railways"],
])("the German proper name %s with the English title %s joins its English concept", async (title, englishTitle) => {
    const wiki = await compileWiki([
        ["en", title, title],
        ["de", title, englishTitle],
    ]);

    expect(await wiki.getSourceCounts()).toEqual({ [title]: 2 });
});

test("Simplified and Traditional Chinese have no homographs", async () => {
    const wiki = await compileWiki([
        ["zh-Hans", "海洋", "Sea"],
        ["zh-Hant", "海洋", "Ocean"],
    ]);

    expect(await wiki.getSourceCounts()).toEqual({ 海洋: 2 });
});

test("a later article reaches the qualified concept under another English title", async () => {
    const wiki = await compileWiki([ENGLISH_GIFT, GERMAN_POISON, ["de", "Gift", "Toxin"]]);

    expect(await wiki.getSourceCounts()).toEqual({ Gift: 1, "Gift (Deutsch)": 2 });
});

test("a title loses its qualifier after the homograph was retitled", async () => {
    const wiki = await compileWiki([ENGLISH_GIFT, GERMAN_POISON, GERMAN_GIFT, GERMAN_POISON]);

    expect(await wiki.getSourceCounts()).toEqual({ Geschenk: 2, Gift: 2 });
});
