/** Returns the sum of `values`, or 0 when there are none. */
export function sumValues(values: number[]): number {
    return values.reduce((sum, value) => sum + value, 0);
}
