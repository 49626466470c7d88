// Usage: npx tsx scripts/assets/drawSamplePhoto.ts
import { writeFileSync } from "node:fs";
import path from "node:path";

import { Resvg } from "@resvg/resvg-js";

import { findSampleText, getBlockText } from "@dev/scenarios/sample/sampleContent";

const PROJECT_DIRECTORY = path.join(__dirname, "../..");

const [heading, ...lines] = findSampleText("whiteboard", "en")?.blocks.map(getBlockText) ?? [];

const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="1000" height="750" font-family="Newsreader">
        <rect width="1000" height="750" fill="#B9B2A3" />
        <g transform="rotate(-1.2 500 375)" stroke-linecap="round" stroke-linejoin="round">
            <rect x="36" y="40" width="928" height="670" rx="12" fill="#F5F6F2" stroke="#8E9399" stroke-width="12" />
            <text x="86" y="130" font-size="56" fill="#1F4E9C" stroke="#1F4E9C">${heading}</text>
            ${lines.map((line, index) => `<text x="90" y="${205 + index * 56}" font-size="38" fill="#22262B">${line}</text>`).join("")}
            <path d="M470 450 V660 H900" fill="none" stroke="#22262B" stroke-width="4" />
            <path d="M484 470 q14 140 66 156 V470 q30 96 104 104 V470 q90 52 236 56"
                fill="none" stroke="#B5392B" stroke-width="6" />
        </g>
    </svg>`;

const fontFiles = [path.join(PROJECT_DIRECTORY, "assets/fonts/Newsreader-Italic.ttf")];
const image = new Resvg(svg, { font: { loadSystemFonts: false, fontFiles } }).render();
writeFileSync(path.join(PROJECT_DIRECTORY, "dev/scenarios/sample/files/whiteboard.png"), image.asPng());
