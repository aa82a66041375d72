/** Returns the smallest of 1, 2 or 5 times a power of ten that is at least `minimumStep` and 1. */
export function getRoundStep(minimumStep: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(minimumStep, 1)));
  const multiplier = [1, 2, 5].find((candidate) => candidate * magnitude >= minimumStep) ?? 10;
  return multiplier * magnitude;
}

/** Returns two to four round axis values from 0, none above `maximum`, which is at least 1. */
export function getAxisTicks(maximum: number): number[] {
  const step = getRoundStep(maximum / 3.5);
  return Array.from({ length: Math.floor(maximum / step) + 1 }, (_, index) => index * step);
}
