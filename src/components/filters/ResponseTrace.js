import { PARAMETERS } from '../../preset/parameters.js';
import { fromNormalized } from '../../preset/taper.js';
import { usePatchValue } from '../../store/patchStore.js';
import LiveTrace from '../readings/LiveTrace.js';
import { useMovingPaths } from '../readings/useModulation.js';
import { responsePoints } from './responseGeometry.js';

/** What shapes a filter's response and can be modulated. */
const SWEPT = ['cutoff', 'resonance', 'squelch'];

/** The response of a layer's filters, which follows its newest voice. Goes inside an Svg. */
export default function ResponseTrace({ layerPath, color, size, inset, testID }) {
  const filters = usePatchValue(`${layerPath}.filters`);
  const routing = usePatchValue(`${layerPath}.filterRouting`);
  const readings = useMovingPaths(
    filters.flatMap((_, index) => SWEPT.map((name) => `${layerPath}.filters.${index}.${name}`))
  );

  function pointsFor(positions) {
    const heard = filters.map((filter) => ({ ...filter }));
    readings.forEach((path, order) => {
      const [index, name] = path.split('.').slice(-2);
      if (positions[order] === undefined) return;
      heard[index][name] = fromNormalized(PARAMETERS.get(path), positions[order]);
    });
    return responsePoints(heard, routing, size, inset);
  }

  return (
    <LiveTrace
      points={responsePoints(filters, routing, size, inset)}
      baselineY={size.height}
      {...{ readings, pointsFor, color, testID }}
    />
  );
}
