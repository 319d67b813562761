/**
 * Wraps `update` so that it runs at once, and then at most once a frame. On a slow page a stream
 * of changes then costs only the frames that are drawn, and can't crowd them out.
 */
export function oncePerFrame(update) {
  let isWaiting = false;
  let isWanted = false;

  function run() {
    isWaiting = isWanted;
    if (!isWanted) return;
    isWanted = false;
    requestAnimationFrame(run);
    update();
  }

  return () => {
    isWanted = true;
    if (!isWaiting) run();
  };
}
