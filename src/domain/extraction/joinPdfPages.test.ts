import { joinPdfPages } from "@/domain/extraction/joinPdfPages";
import { joinWrappedLines } from "@/domain/extraction/joinWrappedLines";

describe("joinWrappedLines", () => {
    test.each([
        [
            "a wrapped sentence",
            "The tide is caused by the\nMoon and the Sun.",
            "The tide is caused by the Moon and the Sun.",
        ],
        ["a hyphenated word", "The pull of gravi-\ntation is weak.", "The pull of gravitation is weak."],
        ["a soft hyphen", "Die Anziehungs\u00AD\nkraft wirkt.", "Die Anziehungskraft wirkt."],
        [
            "a compound that occurs elsewhere",
            "A well-known and well-\nknown fact.",
            "A well-known and well-known fact.",
        ],
        ["a compound of names", "Der Nord-\nOstsee-Kanal.", "Der Nord-Ostsee-Kanal."],
        ["a suspended hyphen", "Hoch-\nund Niedrigwasser.", "Hoch- und Niedrigwasser."],
        ["a ligature", "The \uFB02ood\nrises.", "The flood rises."],
        ["Japanese", "潮の満ち引きは月の引力によって起こ\nります。", "潮の満ち引きは月の引力によって起こります。"],
        [
            "Chinese",
            "潮汐是海水在月球和太阳引力作用下的\n周期性运动。",
            "潮汐是海水在月球和太阳引力作用下的周期性运动。",
        ],
        [
            "Korean",
            "조석은 달과 태양의 인력 때문에\n생기는 현상이다.",
            "조석은 달과 태양의 인력 때문에 생기는 현상이다.",
        ],
        [
            "an ordinal at a line start",
            "Die höchste Flut des Jahres kam am\n3. Oktober.",
            "Die höchste Flut des Jahres kam am 3. Oktober.",
        ],
    ])("joins %s", (_description, text, expected) => {
        expect(joinWrappedLines(text)).toBe(expected);
    });

    test.each([
        [
            "a heading",
            "Spring tides\nThey follow the new and the full Moon.",
            "Spring tides\n\nThey follow the new and the full Moon.",
        ],
        [
            "a short last line",
            "Most coasts see two high tides on\neach day.\nSome see only one.",
            "Most coasts see two high tides on each day.\n\nSome see only one.",
        ],
        [
            "a short last line in Japanese",
            "潮の満ち引きは月の引力によって起こ\nります。\n大潮は満月の頃です。",
            "潮の満ち引きは月の引力によって起こります。\n\n大潮は満月の頃です。",
        ],
        ["a blank line", "flood\n\nebb", "flood\n\nebb"],
        ["each bullet", "• flood\n• ebb", "- flood\n\n- ebb"],
    ])("ends a paragraph after %s", (_description, text, expected) => {
        expect(joinWrappedLines(text)).toBe(expected);
    });
});

describe("joinPdfPages", () => {
    test("continues a sentence across a page break, without the header and the page numbers", () => {
        const pages = ["Tide Handbook\nThe Moon pulls the water into\n1", "Tide Handbook\ntwo bulges.\n2"];

        expect(joinPdfPages(pages)).toBe("The Moon pulls the water into two bulges.");
    });

    test.each(["7", "- 7 -", "Page 7 of 12", "Seite 7 von 12", "Página 7", "第 7 页", "7ページ", "7쪽", "vii"])(
        "drops the page number %j",
        (pageNumber) => {
            expect(joinPdfPages([`The tide turns.\n${pageNumber}`])).toBe("The tide turns.");
        },
    );

    test("drops a footer that contains the page number", () => {
        expect(joinPdfPages(["满潮。\n海洋学报 2026 · 41", "退潮。\n海洋学报 2026 · 42"])).toBe("满潮。\n\n退潮。");
    });

    test("drops headers that alternate between left and right pages", () => {
        const pages = ["A. Marsh\nFlood.", "On Tides\nSlack.", "A. Marsh\nEbb.", "On Tides\nTurn."];

        expect(joinPdfPages(pages)).toBe("Flood.\n\nSlack.\n\nEbb.\n\nTurn.");
    });

    test("keeps lines that differ by a measured value", () => {
        expect(joinPdfPages(["Brest\nRange 7 m", "Fundy\nRange 16 m"])).toBe(
            "Brest\n\nRange 7 m\n\nFundy\n\nRange 16 m",
        );
    });

    test("drops the header of a chapter after its first page", () => {
        const chapterPages = ["Currents\nFlood.", "Currents\nSlack.", "Currents\nEbb."];
        const otherPages = Array.from({ length: 10 }, (_, index) => `Port ${index} is tidal.`);

        expect(joinPdfPages([...chapterPages, ...otherPages])).toContain("Currents\n\nFlood.\n\nSlack.\n\nEbb.");
    });

    test("keeps rows of numbers in which one value rises with the page", () => {
        expect(joinPdfPages(["1990 4.1 7.5", "1991 3.8 6.9"])).toBe("1990 4.1 7.5\n\n1991 3.8 6.9");
    });

    test("keeps the text of identical pages", () => {
        expect(joinPdfPages(["Mind the tide.", "Mind the tide."])).toBe("Mind the tide.\n\nMind the tide.");
    });

    test("returns an empty string for pages without text", () => {
        expect(joinPdfPages(["", " \n"])).toBe("");
    });
});
