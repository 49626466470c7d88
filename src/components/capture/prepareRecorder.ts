import { requestNotificationPermissionsAsync, setAudioModeAsync, type AudioRecorder } from "expo-audio";
import { Platform } from "react-native";

/** Configures the audio session so that recording continues on a locked screen, and creates the recorder's file. */
export async function prepareRecorder(recorder: AudioRecorder): Promise<void> {
    // Android records in the background only under a notification. Without one, it pauses until the app returns.
    const allowsBackgroundRecording =
        Platform.OS !== "android" || (await requestNotificationPermissionsAsync()).granted;
    await setAudioModeAsync({
        allowsRecording: true,
        allowsBackgroundRecording,
        playsInSilentMode: true,
        interruptionMode: "doNotMix",
    });
    await recorder.prepareToRecordAsync();
}
