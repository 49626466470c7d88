import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { ScrollEdge } from "@/components/layout/ScrollEdge";
import { TabScreen } from "@/components/layout/TabScreen";
import { AppSection } from "@/components/settings/AppSection";
import { DataSection } from "@/components/settings/DataSection";
import { LanguageSection } from "@/components/settings/LanguageSection";
import { LibrarySection } from "@/components/settings/LibrarySection";

/** The Settings tab. */
export function SettingsScreen(): ReactNode {
    const { t } = useTranslation();
    const [isScrolled, setIsScrolled] = useState(false);
    return (
        <TabScreen title={t("common.tabs.Settings")}>
            <ScrollEdge isScrolled={isScrolled}>
                <ScrollView
                    scrollEventThrottle={16}
                    onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
                    contentContainerClassName="gap-6 px-5 pb-8 pt-3"
                >
                    <LanguageSection />
                    <LibrarySection />
                    <DataSection />
                    <AppSection />
                </ScrollView>
            </ScrollEdge>
        </TabScreen>
    );
}
