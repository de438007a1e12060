/** Returns milliseconds on a clock that, unlike `Date`, does not jump when the device's time is set. */
export function getMonotonicTime() {
  return globalThis.performance.now();
}
