import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/ui/AppText";
import { InlineError } from "@/components/ui/InlineError";

type CaptureControlsProps = { hint: string; errorMessage: string | null; children: ReactNode };

/** The bottom of the camera and the recorder: a hint or an error above a row of buttons. */
export function CaptureControls({ hint, errorMessage, children }: CaptureControlsProps): ReactNode {
    const insets = useSafeAreaInsets();
    return (
        <View className="gap-4 px-5 pt-4" style={{ paddingBottom: insets.bottom + 16 }}>
            {errorMessage === null ? (
                <AppText variant="metadata" color="foreground-muted" className="text-center">
                    {hint}
                </AppText>
            ) : (
                <View className="rounded-input bg-danger-soft px-3.5 py-2.5">
                    <InlineError message={errorMessage} />
                </View>
            )}
            <View className="min-h-24 flex-row items-start gap-2">{children}</View>
        </View>
    );
}
