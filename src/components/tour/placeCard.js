import { clamp } from '../../preset/taper.js';

const GAP_POINTS = 12;

/** Where a card goes so as to sit next to `box` without covering it, or mid-screen with no box. */
export function placeCard({ area, insets, card, box }) {
  const inside = (left, top) => ({
    left: clamp(
      left,
      insets.left + GAP_POINTS,
      area.width - insets.right - card.width - GAP_POINTS
    ),
    top: clamp(top, insets.top, area.height - insets.bottom - card.height),
  });
  if (!box) return inside((area.width - card.width) / 2, (area.height - card.height) / 2);

  const centredLeft = (box.left + box.right - card.width) / 2;
  const centredTop = (box.top + box.bottom - card.height) / 2;
  const places = [
    inside(centredLeft, box.bottom + GAP_POINTS),
    inside(centredLeft, box.top - card.height - GAP_POINTS),
    inside(box.right + GAP_POINTS, centredTop),
    inside(box.left - card.width - GAP_POINTS, centredTop),
  ];
  const isClear = ({ left, top }) =>
    left >= box.right ||
    left + card.width <= box.left ||
    top >= box.bottom ||
    top + card.height <= box.top;
  return places.find(isClear) ?? places[0];
}
