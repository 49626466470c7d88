type WaveGeometry = { centerY: number; amplitude: number; wavelength: number; periodCount: number };

/** Returns the SVG path of a sine-like wave that starts at x = 0. A positive `amplitude` dips first. */
export function createWavePath({ centerY, amplitude, wavelength, periodCount }: WaveGeometry): string {
    const halfWavelength = wavelength / 2;
    const firstArc = `M0 ${centerY} q${halfWavelength / 2} ${amplitude * 2} ${halfWavelength} 0`;
    return firstArc + ` t${halfWavelength} 0`.repeat(Math.ceil(periodCount * 2) - 1);
}
