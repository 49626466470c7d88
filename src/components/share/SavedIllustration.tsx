import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SheetIllustration } from "@/components/share/SheetIllustration";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";

/** The "Saved" sheet with one of its tags selected. */
export function SavedIllustration(): ReactNode {
    const { t } = useTranslation();

    return (
        <SheetIllustration>
            <View className="flex-row items-center justify-center gap-1.5 pt-1">
                <Icon name="checkmark-circle-outline" size={22} color="success" />
                <AppText variant="rowTitle" allowFontScaling={false}>
                    {t("common.saved")}
                </AppText>
            </View>
            <View className="flex-row justify-center gap-1.5">
                <View className="h-7 flex-row items-center gap-1.5 rounded-full bg-primary px-3">
                    <Icon name="pricetag-outline" size={13} color="on-primary" />
                    <View className="h-1.5 w-8 rounded-full bg-on-primary" />
                </View>
                <View className="h-7 justify-center rounded-full border border-border px-3">
                    <View className="h-1.5 w-9 rounded-full bg-border" />
                </View>
                <View className="h-7 w-7 items-center justify-center rounded-full border border-border">
                    <Icon name="add" size={15} color="foreground-muted" />
                </View>
            </View>
        </SheetIllustration>
    );
}
