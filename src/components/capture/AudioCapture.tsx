import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View, type TextStyle } from "react-native";

import { SpokenLanguagePicker } from "@/components/add/SpokenLanguagePicker";
import { useDatedTitle } from "@/components/add/useDatedTitle";
import { useFileSaver } from "@/components/add/useFileSaver";
import { CaptureButton } from "@/components/capture/CaptureButton";
import { CaptureControls } from "@/components/capture/CaptureControls";
import { formatTimecode } from "@/components/capture/formatTimecode";
import { LevelMeter } from "@/components/capture/LevelMeter";
import { SideButton } from "@/components/capture/SideButton";
import { useRecording } from "@/components/capture/useRecording";
import { ConfirmationSheet } from "@/components/sheets/ConfirmationSheet";
import { AppText } from "@/components/ui/AppText";
import { useSheet } from "@/hooks/useSheet";
import { useSingleFlight } from "@/hooks/useSingleFlight";
import { LIMITS } from "@/models/limits";
import { useSetRecordingDraftMutation } from "@/store/saveApi";

const TIMER_STYLE: TextStyle = { fontSize: 64, lineHeight: 72, fontVariant: ["tabular-nums"] };

/** The recorder. It saves by itself when the recording stops automatically, and asks before anything is discarded. */
export function AudioCapture({ initialSpokenLang }: { initialSpokenLang: string }): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const createDatedTitle = useDatedTitle();
    const discardSheet = useSheet();
    const { saveFile, deleteTemporaryFile, errorMessage } = useFileSaver();
    const { phase, fileUri, durationSeconds, levels, hasStoppedAutomatically, ...recording } = useRecording();
    const [setRecordingDraft] = useSetRecordingDraftMutation();
    const [spokenLang, setSpokenLang] = useState(initialSpokenLang);
    const [hasStartFailed, setHasStartFailed] = useState(false);
    const [isClosing, setIsClosing] = useState(false);

    async function deleteAndClose(): Promise<void> {
        const { uri } = await recording.finishRecording();
        await deleteTemporaryFile(uri);
        await setRecordingDraft(null);
        setIsClosing(true);
    }

    const { runAction: saveRecording, isPending: isSaving } = useSingleFlight(async () => {
        const { uri, durationSeconds: audioDurationSeconds } = await recording.finishRecording();
        const title = createDatedTitle("audio");
        if (await saveFile({ kind: "audio", sourceUri: uri, title, audioDurationSeconds, spokenLang })) {
            await deleteAndClose();
        }
    });

    async function startRecording(): Promise<void> {
        setHasStartFailed(false);
        await recording.startRecording().catch((error: unknown) => {
            console.error("Could not start the recorder", error);
            setHasStartFailed(true);
        });
    }

    usePreventRemove(phase !== "idle" && !isClosing, () => !isSaving && discardSheet.openSheet());

    const getTitle = useEffectEvent(() => createDatedTitle("audio"));
    useEffect(() => {
        if (fileUri !== null) {
            setRecordingDraft({ sourceUri: fileUri, title: getTitle(), spokenLang });
        }
    }, [fileUri, spokenLang, setRecordingDraft]);

    const saveAutomatically = useEffectEvent(saveRecording);
    useEffect(() => {
        if (hasStoppedAutomatically) {
            saveAutomatically();
        }
    }, [hasStoppedAutomatically]);

    // The screen can be removed only after the render that lifts the guard.
    useEffect(() => {
        if (isClosing) {
            navigation.goBack();
        }
    }, [isClosing, navigation]);

    return (
        <>
            <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow px-5 pt-5">
                <SpokenLanguagePicker spokenLang={spokenLang} onSelect={setSpokenLang} />
                <View className="grow items-center justify-center gap-3 py-4">
                    <AppText role="timer" variant="screenTitle" style={TIMER_STYLE}>
                        {formatTimecode(durationSeconds)}
                    </AppText>
                    <LevelMeter levels={levels} isLive={phase === "recording"} />
                    {!hasStartFailed && (
                        <AppText variant="callout" color="foreground-secondary" className="text-center">
                            {t(`add.recorder.phases.${phase}`)}
                        </AppText>
                    )}
                </View>
            </ScrollView>
            <CaptureControls
                hint={t("add.recorder.hint", { limit: LIMITS.audioSeconds / 60 })}
                errorMessage={errorMessage ?? (hasStartFailed ? t("add.recorder.startFailed") : null)}
            >
                <SideButton
                    label={t("add.recorder.discard")}
                    icon="trash-outline"
                    tone="danger"
                    isDisabled={phase === "idle" || isSaving}
                    onPress={discardSheet.openSheet}
                />
                {phase === "recording" ? (
                    <CaptureButton label={t("add.recorder.pause")} icon="pause" onPress={recording.pauseRecording} />
                ) : (
                    <CaptureButton
                        label={t(phase === "idle" ? "add.recorder.start" : "add.recorder.resume")}
                        icon="mic-outline"
                        isDisabled={phase === "finished"}
                        onPress={startRecording}
                    />
                )}
                <SideButton
                    label={t("common.save")}
                    icon="checkmark"
                    isDisabled={phase === "idle"}
                    isBusy={isSaving}
                    onPress={saveRecording}
                />
            </CaptureControls>
            <ConfirmationSheet
                {...discardSheet.sheetProps}
                isDestructive
                title={t("add.recorder.discardTitle")}
                message={t("add.recorder.discardMessage")}
                confirmLabel={t("add.recorder.discardConfirm")}
                cancelLabel={t("add.recorder.discardCancel")}
                onConfirm={deleteAndClose}
            />
        </>
    );
}
