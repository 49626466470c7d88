import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import { StatusPill } from "@/components/ui/StatusPill";
import type { DisplayStatus } from "@/domain/library/getDisplayStatus";
import type { Tone } from "@/styles/tones";

const HALTED_APPEARANCES: Partial<Record<DisplayStatus, { tone: Tone; icon: IconName }>> = {
    paused: { tone: "warning", icon: "pause-outline" },
    offline: { tone: "warning", icon: "cloud-offline-outline" },
    retrying: { tone: "warning", icon: "time-outline" },
    failed: { tone: "danger", icon: "alert-circle-outline" },
};

/** An article's processing status. A finished article gets a quiet check mark instead of a pill. */
export function ArticleStatusPill({ status }: { status: DisplayStatus }): ReactNode {
    const { t } = useTranslation();
    const label = t(`library.status.${status}`);

    if (status !== "done") {
        return <StatusPill label={label} tone="primary" {...HALTED_APPEARANCES[status]} />;
    }
    return (
        <View className="flex-row items-center gap-1 py-0.5">
            <Icon name="checkmark" size={13} color="foreground-muted" />
            <AppText variant="metadata" color="foreground-muted">
                {label}
            </AppText>
        </View>
    );
}
