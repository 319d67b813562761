import Svg from 'react-native-svg';

import { usePatchValue } from '../../store/patchStore.js';
import { responsePoints } from '../filters/responseGeometry.js';
import Trace from '../graphs/Trace.js';
import { useSelectedLayer } from '../sections/useSelectedLayer.js';

export default function FiltersPreview({ width, height }) {
  const { path, accent } = useSelectedLayer();
  const filters = usePatchValue(`${path}.filters`);
  const routing = usePatchValue(`${path}.filterRouting`);
  const points = responsePoints(filters, routing, { width, height }, 0);
  return (
    <Svg width={width} height={height}>
      <Trace points={points} color={accent} baselineY={height} />
    </Svg>
  );
}
