import { initializeApp } from "@/initializeApp";
import { serializeError } from "@/models/errors";
import { createTestServices } from "@test/createTestServices";
import { createFakeSystemAI } from "@test/fakes/fakeSystemAI";
import { LIMIT_INPUTS } from "@test/reliability/limitInputs";

// limits.test.ts runs this script in a child process. Its argument is the scale of the inputs.

/** Returns the error code of the refusal, or else the final status of the article. */
async function submitInput(name: string, scale: number): Promise<string | undefined> {
    const services = createTestServices({ systemAI: createFakeSystemAI({ conceptTitles: ["Moon"] }) });
    const app = await initializeApp(services);
    try {
        await LIMIT_INPUTS[name]?.({ ...app, services }, scale);
        await app.worker.waitUntilIdle();
        await app.chatRunner.waitUntilIdle();
        const row = await app.database.selectFirstRow<{ outcome: string }>(
            `SELECT coalesce((SELECT max(errorCode) FROM chatMessages), errorCode, status) AS outcome FROM articles`,
        );
        return row?.outcome;
    } catch (error) {
        return serializeError(error).code;
    } finally {
        await app.stopApp();
    }
}

async function submitLimitInputs(scale: number): Promise<void> {
    const outcomes: Record<string, string | undefined> = {};
    for (const name of Object.keys(LIMIT_INPUTS)) {
        outcomes[name] = await submitInput(name, scale);
    }
    console.log(JSON.stringify({ outcomes, peakMemoryMegabytes: process.resourceUsage().maxRSS / 1_000 }));
}

void submitLimitInputs(Number(process.argv[2]));
