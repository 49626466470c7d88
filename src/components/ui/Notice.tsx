import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "@/components/controls/IconButton";
import { TextButton } from "@/components/controls/TextButton";
import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import { TONE_BACKGROUND_CLASSES, type Tone } from "@/styles/tones";

export type NoticeAction = { label: string; onPress: () => unknown };

type NoticeProps = {
    tone: Tone;
    icon: IconName;
    title?: string;
    message?: string;
    actions?: NoticeAction[];
    onDismiss?: () => void;
    dismissLabel?: string;
};

/** A tinted block that explains a condition and offers the next step. Banners and inline failures both use it. */
export function Notice({ tone, icon, title, message, actions = [], onDismiss, dismissLabel }: NoticeProps): ReactNode {
    const { t } = useTranslation();

    return (
        <View className={`flex-row rounded-card pl-3.5 ${onDismiss ? "" : "pr-3.5"} ${TONE_BACKGROUND_CLASSES[tone]}`}>
            <View className="mr-3 pt-3">
                <Icon name={icon} color={tone} />
            </View>
            <View className={`flex-1 pt-3 ${actions.length > 0 ? "" : "pb-3"}`}>
                {title ? <AppText variant="calloutStrong">{title}</AppText> : null}
                {message ? (
                    <AppText variant="callout" color="foreground-secondary">
                        {message}
                    </AppText>
                ) : null}
                {actions.length > 0 && (
                    <View className="-mt-1 flex-row flex-wrap gap-x-6">
                        {actions.map((action) => (
                            <TextButton key={action.label} label={action.label} color={tone} onPress={action.onPress} />
                        ))}
                    </View>
                )}
            </View>
            {onDismiss && (
                <IconButton
                    icon="close"
                    size={20}
                    color={tone}
                    label={dismissLabel ?? t("common.close")}
                    onPress={onDismiss}
                />
            )}
        </View>
    );
}
