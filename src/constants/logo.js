// The mark: two layers of one wave, on a 24 × 24 grid. The app's icons are drawn from it too.

const wave = (y) => `M2.5 ${y}c3-6.5 6.5-6.5 9.5 0s6.5 6.5 9.5 0`;

/** The outline of layer A's wave, then of layer B's. */
export const LOGO_WAVES = [wave(8.8), wave(15.2)];
