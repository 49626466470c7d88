import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { StatusPill } from "@/components/ui/StatusPill";
import type { DisplayStatus } from "@/domain/library/getDisplayStatus";
import { HALTED_APPEARANCES, isHaltedStatus } from "@/styles/haltedAppearances";

/** In a narrower window, the label of the check mark would add a line to nearly every row. */
const MIN_LABELED_WINDOW_WIDTH = 360;

/** An article's processing status. A finished article gets a quiet check mark instead of a pill. */
export function ArticleStatusPill({ status }: { status: DisplayStatus }): ReactNode {
    const { t } = useTranslation();
    const { width } = useWindowDimensions();
    const label = t(`library.status.${status}`);

    if (isHaltedStatus(status)) {
        return <StatusPill label={label} {...HALTED_APPEARANCES[status]} />;
    }
    if (status !== "done") {
        return <StatusPill label={label} tone="primary" />;
    }
    return (
        <View className="flex-row items-center gap-1 py-0.5">
            <Icon name="checkmark" size={13} color="foreground-muted" />
            {width >= MIN_LABELED_WINDOW_WIDTH && (
                <AppText variant="metadata" color="foreground-muted">
                    {label}
                </AppText>
            )}
        </View>
    );
}
