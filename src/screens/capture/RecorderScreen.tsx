import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AudioCapture } from "@/components/capture/AudioCapture";
import { PermissionGate } from "@/components/capture/PermissionGate";
import { StackScreen } from "@/components/layout/StackScreen";
import { useLiveValue } from "@/hooks/useLiveValue";
import { LANGUAGES } from "@/models/language";
import type { RootScreenProps } from "@/models/navigation";

/** Records speech for transcription. */
export function RecorderScreen({ route }: RootScreenProps<"Recorder">): ReactNode {
    const { t } = useTranslation();
    const deviceLanguageTag = useLiveValue((liveValues) => liveValues.deviceLanguageTag);
    // A deep link can carry any value.
    const spokenLang = LANGUAGES.find((language) => language === route.params?.spokenLang) ?? deviceLanguageTag;

    return (
        <StackScreen title={t("add.recorder.title")}>
            <PermissionGate permission="microphone">
                <AudioCapture initialSpokenLang={spokenLang} />
            </PermissionGate>
        </StackScreen>
    );
}
