/**
 * Runs in the page. Lists the controls on show that a finger can't use: cut off, covered, too
 * small, or needing a scroll that would move them instead.
 */
export function findControlsOutOfReach() {
  const TOUCH_POINTS = 44;
  const CONTROLS = '[tabindex="0"], input, [role=img][aria-label], [data-testid^="key-"]';
  // Keys and steps stand in long rows.
  const MAY_BE_SMALL = /^(key-|step-\d|seq\.steps\.|lfo-step-\d)/;

  const scrollerOf = ({ parentElement: parent }) => {
    if (!parent) return null;
    const { overflowX, overflowY } = getComputedStyle(parent);
    const scrollsDown =
      /auto|scroll/.test(overflowY) && parent.scrollHeight > parent.clientHeight + 1;
    const scrollsAside =
      /auto|scroll/.test(overflowX) && parent.scrollWidth > parent.clientWidth + 1;
    return scrollsDown || scrollsAside ? parent : scrollerOf(parent);
  };

  function faultOf(control) {
    const scroller = scrollerOf(control);
    if (scroller?.matches('[role=main]')) return 'the whole screen scrolls';
    if (scroller && getComputedStyle(control).touchAction === 'none')
      return 'a scroll would move it';
    if (scroller) control.scrollIntoView({ block: 'center', inline: 'center' });

    const { left, top, width, height } = control.getBoundingClientRect();
    const isKey = control.dataset.testid?.startsWith('key-');
    const isSmall = Math.round(Math.min(width, height)) < TOUCH_POINTS && !control.matches('input');
    if (isSmall && !MAY_BE_SMALL.test(control.dataset.testid)) {
      return `is ${Math.round(width)} × ${Math.round(height)}`;
    }
    const x = left + width / 2;
    const y = top + height / 2;
    const foot = [x, top + height - 3];
    // Black keys cover the backs of white ones, and a row may carry a button at its end.
    const spots = isKey
      ? [foot]
      : [[x, y], [x, top + 3], foot, [left + 3, y], [left + width - 3, y]];
    const isReached = (spot, index) => {
      const hit = document.elementFromPoint(...spot);
      if (control.contains(hit)) return true;
      // A step's face lets touches through to the lane that holds it.
      if (getComputedStyle(control).pointerEvents === 'none')
        return Boolean(hit?.contains(control));
      const isRowEnd = index === spots.length - 1 && width >= 3 * TOUCH_POINTS;
      return isRowEnd && Boolean(hit?.closest('[role=button]'));
    };
    return spots.every(isReached) ? null : 'is covered or cut off';
  }

  const layer = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document;
  const controls = [...layer.querySelectorAll(CONTROLS)].filter(
    (control) => !control.closest('[inert]') && control.checkVisibility()
  );
  if (controls.length === 0) return ['no control is on show'];
  const scrolled = controls.map(scrollerOf).filter(Boolean);
  const faults = controls.flatMap((control) => {
    const fault = faultOf(control);
    return fault ? [`${control.dataset.testid ?? control.ariaLabel}: ${fault}`] : [];
  });
  scrolled.forEach((scroller) => Object.assign(scroller, { scrollTop: 0, scrollLeft: 0 }));
  return faults;
}
