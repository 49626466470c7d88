import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { StackScreen } from "@/components/layout/StackScreen";
import { LicenseList } from "@/components/settings/LicenseList";

/** The notices of the fonts and packages that ship in the app. */
export function LicensesScreen(): ReactNode {
    const { t } = useTranslation();
    return (
        <StackScreen title={t("settings.licenses.title")}>
            <LicenseList />
        </StackScreen>
    );
}
