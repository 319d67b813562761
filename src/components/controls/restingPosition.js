/** Where a control's light starts, from 0 to 1: in the middle for a value that has a sign. */
export const restingPosition = (field) => (field.min === -field.max ? 0.5 : 0);
