import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { TextButton } from "@/components/controls/TextButton";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { useToast } from "@/components/ui/useToast";
import { useFormatters } from "@/hooks/useFormatters";
import { useLiveValue } from "@/hooks/useLiveValue";
import { useGetRegenerationProgressQuery, useStopRegenerationMutation } from "@/store/queueApi";

/** A card with the progress of "Regenerate all" and its Stop action. It renders nothing while none is running. */
export function RegenerationProgress(): ReactNode {
    const { t } = useTranslation();
    const { formatLanguageName } = useFormatters();
    const { reportFailure } = useToast();
    const generationLang = useLiveValue(({ settings }) => settings.generationLang);
    const isPaused = useLiveValue(({ aiAvailability }) => aiAvailability !== "available");
    const { data: progress } = useGetRegenerationProgressQuery();
    const [stopRegeneration] = useStopRegenerationMutation();

    if (!progress) {
        return null;
    }
    const title = t("queue.regeneration.title", { language: formatLanguageName(generationLang) });
    return (
        <Card className="gap-3 p-4">
            <View className="flex-row items-center gap-4">
                <View className="flex-1 gap-0.5">
                    <AppText variant="calloutStrong">{title}</AppText>
                    <AppText variant="metadata" color="foreground-muted">
                        {t(isPaused ? "queue.regeneration.paused" : "queue.regeneration.progress", progress)}
                    </AppText>
                </View>
                <TextButton
                    label={t("queue.regeneration.stop")}
                    accessibilityLabel={t("queue.regeneration.stopLabel")}
                    className="justify-end"
                    onPress={() => reportFailure(stopRegeneration())}
                />
            </View>
            <ProgressBar fraction={progress.completedCount / progress.totalCount} label={title} />
        </Card>
    );
}
