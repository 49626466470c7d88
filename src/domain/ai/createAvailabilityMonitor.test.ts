import { createAvailabilityMonitor } from "@/domain/ai/createAvailabilityMonitor";
import type { AIAvailability } from "@/models/systemAI";
import { createObservableValue } from "@/utils/async/createObservableValue";
import { createFakeSystemAI } from "@test/fakes/fakeSystemAI";

function createServices(availability: AIAvailability) {
    return { systemAI: createFakeSystemAI({ availability }), isForeground: createObservableValue(true) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test.each([
    ["available", 0],
    ["deviceUnsupported", 0],
    ["notEnabled", 1],
    ["modelDownloading", 1],
    ["unknown", 1],
] as const)("availability %s has %i poll timers", async (availability, expectedTimerCount) => {
    await createAvailabilityMonitor(createServices(availability));

    expect(jest.getTimerCount()).toBe(expectedTimerCount);
});

test("detects the end of the model download by polling", async () => {
    const services = createServices("modelDownloading");
    const monitor = await createAvailabilityMonitor(services);

    services.systemAI.setAvailability("available");
    await jest.advanceTimersByTimeAsync(5_000);

    expect(monitor.availability.getValue()).toBe("available");
});

test("does not poll in the background", async () => {
    const services = createServices("notEnabled");
    await createAvailabilityMonitor(services);

    services.isForeground.setValue(false);

    expect(jest.getTimerCount()).toBe(0);
});

test("reads the availability again on foreground", async () => {
    const services = createServices("available");
    const monitor = await createAvailabilityMonitor(services);

    services.isForeground.setValue(false);
    services.systemAI.setAvailability("notEnabled");
    services.isForeground.setValue(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(monitor.availability.getValue()).toBe("notEnabled");
});
