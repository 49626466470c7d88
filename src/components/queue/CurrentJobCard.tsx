import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { WaveLines } from "@/components/ui/WaveLines";
import { getJobSubjectId, type JobStep, type JobSubject } from "@/models/job";
import { useFindJobSubjectTitleQuery } from "@/store/queueApi";

type CurrentJobCardProps = { job: JobSubject & { step: JobStep }; progress: number };

/** The item that is being processed, with its step and progress. */
export function CurrentJobCard({ job, progress }: CurrentJobCardProps): ReactNode {
    const { t } = useTranslation();
    const { data: title } = useFindJobSubjectTitleQuery(getJobSubjectId(job));
    const stepLabel = t(`queue.steps.${job.step}`);

    // Both texts keep to one line, so that the controls below do not move as the items change.
    return (
        <View className="gap-2">
            <Card className="gap-2 p-4">
                <View className="flex-row items-center gap-3">
                    <AppText variant="metadataStrong" color="primary" numberOfLines={1} className="flex-1">
                        {stepLabel}
                    </AppText>
                    <WaveLines width={48} lineCount={3} amplitude={2} lineSpacing={5} isDrifting />
                </View>
                <AppText variant="rowTitle" numberOfLines={1} className="mb-1.5">
                    {title ?? "…"}
                </AppText>
                <ProgressBar fraction={progress} label={stepLabel} />
            </Card>
            <AppText variant="metadata" color="foreground-muted" className="px-4">
                {t("queue.keepAwake")}
            </AppText>
        </View>
    );
}
