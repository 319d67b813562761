import range from 'lodash/range.js';

import CyclePicture from '../graphs/CyclePicture.js';

const POINTS = 160;
const SQUARE = range(POINTS).map((point) => (point < POINTS / 2 ? 1 : -1));

export default function SubPicture({ color, width, height }) {
  return <CyclePicture samples={SQUARE} {...{ color, width, height }} />;
}
