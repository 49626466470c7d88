import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { CardRow } from "@/components/controls/CardRow";
import { CardRowGroup } from "@/components/controls/CardRowGroup";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { StackScreen } from "@/components/layout/StackScreen";
import { AboutHeader } from "@/components/settings/AboutHeader";
import { PrivacySections } from "@/components/settings/PrivacySections";
import { useAppNavigation } from "@/hooks/useAppNavigation";

/** The version, what leaves the device and when, and the way to the licenses. */
export function AboutScreen(): ReactNode {
    const { t } = useTranslation();
    const { openScreen } = useAppNavigation();

    return (
        <StackScreen title={t("settings.about.title")}>
            <ScrollContent>
                <AboutHeader />
                <PrivacySections />
                <CardRowGroup>
                    <CardRow
                        icon="document-text-outline"
                        label={t("settings.licenses.title")}
                        onPress={() => openScreen("Licenses")}
                    />
                </CardRowGroup>
            </ScrollContent>
        </StackScreen>
    );
}
