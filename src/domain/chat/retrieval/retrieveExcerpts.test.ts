import fc from "fast-check";

import { resolveFollowUp } from "@/domain/chat/retrieval/resolveFollowUp";
import { retrieveExcerpts } from "@/domain/chat/retrieval/retrieveExcerpts";
import type { Database } from "@/storage/database";
import { createTestDatabase } from "@test/createTestDatabase";
import { insertTestConcept } from "@test/factories/conceptFactories";
import { insertIndexedArticle } from "@test/factories/insertIndexedArticle";

async function createLibrary(texts: string[]): Promise<Database> {
    const database = await createTestDatabase();
    for (const [index, originalText] of texts.entries()) {
        await insertIndexedArticle(database, { id: `article-${index}`, title: "Untitled", originalText });
    }
    return database;
}

async function retrieveTexts(database: Database, question: string): Promise<string[]> {
    return (await retrieveExcerpts(database, [question])).map((excerpt) => excerpt.text);
}

describe("retrieveExcerpts", () => {
    test.each([
        ["What causes a tide?", "The Moon pulls the tides."],
        ["How does fermentation work?", "Yeast ferments sugar."],
        ["When did the war end?", "The war lasted until 1648."],
        ["What is C++?", "C++ has templates."],
        ["Wie entstehen die Gezeiten?", "Der Mond treibt die Gezeitenkräfte an."],
        ["¿Qué causa las mareas?", "La Luna mueve la marea."],
        ["猫について教えて", "猫は夜行性です。"],
        ["おにぎりとは何ですか？", "おにぎりは米で作る。"],
        ["什么是机器学习？", "机器学习依赖数据。"],
        ["潮汐是怎麼形成的？", "月球引起潮汐。"],
        ["물은 왜 중요한가요?", "물이 없으면 살 수 없어 중요하다."],
    ])("the question %s retrieves the only article, %s", async (question, text) => {
        expect(await retrieveTexts(await createLibrary([text]), question)).toEqual([text]);
    });

    test.each([
        ["What is the best way to make kimchi?", "The best way to make time is to do what is first."],
        ["Why is that?", "That is why."],
        ["Was ist der beste Weg zum Mars?", "Das ist der beste Weg zum Strand."],
        ["¿Cuál es la mejor forma de hacer paella?", "La mejor forma de hacer pan es con calma."],
        ["量子力学を学ぶ方法について教えてください", "潮を測る方法について説明してください。"],
        ["量子力学的主要问题是什么？", "这是潮汐的主要问题。"],
        ["김치를 만드는 가장 좋은 방법은?", "빵을 만드는 가장 좋은 방법은 기다림이다."],
    ])("the question %s does not retrieve %s by common words alone", async (question, text) => {
        expect(await retrieveTexts(await createLibrary([text]), question)).toEqual([]);
    });

    test("a common word is not relevant even when it is rare in a large library", async () => {
        const database = await createLibrary(["The best way home.", ...Array<string>(200).fill("Kelp grows.")]);

        expect(await retrieveTexts(database, "What is the best way to make kimchi?")).toEqual([]);
    });

    test("one incidental word of a specific question is not relevant", async () => {
        const database = await createLibrary(["The harbor has a red crane."]);

        expect(await retrieveTexts(database, "Which Bordeaux grapes give red wine its tannin?")).toEqual([]);
    });

    test("returns the 8 best passages, best first", async () => {
        const database = await createLibrary([...Array<string>(12).fill("Kelp grows."), "Otters sleep in kelp."]);

        expect(await retrieveTexts(database, "Do otters eat kelp?")).toEqual([
            "Otters sleep in kelp.",
            ...Array(7).fill("Kelp grows."),
        ]);
    });

    test("adds the excerpts of a concept that the question names by an alias", async () => {
        const database = await createLibrary(["Review at growing intervals. It takes patience."]);
        await insertTestConcept(database, {
            title: "Spaced repetition",
            aliases: ["SRS"],
            sourceArticleIds: ["article-0"],
        });

        expect(await retrieveTexts(database, "What is SRS?")).toEqual(["Review at growing intervals."]);
    });

    test.each([
        ["What is work?", ["Work is force times distance."]],
        ["How do volcanoes work?", []],
    ])("with a concept named by a common word, %s retrieves %j", async (question, expectedTexts) => {
        const database = await createLibrary(["Work is force times distance."]);
        await insertTestConcept(database, { title: "Work", sourceArticleIds: ["article-0"] });

        expect(await retrieveTexts(database, question)).toEqual(expectedTexts);
    });

    test("omits a concept's excerpt that a retrieved passage contains", async () => {
        const database = await createLibrary(["Kelp grows. Otters sleep."]);
        await insertTestConcept(database, { title: "Kelp", sourceArticleIds: ["article-0"] });

        expect(await retrieveTexts(database, "What is kelp?")).toEqual(["Kelp grows. Otters sleep."]);
    });

    test("accepts any question", async () => {
        const database = await createLibrary([]);
        const property = fc.asyncProperty(fc.string({ unit: "binary", maxLength: 40 }), async (question) => {
            expect(await retrieveTexts(database, `${question} "kelp* NEAR(`)).toEqual([]);
        });

        await fc.assert(property, { seed: 6 });
    });
});

describe("resolveFollowUp", () => {
    test.each([
        "Why is that?",
        "Tell me more",
        "Does it affect lakes?",
        "And in the Baltic?",
        "Warum ist das so?",
        "¿Y eso por qué?",
        "それはなぜですか？",
        "为什么会这样？",
        "那湖泊呢？",
        "왜 그런가요?",
    ])("%s is retrieved with the previous question", (followUp) => {
        expect(resolveFollowUp(["What causes tides?", followUp])).toEqual(["What causes tides?", followUp]);
    });

    test.each(["What is sourdough?", "Was ist das Immunsystem?", "量子力学とは何ですか？"])(
        "%s is retrieved on its own",
        (question) => {
            expect(resolveFollowUp(["What causes tides?", question])).toEqual([question]);
        },
    );

    test("a follow-up keeps the previous follow-up that changed the subject", () => {
        const questions = ["What causes tides?", "What about tsunamis?", "Why is that?"];

        expect(resolveFollowUp(questions)).toContain("What about tsunamis?");
    });

    test("a run of follow-ups keeps the question that named the subject", () => {
        expect(resolveFollowUp(["What is kelp?", "What causes tides?", "Why?", "Tell me more"])).toEqual([
            "What causes tides?",
            "Tell me more",
        ]);
    });
});
