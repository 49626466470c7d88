import { createAudioPlayer, type AudioStatus } from "expo-audio";

const LOAD_TIMEOUT_MS = 15_000;

/** Returns the duration of an audio file in seconds. Rejects when the system cannot decode the file. */
export async function readAudioDuration(uri: string): Promise<number> {
    const player = createAudioPlayer(uri);
    let timer: ReturnType<typeof setTimeout> | undefined;
    try {
        return await new Promise((resolve, reject) => {
            function handleStatus({ isLoaded, duration, error }: AudioStatus): void {
                if (error) {
                    reject(new Error(`The player could not load uri: ${error}`));
                } else if (isLoaded && duration > 0) {
                    resolve(duration);
                }
            }

            timer = setTimeout(() => reject(new Error(`uri did not load in ${LOAD_TIMEOUT_MS} ms`)), LOAD_TIMEOUT_MS);
            player.addListener("playbackStatusUpdate", handleStatus);
            handleStatus(player.currentStatus);
        });
    } finally {
        clearTimeout(timer);
        player.release();
    }
}
