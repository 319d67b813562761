// Styles that keep a change during a drag from costing a browser the whole page.
import { Platform } from 'react-native';

const onWeb = (style) => (Platform.OS === 'web' ? style : {});

/** The view is laid out without its ancestors. It must be absolute, with a set place and size. */
export const CONTAINED = onWeb({ contain: 'size layout' });

/** The view is painted on a layer of its own, so the shadows under it are not blurred afresh. */
export const LIFTED = onWeb({ willChange: 'opacity' });

/** The view is painted once, on a layer that its transform then moves. */
export const SHIFTED = onWeb({ willChange: 'transform' });

/**
 * The view is painted as a part of its parent. Chromium sorts the whole page into layers again
 * when any other view moves.
 */
export const MERGED = onWeb({ position: 'static', zIndex: 'auto' });
