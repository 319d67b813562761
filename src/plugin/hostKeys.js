const isTyping = (event) => event.target.matches?.('input, textarea');

/** A frame keeps its key presses from the page around it. This hands on those that the panel leaves. */
export function passKeysToHost(panelWindow, frame) {
  let isFocusByKeyboard = false;

  function pass(event) {
    const copy = new KeyboardEvent(event.type, event);
    if (!frame.dispatchEvent(copy)) event.preventDefault();
  }

  // Space starts a host. It presses a button only for someone who has tabbed to it.
  function takeSpace(event) {
    if (event.key === 'Tab') isFocusByKeyboard = true;
    if (event.key !== ' ' || isFocusByKeyboard || isTyping(event)) return;
    event.stopPropagation();
    event.preventDefault();
    pass(event);
  }

  function passUnused(event) {
    if (!event.defaultPrevented && !isTyping(event) && event.key !== 'Tab') pass(event);
  }

  panelWindow.addEventListener('pointerdown', () => (isFocusByKeyboard = false), { capture: true });
  for (const type of ['keydown', 'keyup']) {
    panelWindow.addEventListener(type, takeSpace, { capture: true });
    // Added last, as the key arrives, so that the panel's own listeners have had their turn.
    panelWindow.addEventListener(
      type,
      () => {
        panelWindow.removeEventListener(type, passUnused);
        panelWindow.addEventListener(type, passUnused);
      },
      { capture: true }
    );
  }
}
