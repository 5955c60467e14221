export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function getMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Returns the value at `fraction` (0 to 1) of the sorted `values`, or NaN when there are none. */
export function getQuantile(values: ArrayLike<number>, fraction: number): number {
  return Float64Array.from(values).sort()[Math.round((values.length - 1) * fraction)] ?? NaN;
}

export function getMedian(values: number[]): number {
  return getQuantile(values, 0.5);
}

/** Returns the last index of the ascending `values` that is at most `limit`, or 0 if none is. */
export function findFloorIndex(values: number[], limit: number): number {
  let low = 0;
  let high = values.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (values[middle]! <= limit) low = middle;
    else high = middle - 1;
  }
  return low;
}

export function createRange(start: number, end: number): number[] {
  return Array.from({ length: Math.max(0, end - start) }, (_, index) => start + index);
}
