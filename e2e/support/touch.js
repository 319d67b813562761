/**
 * Real multi-touch. A target is a testID, a locator or an `{ x, y }` point, and `at` picks a spot
 * inside an element as fractions of its size.
 */
export async function attachTouch(page) {
  const session = await page.context().newCDPSession(page);
  const fingers = new Map();
  let lastSpot = null;

  // As a touch screen does, this gives each finger the lowest id that is free.
  const freeId = (id = 0) => (fingers.has(id) ? freeId(id + 1) : id);

  const dispatch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });

  async function pointOf(target, { x = 0.5, y = 0.5 } = {}) {
    if (typeof target.x === 'number') return target;
    const all = typeof target === 'string' ? page.getByTestId(target) : target;
    const element = all.filter({ visible: true });
    // This waits for the element to stop moving, too.
    await element.scrollIntoViewIfNeeded();
    const box = await element.boundingBox();
    return { x: box.x + box.width * x, y: box.y + box.height * y };
  }

  /** Puts a finger down, and returns it. */
  async function down(target, at) {
    const point = { ...(await pointOf(target, at)), id: freeId() };
    fingers.set(point.id, point);
    // A hand takes a moment to aim at what a tap has uncovered. A bare point is tapped at once.
    const isNearLast = lastSpot && Math.hypot(point.x - lastSpot.x, point.y - lastSpot.y) < 40;
    if (isNearLast && typeof target.x !== 'number') {
      await page.waitForFunction(() => !document.querySelector('[data-testid=tap-shield]'));
    }
    lastSpot = { ...point };
    await dispatch('touchStart', [...fingers.values()]);

    async function moveTo(destination, { steps = 8, at: spot } = {}) {
      const from = { ...point };
      const to = await pointOf(destination, spot);
      for (let step = 1; step <= steps; step++) {
        point.x = from.x + ((to.x - from.x) * step) / steps;
        point.y = from.y + ((to.y - from.y) * step) / steps;
        await dispatch('touchMove', [...fingers.values()]);
      }
    }

    return {
      moveTo,
      moveBy: (dx, dy, options) => moveTo({ x: point.x + dx, y: point.y + dy }, options),
      up() {
        fingers.delete(point.id);
        return dispatch('touchEnd', [point]);
      },
    };
  }

  async function gesture(target, at, during) {
    const finger = await down(target, at);
    await during?.(finger);
    await finger.up();
  }

  return {
    pointOf,
    down,
    tap: (target, at) => gesture(target, at),

    /** Taps each point in turn. All are sent at once, so a busy machine can't slow the hand. */
    tapQuickly: (...points) =>
      Promise.all(
        points.flatMap((point) => {
          const finger = { ...point, id: freeId() };
          lastSpot = point;
          return [
            dispatch('touchStart', [...fingers.values(), finger]),
            dispatch('touchEnd', [finger]),
          ];
        })
      ),

    longPress: (target, ms = 900) => gesture(target, undefined, () => page.waitForTimeout(ms)),
    drag: (from, to, options) => gesture(from, undefined, (finger) => finger.moveTo(to, options)),
    dragBy: (from, dx, dy, options) =>
      gesture(from, options?.at, (finger) => finger.moveBy(dx, dy, options)),

    /** Holds keys, one finger each, low on the key. Returns the function that lifts them. */
    async holdKeys(notes, at = { y: 0.8 }) {
      const held = [];
      for (const note of notes) held.push(await down(`key-${note}`, at));
      return async () => {
        for (const finger of held) await finger.up();
      };
    },

    /** The system takes every touch away, as for an incoming call. */
    cancel() {
      fingers.clear();
      return dispatch('touchCancel', []);
    },
  };
}
