import fc from "fast-check";

import { findSearchMatch } from "@/domain/search/findSearchMatch";
import { parseSearchQuery } from "@/domain/search/parseSearchQuery";
import { searchArticles } from "@/domain/search/searchArticles";
import { buildMatchExpression } from "@/domain/search/searchTerm";
import { addTagsByName } from "@/domain/tags/addTagsByName";
import { listArticleTags } from "@/storage/articleTags";
import type { Database } from "@/storage/database";
import { createTestDatabase } from "@test/createTestDatabase";
import { insertIndexedArticle } from "@test/factories/insertIndexedArticle";
import { searchLibrary } from "@test/support/searchLibrary";

const FILLER_PARAGRAPHS = "Filler text of no interest.\n\n".repeat(100);

async function createLibrary(fields: Parameters<typeof insertIndexedArticle>[1]): Promise<Database> {
    const database = await createTestDatabase();
    await insertIndexedArticle(database, { id: "article", title: "Untitled", ...fields });
    return database;
}

describe("searchArticles", () => {
    test.each([
        ["TIDES", "spring tides"],
        ["spring ti", "spring tides"],
        ["cafe", "Café"],
        ["café", "cafe\u0301"],
        ["strasse", "Straße"],
        ["ANO", "un año"],
        ["gezeiten", "Ge\u00ADzei\u00ADten"],
        ["ｇｐｔ４", "GPT4"],
        ["ﾃﾞｰﾀ", "データベース"],
        ["潮", "潮汐"],
        ["汐", "潮汐"],
        ["時間", "這段時間很長"],
        ["𠮷", "𠮷野家"],
        ["𠮷野", "昨日𠮷野家へ"],
        ["기계", "기계학습은"],
        ["gpt模型", "新的GPT模型"],
        ['"spring tides"', "spring tides"],
        ['tides"', "spring tides"],
        ["tides*", "spring tides"],
        ["-tides", "spring tides"],
        ["e-mail", "an e-mail"],
        ["NEAR", "near the coast"],
        ["rain OR shine", "rain or shine"],
        ["title:moon", "title: Moon"],
        ["50%", "up by 50%"],
        ["%", "um 50 % mehr"],
        ["C++", "Modern C++ code"],
        ["C#", "Modern C# code"],
    ])("query %s finds the text %s", async (query, originalText) => {
        const database = await createLibrary({ originalText });

        expect(await searchLibrary(database, query)).toEqual(["article"]);
    });

    test.each([
        ["默想", "默认"],
        ["모자", "모래"],
        ["東京都", "東京と京都"],
        ["𠮷", "𠮟る"],
        ["C++", "C code and C# code"],
        ["50%", "50 people"],
        ["%", "spring tides"],
        ["*", "spring tides"],
        ["tides OR moon", "spring tides"],
        ["ides", "spring tides"],
        ["spr tides", "spring tides"],
        ["", "spring tides"],
    ])("query %s does not find the text %s", async (query, originalText) => {
        const database = await createLibrary({ originalText });

        expect(await searchLibrary(database, query)).toEqual([]);
    });

    test.each([
        ["ㅎ", "한국어"],
        ["하", "한국어"],
        ["한ㄱ", "한국어"],
        ["한구", "한국어"],
        ["한국ㅇ", "한국어"],
        ["고", "과학"],
        ["받", "바다"],
        ["달", "닭고기"],
        ["삵", "살구"],
        ["기곟", "기계학습"],
        ["さくｒ", "さくらの木"],
        ["もでr", "言語モデル"],
        ["機械がくしゅ", "機械学習"],
        ["机器xue\u2006xi", "机器学习"],
        ["機器ㄒㄩㄝˊ", "機器學習"],
    ])("the unfinished composition %s finds the text %s", async (query, originalText) => {
        const database = await createLibrary({ originalText });

        expect(await searchLibrary(database, query)).toEqual(["article"]);
    });

    test("prefers the query as typed to a completion of its last syllable", async () => {
        const database = await createLibrary({ originalText: "바다" });
        await insertIndexedArticle(database, { originalText: "바닥" });

        expect(await searchLibrary(database, "바다")).toEqual(["article"]);
    });

    test("finds 模型 in the title 时间序列的大模型", async () => {
        const database = await createLibrary({ title: "时间序列的大模型", originalText: "" });

        expect(await searchLibrary(database, "模型")).toEqual(["article"]);
    });

    test.each(["Tides", "Gezeiten", "Moon", "Mond"])("finds %s in a translated article", async (query) => {
        const database = await createLibrary({
            title: "Tides",
            originalTitle: "Gezeiten",
            originalText: "Der Mond.",
            translatedText: "The Moon.",
        });

        expect(await searchLibrary(database, query)).toEqual(["article"]);
    });

    test("finds terms that are in different passages", async () => {
        const database = await createLibrary({ originalText: `Barnacle.\n\n${FILLER_PARAGRAPHS}Limpet.` });

        expect(await searchLibrary(database, "barnacle limpet")).toEqual(["article"]);
    });

    test("does not combine terms from different articles", async () => {
        const database = await createLibrary({ originalText: "Barnacle." });
        await insertIndexedArticle(database, { originalText: "Limpet." });

        expect(await searchLibrary(database, "barnacle limpet")).toEqual([]);
    });

    test("lists title matches first, then the newest articles", async () => {
        const database = await createLibrary({ id: "titled", title: "Kelp", createdAt: 1 });
        await insertIndexedArticle(database, { id: "newer", originalText: "Kelp.", createdAt: 3 });
        await insertIndexedArticle(database, { id: "older", originalText: "Kelp.", createdAt: 2 });

        expect(await searchLibrary(database, "kelp")).toEqual(["titled", "newer", "older"]);
    });

    test("returns only the matches that have the selected tag", async () => {
        const database = await createLibrary({ id: "tagged", originalText: "Kelp." });
        await insertIndexedArticle(database, { originalText: "Kelp." });
        await database.runTransaction((transaction) => addTagsByName(transaction, "tagged", ["Ocean"]));
        const [tag] = await listArticleTags(database, "tagged");

        expect(await searchArticles(database, { query: "kelp", tagId: tag?.id ?? null, limit: 10 })).toEqual([
            "tagged",
        ]);
    });
});

describe("findSearchMatch", () => {
    test.each([
        ["strasse", "Die große Straße endet.", ["Straße"]],
        ["cafe", "Ein ﬁnales Cafe\u0301 hier.", ["Cafe\u0301"]],
        ["データ", "半角のﾃﾞｰﾀです。", ["ﾃﾞｰﾀ"]],
        ["野家", "昨日𠮷野家へ行った。", ["野家"]],
        ["한구", "오늘 한국어 수업", ["한국"]],
        ["c++", "C and C++ differ.", ["C++"]],
        ["art ti", "Start the art of artful tides.", ["art", "ti"]],
    ])("query %s highlights its match in %s", async (query, originalText, expectedHighlights) => {
        const database = await createLibrary({ originalText });

        const { snippet } = await findSearchMatch(database, "article", query);

        expect(snippet?.ranges.map(({ start, end }) => snippet.text.slice(start, end))).toEqual(expectedHighlights);
    });

    test("highlights the title and has no snippet when only the title matches", async () => {
        const database = await createLibrary({ title: "Giant kelp" });

        expect(await findSearchMatch(database, "article", "kelp")).toEqual({
            titleRanges: [{ start: 6, end: 10 }],
            snippet: null,
        });
    });

    test("opens at the sentence with the most terms, also after supplementary characters", async () => {
        const originalText = `${"𠮷".repeat(50)} Kelp grows.\n\n${FILLER_PARAGRAPHS}Kelp floats. Otters sleep in kelp.`;
        const database = await createLibrary({ originalText });

        const { snippet } = await findSearchMatch(database, "article", "kelp otters");

        expect(snippet?.excerpt).toBe("Otters sleep in kelp.");
    });

    test("has a snippet from a later passage when the title matches too", async () => {
        const database = await createLibrary({ title: "Kelp", originalText: `${FILLER_PARAGRAPHS}Kelp floats.` });

        expect((await findSearchMatch(database, "article", "kelp")).snippet?.excerpt).toBe("Kelp floats.");
    });

    test("prefers the translation when both texts match", async () => {
        const database = await createLibrary({ originalText: "Newton irrte.", translatedText: "Newton erred." });

        expect((await findSearchMatch(database, "article", "newton")).snippet?.excerpt).toBe("Newton erred.");
    });

    test("starts the snippet shortly before the match and omits Markdown prefixes", async () => {
        const originalText = "## A heading that runs on for quite a long while before it reaches kelp\n\n- First item";
        const database = await createLibrary({ originalText });

        expect((await findSearchMatch(database, "article", "kelp")).snippet?.text).toBe(
            "…while before it reaches kelp First item",
        );
    });
});

describe("query builder properties", () => {
    const PROPERTY_OPTIONS = { seed: 6, numRuns: 300 };
    const syntaxFragment = fc.constantFrom(
        ..."\"'*-+%#^:(){}\\ \0\uD800ㅎ한も模𠮷",
        "NEAR",
        " OR ",
        " NOT ",
        "title:",
        "moon",
    );
    const anyQuery = fc
        .array(fc.oneof(syntaxFragment, fc.string({ unit: "binary", maxLength: 3 })))
        .map((parts) => parts.join(""));

    test("any query becomes only quoted phrases", () => {
        const property = fc.property(anyQuery, (query) => {
            const expressions = parseSearchQuery(query).flat().map(buildMatchExpression);
            const phrases = expressions.flatMap((expression) => expression.split(" OR "));
            expect(phrases.filter((phrase) => !/^"[^"]+"\*?$/.test(phrase))).toEqual([]);
        });

        fc.assert(property, PROPERTY_OPTIONS);
    });

    test("any query has a highlight exactly when it has a result", async () => {
        const database = await createLibrary({ originalText: "The moon 한국 もの 模型 𠮷 rose 5%." });
        const property = fc.asyncProperty(anyQuery, async (query) => {
            const { snippet, titleRanges } = await findSearchMatch(database, "article", query);
            expect(await searchLibrary(database, query)).toEqual(snippet || titleRanges.length > 0 ? ["article"] : []);
        });

        await fc.assert(property, PROPERTY_OPTIONS);
    });

    test("every typed prefix of a text finds its article", async () => {
        const database = await createTestDatabase();
        const letter = fc.constantFrom(..."abÄßé1Ｚ潮汐𠮷のデ한국");
        const laterCharacters = fc.array(fc.oneof(letter, fc.constantFrom(...' "*-+%#.')), { maxLength: 12 });
        const property = fc.asyncProperty(letter, laterCharacters, fc.nat(12), async (first, rest, typedCount) => {
            const { id } = await insertIndexedArticle(database, { originalText: first + rest.join("") });
            const query = first + rest.slice(0, typedCount).join("");
            expect(await searchArticles(database, { query, tagId: null, limit: 1000 })).toContain(id);
        });

        await fc.assert(property, PROPERTY_OPTIONS);
    });

    test("a pasted page of text is a valid query", async () => {
        const database = await createLibrary({ originalText: "Kelp." });
        const query = Array.from({ length: 5000 }, (_, index) => `word${index}`).join(" ");

        expect(await searchLibrary(database, query)).toEqual([]);
    });
});
