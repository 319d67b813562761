/** Only a browser reports a move twice. */
export function skipTouchMoves() {}
