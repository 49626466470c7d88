import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CardRow } from "@/components/controls/CardRow";
import { BottomSheet } from "@/components/sheets/BottomSheet";
import { RowListSkeleton } from "@/components/skeletons/RowListSkeleton";
import { AppText } from "@/components/ui/AppText";
import { LoadErrorState } from "@/components/ui/LoadErrorState";
import { useSheet } from "@/hooks/useSheet";
import type { LicenseNotice } from "@/models/licenseNotice";
import { useListLicenseNoticesQuery } from "@/store/settingsApi";

/** The fonts and packages that ship in the app. A row opens its full notice. */
export function LicenseList(): ReactNode {
    const { t } = useTranslation();
    const insets = useSafeAreaInsets();
    const { data: notices, isError, refetch } = useListLicenseNoticesQuery();
    const noticeSheet = useSheet<LicenseNotice>();

    if (isError) {
        return <LoadErrorState onRetry={refetch} />;
    }
    if (!notices) {
        return <RowListSkeleton />;
    }
    return (
        <>
            <FlashList
                data={notices}
                keyExtractor={(notice) => notice.name}
                ListHeaderComponent={
                    <AppText variant="callout" color="foreground-secondary" className="px-5 pb-2 pt-5">
                        {t("settings.licenses.introduction")}
                    </AppText>
                }
                renderItem={({ item: notice }) => (
                    <View className="mx-5 border-b border-border">
                        <CardRow
                            label={notice.name}
                            description={notice.license}
                            onPress={() => noticeSheet.openSheet(notice)}
                        />
                    </View>
                )}
                contentContainerStyle={{ paddingBottom: insets.bottom + 20 }}
            />
            {noticeSheet.value && (
                <BottomSheet {...noticeSheet.sheetProps} title={noticeSheet.value.name}>
                    {noticeSheet.value.text.split("\n\n").map((paragraph, index) => (
                        <AppText key={index} selectable lang="en" variant="metadata" color="foreground-secondary">
                            {paragraph}
                        </AppText>
                    ))}
                </BottomSheet>
            )}
        </>
    );
}
