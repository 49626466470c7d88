import { registerRootComponent } from "expo";
import { Suspense, use, type ComponentType, type ReactNode } from "react";
import { ActivityIndicator, Platform } from "react-native";

import { AppRoot } from "@/AppRoot";
import { BrowserFrame } from "@dev/browser/BrowserFrame";
import { createBrowserHost } from "@dev/browser/createBrowserHost";
import { startDevSession, type DevSession } from "@dev/session/startDevSession";

type DevApp = { session: DevSession; Frame: ComponentType<{ session: DevSession; children: ReactNode }> };

async function startDevApp(): Promise<DevApp> {
    if (Platform.OS === "web") {
        const session = await startDevSession(await createBrowserHost());
        // For the browser console and `npm run screenshots`, whose window has no room for the controls.
        Object.assign(globalThis, { devSession: session });
        return { session, Frame: BrowserFrame };
    }
    // These modules require native code when they are evaluated.
    const { createDeviceHost } = await import("@dev/device/createDeviceHost");
    const { DeviceFrame } = await import("@dev/device/DeviceFrame");
    return { session: await startDevSession(createDeviceHost()), Frame: DeviceFrame };
}

const devAppPromise = startDevApp();

function StartedApp(): ReactNode {
    const { session, Frame } = use(devAppPromise);
    return (
        <Frame session={session}>
            <AppRoot services={session.services} />
        </Frame>
    );
}

function DevRoot(): ReactNode {
    return (
        <Suspense fallback={<ActivityIndicator aria-label="Loading the scenario" className="flex-1" color="gray" />}>
            <StartedApp />
        </Suspense>
    );
}

registerRootComponent(DevRoot);
