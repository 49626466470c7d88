import { RecordingPresets, setAudioModeAsync, useAudioRecorder, type RecordingOptions } from "expo-audio";
import { useEffect, useEffectEvent, useRef, useState } from "react";

import { prepareRecorder } from "@/components/capture/prepareRecorder";
import { LIMITS } from "@/models/limits";

const LEVEL_COUNT = 36;
const POLL_INTERVAL_MS = 100;
const SILENCE_DECIBELS = -50;

/** Sixty minutes at this bit rate take 29 MB, which is within the file size limit. */
const RECORDING_OPTIONS: RecordingOptions = {
    ...RecordingPresets.HIGH_QUALITY,
    // An ADTS stream is playable when the app is terminated mid-recording. An unfinished MPEG-4 file is not.
    extension: ".aac",
    android: { outputFormat: "aac_adts", audioEncoder: "aac" },
    numberOfChannels: 1,
    bitRate: 64_000,
    isMeteringEnabled: true,
};

/** "paused" is the user's choice, and "interrupted" is the system's, as during a phone call. */
type RecordingPhase = "idle" | "recording" | "paused" | "interrupted" | "finished";

type FinishedRecording = { uri: string; durationSeconds: number };

type Recording = {
    phase: RecordingPhase;
    /** The file that is being written, or null before the recording starts. */
    fileUri: string | null;
    durationSeconds: number;
    /** The latest input levels from 0 to 1, oldest first. */
    levels: number[];
    /** True once the duration limit is reached or the system has ended the recording. */
    hasStoppedAutomatically: boolean;
    /** Starts or resumes. Rejects when the microphone is in use. */
    startRecording: () => Promise<void>;
    pauseRecording: () => void;
    /** Closes the file. Every further call returns the same result. */
    finishRecording: () => Promise<FinishedRecording>;
};

/** Records one audio file. */
export function useRecording(): Recording {
    const recorder = useAudioRecorder(RECORDING_OPTIONS);
    const [phase, setPhase] = useState<RecordingPhase>("idle");
    const [durationSeconds, setDurationSeconds] = useState(0);
    const [levels, setLevels] = useState<number[]>(() => Array(LEVEL_COUNT).fill(0));
    const [hasSystemStopped, setHasSystemStopped] = useState(false);
    // After a media services reset, `recorder.uri` names a new, empty file.
    const [fileUri, setFileUri] = useState<string | null>(null);
    const resultRef = useRef<Promise<FinishedRecording> | null>(null);

    const pollRecorder = useEffectEvent(() => {
        if (resultRef.current !== null) {
            return;
        }
        const { isRecording, durationMillis, metering = SILENCE_DECIBELS } = recorder.getStatus();
        // expo-audio can miss the start of an interruption, and at its end also resumes a recorder that the user paused.
        if (isRecording && (phase === "paused" || !recorder.isRecording)) {
            recorder.pause();
        }
        if (phase !== "paused") {
            setPhase(recorder.isRecording ? "recording" : "interrupted");
        }
        if (recorder.isRecording) {
            setDurationSeconds(durationMillis / 1000);
            setLevels([...levels.slice(1), Math.min(1, Math.max(0, 1 - metering / SILENCE_DECIBELS))]);
        }
    });

    const isActive = phase !== "idle" && phase !== "finished";
    useEffect(() => {
        if (!isActive) {
            return undefined;
        }
        const timer = setInterval(() => pollRecorder(), POLL_INTERVAL_MS);
        const subscription = recorder.addListener("recordingStatusUpdate", ({ isFinished }) => {
            if (isFinished && resultRef.current === null) {
                setHasSystemStopped(true);
            }
        });
        return () => {
            clearInterval(timer);
            subscription.remove();
        };
    }, [isActive, recorder]);

    async function startRecording(): Promise<void> {
        if (phase === "idle") {
            await prepareRecorder(recorder);
            setFileUri(recorder.uri);
        }
        // The native limit applies while JavaScript timers are suspended in the background.
        recorder.record({ forDuration: LIMITS.audioSeconds });
        setPhase("recording");
    }

    function pauseRecording(): void {
        recorder.pause();
        setPhase("paused");
    }

    async function stopRecorder(): Promise<FinishedRecording> {
        // A recorder that the system has stopped reports a duration of 0.
        const recordedSeconds = Math.max(durationSeconds, recorder.getStatus().durationMillis / 1000);
        setPhase("finished");
        // What was written before a failure is still worth saving.
        await recorder.stop().catch(console.error);
        await setAudioModeAsync({ allowsRecording: false }).catch(console.error);
        return {
            uri: fileUri ?? "",
            durationSeconds: Math.min(recordedSeconds, LIMITS.audioSeconds),
        };
    }

    function finishRecording(): Promise<FinishedRecording> {
        resultRef.current = resultRef.current ?? stopRecorder();
        return resultRef.current;
    }

    const hasStoppedAutomatically = hasSystemStopped || durationSeconds >= LIMITS.audioSeconds;
    return {
        phase,
        fileUri,
        durationSeconds,
        levels,
        hasStoppedAutomatically,
        startRecording,
        pauseRecording,
        finishRecording,
    };
}
