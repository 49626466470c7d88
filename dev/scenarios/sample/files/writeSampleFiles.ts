import { Asset } from "expo-asset";

import type { FileStore } from "@/models/fileStore";
import { createSurfWav } from "@dev/scenarios/sample/files/createSurfWav";
import { createTextPdf } from "@dev/scenarios/sample/files/createTextPdf";
import { SAMPLE_ARTICLES } from "@dev/scenarios/sample/sampleArticles";
import { findSampleText, getBlockText } from "@dev/scenarios/sample/sampleContent";

/** Writes the PDFs, the photo and the recording that the sample articles refer to. */
export async function writeSampleFiles(files: FileStore): Promise<void> {
    for (const { id, kind, originalLang, fileRef, audioDurationSeconds = 0 } of SAMPLE_ARTICLES) {
        const original = findSampleText(id, originalLang);
        if (!fileRef || !original) {
            continue;
        }
        if (kind === "pdf") {
            const paragraphs = original.blocks.map((block) => getBlockText(block).replace(/^#+ /, ""));
            await files.writeFile(fileRef, createTextPdf(original.title, paragraphs));
        } else if (kind === "audio") {
            await files.writeFile(fileRef, createSurfWav(audioDurationSeconds));
        } else {
            const photo = await Asset.fromModule(require("./whiteboard.png")).downloadAsync();
            await files.copyFile(photo.localUri ?? photo.uri, fileRef);
        }
    }
}
