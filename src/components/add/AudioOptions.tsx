import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { pickDocument } from "@/components/add/filePickers";
import { OptionHint } from "@/components/add/OptionHint";
import { readAudioDuration } from "@/components/add/readAudioDuration";
import { SpokenLanguagePicker } from "@/components/add/SpokenLanguagePicker";
import { useDatedTitle } from "@/components/add/useDatedTitle";
import { useFileImport } from "@/components/add/useFileImport";
import { Button } from "@/components/controls/Button";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useLiveValue } from "@/hooks/useLiveValue";
import { LIMITS } from "@/models/limits";

/** Opens the recorder, or saves an audio file, in the selected spoken language. */
export function AudioOptions({ onDone }: { onDone: () => void }): ReactNode {
    const { t } = useTranslation();
    const { openScreen } = useAppNavigation();
    const createDatedTitle = useDatedTitle();
    const deviceLanguageTag = useLiveValue((liveValues) => liveValues.deviceLanguageTag);
    const [spokenLang, setSpokenLang] = useState(deviceLanguageTag);
    const { importFile, errorMessage } = useFileImport({
        pickFile: () => pickDocument("audio/*"),
        describeFile: async ({ uri, title }) => ({
            kind: "audio",
            title: title || createDatedTitle("audio"),
            audioDurationSeconds: await readAudioDuration(uri),
            spokenLang,
        }),
        onSaved: onDone,
    });

    function openRecorder(): void {
        onDone();
        openScreen("Recorder", { spokenLang });
    }

    return (
        <>
            <View className="gap-2">
                <SpokenLanguagePicker spokenLang={spokenLang} onSelect={setSpokenLang} />
                <OptionHint
                    hint={t("add.audio.hint", { limit: LIMITS.audioSeconds / 60 })}
                    errorMessage={errorMessage}
                />
            </View>
            <View className="gap-2.5">
                <Button icon="mic-outline" label={t("add.audio.record")} onPress={openRecorder} />
                <Button
                    variant="secondary"
                    icon="folder-open-outline"
                    label={t("add.audio.choose")}
                    onPress={importFile}
                />
            </View>
        </>
    );
}
