const WINDOW_MS = 8;

/** As many as ten fingers, or a MIDI cable at its full speed, send in that time. */
const MOST_EVENTS_SINGLY = 10;

/**
 * Wraps `send` so that a flood of MIDI crosses to the engine in arrays, since each crossing costs
 * both threads far more than its event does. Whatever is less than a flood goes at once.
 */
export function gatherFloods(send) {
  const recentMs = Array(MOST_EVENTS_SINGLY).fill(-Infinity);
  const gathered = [];
  const sendGathered = () => send(gathered.splice(0));

  return (event) => {
    const nowMs = performance.now();
    recentMs.push(nowMs);
    const isFlood = nowMs - recentMs.shift() < WINDOW_MS;
    if (!isFlood && gathered.length === 0) send(event);
    else if (gathered.push(event) === 1) setTimeout(sendGathered, WINDOW_MS / 2);
  };
}
