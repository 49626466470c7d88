import type { AppRuntime } from "@/domain/appRuntime";
import { initializeApp } from "@/initializeApp";
import type { Services } from "@/models/services";
import { createTestServices } from "@test/createTestServices";

const startedRuntimes = new Set<AppRuntime>();

afterEach(async () => {
    await Promise.all([...startedRuntimes].map((runtime) => runtime.stopApp()));
    startedRuntimes.clear();
});

/** Starts the app without its interface, and stops it after the test. `renderApp(services)` shares the runtime. */
export async function startTestApp(services: Services = createTestServices()): Promise<AppRuntime> {
    const runtime = await initializeApp(services);
    startedRuntimes.add(runtime);
    return runtime;
}
