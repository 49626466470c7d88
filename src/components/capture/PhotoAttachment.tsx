import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Image, ScrollView, StyleSheet, View } from "react-native";

import { Touchable } from "@/components/controls/Touchable";
import { BottomSheet } from "@/components/sheets/BottomSheet";
import { Icon } from "@/components/ui/Icon";
import { useSheet } from "@/hooks/useSheet";

const MAX_ZOOM_SCALE = 5;

/** A cropped photo that opens the whole one, which can be zoomed on iOS. */
export function PhotoAttachment({ uri }: { uri: string }): ReactNode {
    const { t } = useTranslation();
    const { openSheet, sheetProps } = useSheet();

    return (
        <>
            <Touchable
                aria-label={t("add.attachment.viewPhoto")}
                onPress={() => openSheet()}
                className="aspect-[4/3] items-end justify-end overflow-hidden rounded-card border border-border bg-surface-muted"
            >
                <Image source={{ uri }} accessibilityIgnoresInvertColors style={StyleSheet.absoluteFill} />
                <View className="m-2.5 h-8 w-8 items-center justify-center rounded-full border border-border bg-surface">
                    <Icon name="expand-outline" size={16} />
                </View>
            </Touchable>
            <BottomSheet {...sheetProps} title={t("add.attachment.photo")} layout="list">
                <ScrollView maximumZoomScale={MAX_ZOOM_SCALE} centerContent contentContainerClassName="grow">
                    <Image
                        source={{ uri }}
                        accessible
                        aria-label={t("add.attachment.photo")}
                        accessibilityIgnoresInvertColors
                        resizeMode="contain"
                        style={StyleSheet.absoluteFill}
                    />
                </ScrollView>
            </BottomSheet>
        </>
    );
}
