import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { NumberBadge } from "@/components/ui/NumberBadge";

type GuideStepProps = { stepNumber: number; title: string; message: string; illustration: ReactNode };

/** One numbered step of the sharing guide, below its decorative illustration. */
export function GuideStep({ stepNumber, title, message, illustration }: GuideStepProps): ReactNode {
    return (
        <Card className="overflow-hidden">
            <View aria-hidden className="h-32 items-center overflow-hidden bg-primary-soft">
                {illustration}
            </View>
            <View className="flex-row items-start gap-3 p-4">
                <NumberBadge number={stepNumber} />
                <View className="flex-1 gap-1">
                    <AppText role="heading" variant="rowTitle">
                        {title}
                    </AppText>
                    <AppText variant="callout" color="foreground-secondary">
                        {message}
                    </AppText>
                </View>
            </View>
        </Card>
    );
}
