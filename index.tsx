import { registerRootComponent } from "expo";
import * as SplashScreen from "expo-splash-screen";
import type { ReactNode } from "react";

import { AppRoot } from "@/AppRoot";
import { initializeApp } from "@/initializeApp";
import { registerBackgroundTask } from "@/services/background/registerBackgroundTask";
import { createDeviceServices } from "@/services/createDeviceServices";

const services = createDeviceServices({ databaseName: "tidefolio.db", fileDirectoryName: "attachments" });

function App(): ReactNode {
    return <AppRoot services={services} />;
}

async function runBackgroundTask(expirationSignal: AbortSignal): Promise<void> {
    const { backgroundController } = await initializeApp(services);
    await backgroundController.runInBackground(expirationSignal);
}

SplashScreen.preventAutoHideAsync().catch(console.error);
registerBackgroundTask(runBackgroundTask).catch(console.error);
registerRootComponent(App);
