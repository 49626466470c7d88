import type { ReactNode } from "react";
import { View } from "react-native";

import { IconButton } from "@/components/controls/IconButton";
import { Touchable } from "@/components/controls/Touchable";
import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import type { NoticeAction } from "@/components/ui/Notice";

type CompactBannerProps = {
    icon: IconName;
    title: string;
    message?: string;
    action: NoticeAction;
    dismissAction?: NoticeAction;
};

/** A banner for short windows. Its whole text is the touch target of `action`, which saves the height of a button. */
export function CompactBanner({ icon, title, message, action, dismissAction }: CompactBannerProps): ReactNode {
    return (
        <View className="flex-row rounded-input bg-warning-soft">
            <Touchable
                aria-label={[title, message, action.label].filter(Boolean).join(" ")}
                onPress={() => action.onPress()}
                className={`min-h-11 flex-1 flex-row gap-2 py-2 pl-2.5 ${dismissAction ? "" : "pr-2.5"}`}
            >
                <View className="pt-px">
                    <Icon name={icon} size={16} color="warning" />
                </View>
                <View className="flex-1">
                    <AppText variant="metadataStrong">{title}</AppText>
                    {message ? (
                        <AppText variant="metadata" color="foreground-secondary">
                            {message}
                        </AppText>
                    ) : null}
                    <AppText variant="metadataStrong" color="warning">
                        {action.label}
                    </AppText>
                </View>
            </Touchable>
            {dismissAction && <IconButton icon="close" size={18} color="warning" {...dismissAction} />}
        </View>
    );
}
