// Usage: npx tsx scripts/assets/subsetCjkFonts.ts <sourceDirectory>
// sourceDirectory holds NotoSerif{JP,SC,TC,KR}_500Medium.ttf from the @expo-google-fonts/noto-serif-* packages.
import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";

import subsetFont from "subset-font";

const OUTPUT_DIRECTORY = path.join(__dirname, "../../assets/fonts");

type InclusiveRange = [first: number, last: number];

/** The common-use characters of a language are the double-byte codes `codeRange` of its national character set. */
type FontDefinition = { family: string; encoding: string; codeRange: InclusiveRange };

const FONTS: FontDefinition[] = [
    // JIS X 0208: symbols, kana and kanji levels 1 and 2.
    { family: "NotoSerifJP", encoding: "euc-jp", codeRange: [0xa1a1, 0xf4a6] },
    // GB 2312: symbols and hanzi levels 1 and 2.
    { family: "NotoSerifSC", encoding: "gbk", codeRange: [0xa1a1, 0xf7fe] },
    // Big5: symbols and the frequently used hanzi.
    { family: "NotoSerifTC", encoding: "big5", codeRange: [0xa140, 0xc67e] },
    // KS X 1001: symbols, jamo and the common syllables, without hanja.
    { family: "NotoSerifKR", encoding: "euc-kr", codeRange: [0xa1a1, 0xc8fe] },
];

/** Latin letters, punctuation, currency signs and full-width forms. */
const SHARED_CODE_POINT_RANGES: InclusiveRange[] = [
    [0x0020, 0x017f],
    [0x2010, 0x20bf],
    [0x3000, 0x303f],
    [0xff01, 0xff65],
];

function expandRange([first, last]: InclusiveRange): number[] {
    return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

function listCommonCharacters({ encoding, codeRange }: FontDefinition): string {
    const decoder = new TextDecoder(encoding);
    // Lower trail bytes belong to vendor extensions, which hold rare characters.
    const minTrailByte = codeRange[0] & 0xff;
    return expandRange(codeRange)
        .filter((code) => (code & 0xff) >= minTrailByte)
        .map((code) => decoder.decode(Uint8Array.of(code >> 8, code & 0xff)))
        .join("");
}

async function writeFontSubsets(sourceDirectory: string | undefined): Promise<void> {
    if (!sourceDirectory) {
        throw new Error("The sourceDirectory argument is required");
    }
    const sharedCharacters = String.fromCodePoint(...SHARED_CODE_POINT_RANGES.flatMap(expandRange));
    for (const font of FONTS) {
        const source = await readFile(path.join(sourceDirectory, `${font.family}_500Medium.ttf`));
        const subset = await subsetFont(source, sharedCharacters + listCommonCharacters(font), {
            targetFormat: "truetype",
            // Drops vertical forms and stylistic alternates, which the app never selects.
            noLayoutClosure: true,
        });
        const fileName = `${font.family}-Medium.ttf`;
        await writeFile(path.join(OUTPUT_DIRECTORY, fileName), subset);
        console.log(`${fileName}: ${subset.length} bytes`);
    }
}

writeFontSubsets(process.argv[2]).catch((error: unknown) => {
    console.error(error);
    process.exitCode = 1;
});
