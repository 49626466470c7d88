export const RECORDING_URI = "file:///cache/recording.m4a";

export type FakePlayer = ReturnType<typeof createFakePlayer>;

/** Creates the part of an expo-audio player that the app uses, for a file that has finished loading. */
export function createFakePlayer({ duration = 90, error = null as string | null } = {}) {
    return {
        currentStatus: { isLoaded: error === null, playing: false, currentTime: 0, duration, error },
        addListener: () => ({ remove: jest.fn() }),
        play: jest.fn(),
        pause: jest.fn(),
        seekTo: jest.fn(async () => undefined),
        release: jest.fn(),
    };
}

/** Creates the part of an expo-audio recorder that the app uses, with the state changes of its iOS implementation. */
export function createFakeRecorder() {
    const listeners = new Set<(event: { isFinished: boolean }) => void>();
    const status = { isRecording: false, durationMillis: 0, metering: -20 };

    function setRecording(isRecording: boolean): void {
        recorder.isRecording = isRecording;
        status.isRecording = isRecording;
    }

    const recorder = {
        uri: RECORDING_URI,
        /** The state of the system's recorder. A phone call clears it without updating `status`. */
        isRecording: false,
        status,
        getStatus: () => ({ ...status }),
        prepareToRecordAsync: async () => undefined,
        record: () => setRecording(true),
        pause: () => setRecording(false),
        async stop() {
            setRecording(false);
            status.durationMillis = 0;
            queueMicrotask(() => listeners.forEach((listener) => listener({ isFinished: true })));
        },
        addListener(_eventName: string, listener: (event: { isFinished: boolean }) => void) {
            listeners.add(listener);
            return { remove: () => listeners.delete(listener) };
        },
    };
    return recorder;
}
