import { selectRecords } from "@/storage/records";
import { createExtractiveSystemAI } from "@dev/extractiveSystemAI";
import { createTestServices } from "@test/createTestServices";
import { startTestApp } from "@test/startTestApp";
import { saveProcessedArticle } from "@test/support/saveProcessedArticle";

const systemAI = createExtractiveSystemAI();
const { signal } = new AbortController();

test.each([
    [
        "en",
        "Coral reef",
        "Coral reefs shelter a quarter of all marine species. Warm water bleaches a coral reef within weeks. Some colonies recover.",
        "Divers are replanting a coral reef near Bali. They tie fragments to steel frames. Fish return to coral reefs quickly.",
    ],
    [
        "de",
        "Gletscher",
        "Die Gletscher der Alpen schmelzen. Ein Gletscher ist im Sommer ein wichtiger Speicher. Das Wasser fehlt dann im Tal.",
        "Forscher decken den Gletscher mit Planen ab. Die Methode ist teuer. Der Gletscher schrumpft trotzdem und das Eis bricht.",
    ],
    [
        "es",
        "Aceite de oliva",
        "El aceite de oliva sube de precio por la sequía. Los productores venden menos aceite de oliva. La cosecha es escasa.",
        "Una cata de aceite de oliva empieza por el olfato. El aceite de oliva fresco pica en la garganta. El color no importa.",
    ],
    [
        "ja",
        "新幹線",
        "新幹線は東京と大阪を結んでいる。新幹線の遅れはとても少ない。毎日多くの人が乗る。",
        "新しい新幹線が北陸まで延びた。町は観光客でにぎわう。新幹線は地域を変える。",
    ],
    [
        "zh-Hans",
        "量子计算",
        "量子计算利用叠加态处理信息。许多公司正在研究量子计算。纠错仍然很困难。",
        "密码学家担心量子计算破解加密。新的标准已经发布。量子计算离实用还很远。",
    ],
    [
        "ko",
        "반도체",
        "반도체는 한국의 주요 수출품이다. 올해 반도체의 가격이 올랐다. 공장도 늘어난다.",
        "자동차에도 반도체가 많이 들어간다. 반도체를 구하지 못해 생산이 멈췄다. 출고가 늦어진다.",
    ],
])("compiles two %s articles on one topic into the concept %s", async (language, title, firstText, secondText) => {
    const runtime = await startTestApp(createTestServices({ systemAI, getDeviceLanguageTag: () => language }));

    await saveProcessedArticle(runtime, firstText);
    await saveProcessedArticle(runtime, secondText);

    expect(await selectRecords(runtime.database, "concept", "WHERE sourceCount = 2")).toMatchObject([{ title }]);
});

test("marks text that it cannot translate", async () => {
    const request = { texts: ["Guten Morgen"], sourceLang: "de", targetLang: "en" as const, corrections: [] };

    expect(await systemAI.translateText(request, signal)).toEqual(["[Untranslated] Guten Morgen"]);
});

test("applies a correction that names the right and the wrong word", async () => {
    const excerpts = [{ text: "The wall fell in 1998.", corrections: ["The year is 1989, not 1998"] }];

    const result = await systemAI.summarizeConcept(
        { title: "Wall", outputLang: "en", excerpts, maxPointCount: 5 },
        signal,
    );

    expect(result.keyPoints).toEqual([{ text: "The wall fell in 1989.", excerptIndexes: [0] }]);
});

test("answers with the sentence that matches the question", async () => {
    const excerpts = ["Bees dance to share directions.", "Owls are quiet. An octopus has three hearts."].map(
        (text) => ({
            text,
            articleTitle: "Animals",
            corrections: [],
        }),
    );
    const question = "How many hearts does an octopus have?";

    const segments = await systemAI.answerQuestion({ question, outputLang: "en", recentTurns: [], excerpts }, signal);

    expect(segments).toEqual([{ text: "An octopus has three hearts.", general: false, excerptIndexes: [1] }]);
});
