import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import { WaveLines } from "@/components/ui/WaveLines";
import { TONE_BACKGROUND_CLASSES, type Tone } from "@/styles/tones";

type StatusPillProps = {
    label: string;
    tone: Tone;
    /** Defaults to the wave, which marks work in progress. */
    icon?: IconName;
};

/** A short, non-interactive status such as "Summarizing" or "Applied". */
export function StatusPill({ label, tone, icon }: StatusPillProps): ReactNode {
    return (
        <View
            className={`shrink flex-row items-center gap-1 rounded-full px-2 py-0.5 ${TONE_BACKGROUND_CLASSES[tone]}`}
        >
            {icon ? (
                <Icon name={icon} size={13} color={tone} />
            ) : (
                <WaveLines width={16} lineCount={1} periodCount={1} amplitude={1.2} />
            )}
            <AppText variant="metadata" color={tone} className="shrink">
                {label}
            </AppText>
        </View>
    );
}
