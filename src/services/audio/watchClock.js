const CHECK_MS = 500;
// A change of output, as to Bluetooth headphones, can stop a sound clock for about a second.
const STILL_CHECKS = 3;

/**
 * WebKit's audio context can say that it is running while its clock stands still. Calls `onStall`
 * with the count of stalls since the clock last moved. Returns the function that stops watching.
 */
export function watchClock({ readSeconds, shouldMove, onStall }) {
  let lastSeconds = readSeconds();
  let stillChecks = 0;
  let stalls = 0;
  const timer = setInterval(() => {
    const seconds = readSeconds();
    const hasMoved = seconds !== lastSeconds;
    lastSeconds = seconds;
    if (hasMoved) stalls = 0;
    stillChecks = hasMoved || !shouldMove() ? 0 : stillChecks + 1;
    if (stillChecks < STILL_CHECKS) return;
    stillChecks = 0;
    onStall(++stalls);
  }, CHECK_MS);
  return () => clearInterval(timer);
}
