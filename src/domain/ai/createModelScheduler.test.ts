import { createModelScheduler } from "@/domain/ai/createModelScheduler";
import { PRIORITIES } from "@/models/job";
import { waitForDelay } from "@/utils/async/waitForDelay";
import { createFakeSystemAI } from "@test/fakes/fakeSystemAI";

const createPendingPromise = () => new Promise<never>(() => {});

beforeEach(() => jest.useFakeTimers());

test("runs waiting calls in priority order", async () => {
    const { runModelCall } = createModelScheduler(createFakeSystemAI());
    const startOrder: string[] = [];

    void runModelCall(() => waitForDelay(10), { priority: PRIORITIES.bulk });
    for (const name of ["bulk", "interactive", "chat", "longDocument"] as const) {
        void runModelCall(async () => startOrder.push(name), { priority: PRIORITIES[name] });
    }
    await jest.advanceTimersByTimeAsync(10);

    expect(startOrder).toEqual(["chat", "interactive", "longDocument", "bulk"]);
});

test("starts the next call when a call times out", async () => {
    const { runModelCall } = createModelScheduler(createFakeSystemAI());

    const results = Promise.allSettled([
        runModelCall(createPendingPromise, { priority: PRIORITIES.chat, timeoutMs: 100 }),
        runModelCall(async () => "second", { priority: PRIORITIES.chat }),
    ]);
    await jest.advanceTimersByTimeAsync(100);

    expect(await results).toMatchObject([{ reason: { code: "timeout" } }, { value: "second" }]);
});

test("does not count the wait for the model towards the timeout", async () => {
    const { runModelCall } = createModelScheduler(createFakeSystemAI());

    void runModelCall(() => waitForDelay(500), { priority: PRIORITIES.bulk });
    const result = runModelCall(async () => "answer", { priority: PRIORITIES.chat, timeoutMs: 100 });
    await jest.advanceTimersByTimeAsync(500);

    expect(await result).toBe("answer");
});

test("rejects a waiting call as soon as it is aborted", async () => {
    const { runModelCall } = createModelScheduler(createFakeSystemAI());
    const controller = new AbortController();
    void runModelCall(() => waitForDelay(500), { priority: PRIORITIES.bulk });

    const result = runModelCall(async () => "answer", { priority: PRIORITIES.chat, signal: controller.signal });
    controller.abort();

    await expect(result).rejects.toMatchObject({ code: "aborted" });
});
