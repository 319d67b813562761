export const EMPTY_CABLE = { source: 'none', destination: null, amount: 0, enabled: true };

/** A slot with only one end chosen is being filled in by hand, so it is not free. */
export const isSlotFree = (slot) => slot.source === 'none' && slot.destination === null;

export const hasBothEnds = (slot) => slot.source !== 'none' && slot.destination !== null;
