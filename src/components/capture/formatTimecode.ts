/** Formats a duration as minutes and seconds, such as "12:05". */
export function formatTimecode(durationSeconds: number): string {
    const seconds = Math.floor(durationSeconds);
    return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}
