import { findSummaryLinks } from "@/domain/concepts/findSummaryLinks";
import { listNameKeys } from "@/domain/concepts/names/conceptNames";
import { haveMatchingKeys } from "@/domain/concepts/names/findMatchingConcept";
import { getNameKey } from "@/domain/concepts/names/getNameKey";
import { listCandidateKeys } from "@/domain/concepts/names/listCandidateKeys";
import { mentionsName } from "@/domain/concepts/names/mentionsName";
import { normalizeProposedNames } from "@/domain/concepts/names/normalizeProposedNames";

function createNames(title: string, aliases: string[] = []) {
    return { id: title, title, englishTitle: title, aliases };
}

test.each([
    ["Heat pump", "HEAT PUMPS"],
    ["Heat pump", "The heat-pump"],
    ["Wärmepumpe", "Die Wärmepumpe"],
    ["Bomba de calor", "La bomba de calor"],
    ["Battery", "Batteries"],
    ["Cache", "Caches"],
    ["Virus", "Viruses"],
    ["Cognitive bias", "Cognitive biases"],
    ["Greenhouse gas", "Greenhouse gases"],
    ["Cookie", "Cookies"],
    ["LLM", "LLMs"],
    ["GPT-4", "ＧＰＴ４"],
    ["Moore's law", "Moore’s Law"],
    ["기계 학습", "기계학습"],
])("%s and %s have the same key", (firstName, secondName) => {
    expect(getNameKey(firstName)).toBe(getNameKey(secondName));
});

test.each([
    ["Cr", "CR"],
    ["AIDS", "Aid"],
    ["C", "C++"],
    ["C++", "C#"],
    ["Web 2.0", "Web 20"],
    ["Windows 10", "Windows 11"],
    ["News", "New"],
    ["Die casting", "Casting"],
    ["A/B testing", "B testing"],
    ["Año", "Ano"],
    ["机器学习", "量子计算"],
    ["バス", "パス"],
])("%s and %s have different keys", (firstName, secondName) => {
    expect(getNameKey(firstName)).not.toBe(getNameKey(secondName));
});

test.each(["机器学习", "量子计算"])("%s has a non-empty key", (name) => {
    expect(getNameKey(name)).toMatch(/\S/);
});

test("two equal aliases are not a match", () => {
    const firstKeys = listNameKeys(createNames("Caloric restriction", ["CR"]));
    const secondKeys = listNameKeys(createNames("Carriage return", ["CR"]));

    expect(haveMatchingKeys(firstKeys, secondKeys)).toBe(false);
});

test.each([
    ["Arithmetic Logic Unit (ALU)", "Arithmetic Logic Unit", ["ALU"]],
    ["大規模言語モデル（LLM）", "大規模言語モデル", ["LLM"]],
    ["Internet of Things (IoT)", "Internet of Things", ["IoT"]],
    ["heat pump", "Heat pump", []],
    ["iPhone", "iPhone", []],
    ["Mercury (planet)", "Mercury (planet)", []],
    ["Georgia (US)", "Georgia (US)", []],
    [" **Spring\ntide** ", "Spring tide", []],
])("the proposed title %j becomes %j with the aliases %j", (proposedTitle, title, aliases) => {
    expect(normalizeProposedNames(createNames(proposedTitle))).toMatchObject({ title, aliases });
});

test.each([
    ["Spring tide", "tide"],
    ["Tide", "spring tides"],
    ["Generative AI", "AI"],
    ["Nikola Tesla", "Tesla"],
    ["Wärmepumpe", "Pumpe"],
    ["深層学習", "学習"],
])("%s does not get the broader or narrower alias %s", (title, alias) => {
    expect(normalizeProposedNames(createNames(title, [alias]))?.aliases).toEqual([]);
});

test.each(["", "…", "x".repeat(101)])("the proposed title %j is unusable", (title) => {
    expect(normalizeProposedNames(createNames(title))).toBeNull();
});

test.each([
    ["Spacing your repetitions helps.", "Spaced repetition", true],
    ["Luftwärmepumpen sind leise.", "Wärmepumpe", true],
    ["間隔をあけた反復が効く。", "間隔反復", true],
    ["열펌프는 효율적이다.", "열펌프", true],
    ["Cities are dense.", "City", true],
    ["Die Wälder brennen.", "Wald", true],
    ["Das gilt in neuronalen Netzen.", "Neuronales Netz", true],
    ["Las redes neuronales aprenden.", "Red neuronal", true],
    ["Los peces nadan.", "Pez", true],
    ["Nasa launched it.", "NASA", true],
    ["The party starts late.", "Art", false],
    ["Vitamin C prevents scurvy.", "Vitamin D", false],
    ["Nobody knows who called.", "WHO", false],
])("%j mentions %j: %s", (text, name, expected) => {
    expect(mentionsName(text, name)).toBe(expected);
});

test.each([
    ["How do heat pumps work?", "Heat pump"],
    ["Is C++ fast?", "C++"],
    ["What are LLMs?", "LLM"],
    ["ヒートポンプの仕組みは？", "ヒートポンプ"],
    ["간격 반복은 무엇인가요?", "간격 반복"],
])("the candidate keys of %j include the key of %j", (text, name) => {
    expect(listCandidateKeys(text)).toContain(getNameKey(name));
});

test.each([
    ["Heat pumps need power. A heat pump is quiet.", ["Heat pump"], ["Heat pumps"]],
    ["It aids memory consolidation.", ["Memory", "Memory consolidation"], ["memory consolidation"]],
    ["Sleep spindles occur in sleep.", ["Sleep"], ["sleep"]],
    ["She fell asleep.", ["Sleep"], []],
    ["It is written in C++.", ["C++"], ["C++"]],
    ["Nobody knows who called.", ["WHO"], []],
    ["睡眠は忘却曲線を緩やかにする。", ["忘却曲線", "睡眠"], ["睡眠", "忘却曲線"]],
])("in %j, the related concepts %j link the words %j", (summary, relatedTitles, expectedTexts) => {
    const links = findSummaryLinks(
        summary,
        createNames("Sleep spindle"),
        relatedTitles.map((title) => createNames(title)),
    );

    expect(links.map(({ start, end }) => summary.slice(start, end))).toEqual(expectedTexts);
});
