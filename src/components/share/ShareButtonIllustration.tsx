import type { ReactNode } from "react";
import { Platform, View } from "react-native";

import { Icon } from "@/components/ui/Icon";

const SHARE_ICON = Platform.OS === "android" ? "share-social-outline" : "share-outline";

/** The lower edge of a phone that shows a page, with the Share button of its toolbar marked. */
export function ShareButtonIllustration(): ReactNode {
    return (
        <View className="-mt-8 h-36 w-56 justify-end overflow-hidden rounded-[28px] border-2 border-primary bg-surface">
            <View className="gap-2 px-5 pb-3">
                <View className="h-1.5 rounded-full bg-border" />
                <View className="h-1.5 rounded-full bg-border" />
                <View className="h-1.5 w-2/3 rounded-full bg-border" />
            </View>
            <View className="h-14 flex-row items-center justify-between border-t border-border bg-background px-4">
                <Icon name="chevron-back" size={18} color="foreground-muted" />
                <Icon name="chevron-forward" size={18} color="foreground-muted" />
                <View className="h-10 w-10 items-center justify-center rounded-full bg-primary">
                    <Icon name={SHARE_ICON} color="on-primary" />
                </View>
                <Icon name="book-outline" size={18} color="foreground-muted" />
                <Icon name="copy-outline" size={18} color="foreground-muted" />
            </View>
        </View>
    );
}
