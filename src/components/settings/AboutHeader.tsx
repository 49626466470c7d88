import Constants from "expo-constants";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { WaveLines } from "@/components/ui/WaveLines";

/** The app's mark, name, version and purpose. */
export function AboutHeader(): ReactNode {
    const { t } = useTranslation();
    const version = Constants.expoConfig?.version;

    return (
        <View className="items-center px-4 pb-1 pt-4">
            <WaveLines width={96} lineCount={3} amplitude={3.5} lineSpacing={9} />
            <AppText variant="screenTitle" className="mt-4">
                {t("common.appName")}
            </AppText>
            {version ? (
                <AppText selectable variant="metadata" color="foreground-muted">
                    {t("settings.about.version", { version })}
                </AppText>
            ) : null}
            <AppText variant="reading" color="foreground-secondary" className="mt-3 text-center">
                {t("settings.about.tagline")}
            </AppText>
        </View>
    );
}
