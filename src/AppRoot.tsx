import "../global.css";

import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { Provider as StoreProvider } from "react-redux";

import { InterfaceProviders } from "@/components/layout/InterfaceProviders";
import { ErrorBoundary } from "@/components/recovery/ErrorBoundary";
import { RecoveryView } from "@/components/recovery/RecoveryView";
import { ShareBridge } from "@/components/share/ShareBridge";
import { RuntimeContext } from "@/context/RuntimeContext";
import { getDefaultLanguage } from "@/domain/language/getDefaultLanguage";
import { useAppStartup } from "@/hooks/useAppStartup";
import { useLiveValue } from "@/hooks/useLiveValue";
import type { Services } from "@/models/services";
import { RootNavigator } from "@/navigation/RootNavigator";

type AppRootProps = { services: Services };

/** The whole app, running on the `services` that an entry point provides. */
export function AppRoot({ services }: AppRootProps): ReactNode {
    return (
        <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <KeyboardProvider>
                    <StartupGate services={services} />
                </KeyboardProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}

function StartupGate({ services }: AppRootProps): ReactNode {
    const { startup, retryStartup } = useAppStartup(services);

    if (startup.status === "starting") {
        return null;
    }
    if (startup.status === "failed") {
        return (
            <InterfaceProviders language={getDefaultLanguage(services.getDeviceLanguageTag())} appearance="system">
                <RecoveryView
                    cause={startup.errorCode === "databaseTooNew" ? "databaseTooNew" : "database"}
                    onRetry={retryStartup}
                />
            </InterfaceProviders>
        );
    }
    return (
        <RuntimeContext value={startup.runtime}>
            <StoreProvider store={startup.store}>
                <RunningApp />
            </StoreProvider>
        </RuntimeContext>
    );
}

function RunningApp(): ReactNode {
    const appearance = useLiveValue(({ settings }) => settings.appearance);
    const language = useLiveValue(
        ({ settings, deviceLanguageTag }) => settings.interfaceLang ?? getDefaultLanguage(deviceLanguageTag),
    );

    return (
        <InterfaceProviders language={language} appearance={appearance}>
            <ErrorBoundary>
                <RootNavigator />
                <ShareBridge />
            </ErrorBoundary>
        </InterfaceProviders>
    );
}
