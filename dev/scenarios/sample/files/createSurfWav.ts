const SAMPLE_RATE = 8000;
const HEADER_BYTE_COUNT = 44;
const SWELL_SECONDS = 7;

/** Returns an 8-bit mono WAV file of quiet, swelling noise, which stands in for a spoken recording. */
export function createSurfWav(durationSeconds: number): Uint8Array {
    const sampleCount = durationSeconds * SAMPLE_RATE;
    const bytes = new Uint8Array(HEADER_BYTE_COUNT + sampleCount);
    writeHeader(bytes, sampleCount);
    let noise = 0;
    for (let index = 0; index < sampleCount; index++) {
        noise = noise * 0.9 + (Math.random() - 0.5);
        const volume = 2 + 8 * Math.sin((Math.PI * index) / (SWELL_SECONDS * SAMPLE_RATE)) ** 2;
        bytes[HEADER_BYTE_COUNT + index] = 128 + noise * volume;
    }
    return bytes;
}

function writeHeader(bytes: Uint8Array, sampleCount: number): void {
    const view = new DataView(bytes.buffer);
    const encoder = new TextEncoder();
    bytes.set(encoder.encode("RIFF"), 0);
    view.setUint32(4, bytes.length - 8, true);
    bytes.set(encoder.encode("WAVEfmt "), 8);
    view.setUint32(16, 16, true); // Format chunk size
    view.setUint16(20, 1, true); // PCM
    view.setUint16(22, 1, true); // Channel count
    view.setUint32(24, SAMPLE_RATE, true);
    view.setUint32(28, SAMPLE_RATE, true); // Bytes per second
    view.setUint16(32, 1, true); // Bytes per sample
    view.setUint16(34, 8, true); // Bits per sample
    bytes.set(encoder.encode("data"), 36);
    view.setUint32(40, sampleCount, true);
}
