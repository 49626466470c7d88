import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { TabScreen } from "@/components/layout/TabScreen";

/** The Library tab. */
export function LibraryScreen(): ReactNode {
    const { t } = useTranslation();
    return <TabScreen title={t("common.tabs.Library")}>{null}</TabScreen>;
}
