import { OverlayProvider } from "@gluestack-ui/overlay";
import { ToastProvider } from "@gluestack-ui/toast";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, useMemo, type ReactNode } from "react";
import { I18nextProvider } from "react-i18next";

import { ThemeScope } from "@/components/ui/ThemeScope";
import { ThemeProvider, useTheme } from "@/context/ThemeContext";
import { createI18n } from "@/i18n/createI18n";
import type { Language } from "@/models/language";
import type { Appearance } from "@/models/settings";

type InterfaceProvidersProps = { language: Language; appearance: Appearance; children: ReactNode };

/** Provides the language, the theme and the toasts, and hides the splash screen. It needs no database. */
export function InterfaceProviders({ language, appearance, children }: InterfaceProvidersProps): ReactNode {
    const i18n = useMemo(() => createI18n(language), [language]);

    useEffect(() => {
        SplashScreen.hide();
    }, []);

    return (
        <I18nextProvider i18n={i18n}>
            <ThemeProvider appearance={appearance}>
                <ThemedStatusBar />
                <ThemeScope className="flex-1 bg-background">
                    <OverlayProvider>
                        <ToastProvider>{children}</ToastProvider>
                    </OverlayProvider>
                </ThemeScope>
            </ThemeProvider>
        </I18nextProvider>
    );
}

function ThemedStatusBar(): ReactNode {
    const { scheme } = useTheme();
    return <StatusBar style={scheme === "dark" ? "light" : "dark"} />;
}
