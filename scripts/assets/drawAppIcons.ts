// Usage: npx tsx scripts/assets/drawAppIcons.ts
import { writeFileSync } from "node:fs";
import path from "node:path";

import { Resvg } from "@resvg/resvg-js";

import { COLORS } from "@/styles/colors";
import { createWavePath } from "@/styles/createWavePath";

const OUTPUT_DIRECTORY = path.join(__dirname, "../../assets");
const IMAGE_SIZE = 1024;
const WAVE_WIDTH = 660;
const WAVE_LINES = [
    { centerY: -165, opacity: 1 },
    { centerY: 0, opacity: 0.8 },
    { centerY: 165, opacity: 0.58 },
];

type IconDefinition = { fileName: string; waveScale: number; background?: string };

const ICONS: IconDefinition[] = [
    { fileName: "icon.png", waveScale: 1, background: COLORS.light.primary },
    // Android masks an adaptive icon and a splash icon to a circle of about 61% of the image width.
    { fileName: "adaptive-icon.png", waveScale: 0.68 },
    { fileName: "splash-icon.png", waveScale: 0.8 },
];

function createWaveSvg(waveScale: number): string {
    const paths = WAVE_LINES.map(({ centerY, opacity }) => {
        const pathData = createWavePath({ centerY, amplitude: -34, wavelength: WAVE_WIDTH / 2, periodCount: 2 });
        return `<path d="${pathData}" opacity="${opacity}" />`;
    });
    const center = IMAGE_SIZE / 2;
    return `
        <svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_SIZE}" height="${IMAGE_SIZE}">
            <g transform="translate(${center} ${center}) scale(${waveScale}) translate(${-WAVE_WIDTH / 2} 0)"
                fill="none" stroke="${COLORS.light.background}" stroke-width="50" stroke-linecap="round">
                ${paths.join("")}
            </g>
        </svg>`;
}

for (const { fileName, waveScale, background } of ICONS) {
    const image = new Resvg(createWaveSvg(waveScale), { background, font: { loadSystemFonts: false } }).render();
    writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), image.asPng());
}
