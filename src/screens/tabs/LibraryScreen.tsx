import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AddSheet } from "@/components/add/AddSheet";
import { TabScreen } from "@/components/layout/TabScreen";
import { LibraryContent } from "@/components/library/LibraryContent";
import type { TabParamList } from "@/models/navigation";

/** The Library tab. The Add sheet is a route parameter, so that a deep link can open it. */
export function LibraryScreen({ route, navigation }: BottomTabScreenProps<TabParamList, "Library">): ReactNode {
    const { t } = useTranslation();

    return (
        <TabScreen title={t("common.tabs.Library")}>
            <LibraryContent onAddItem={() => navigation.setParams({ sheet: "add" })} />
            <AddSheet
                isOpen={route.params?.sheet === "add"}
                onClose={() => navigation.setParams({ sheet: undefined })}
            />
        </TabScreen>
    );
}
