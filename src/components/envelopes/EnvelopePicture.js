import { usePatchValue } from '../../store/patchStore.js';
import { LiveSvg } from '../graphs/liveShapes';
import Trace from '../graphs/Trace.js';
import { layOutEnvelope } from './envelopeGeometry.js';

/** A small live picture of the envelope at `path`. */
export default function EnvelopePicture({ path, color, width, height }) {
  const inset = Math.max(3, Math.min(width, height) * 0.12);
  const { points, floorY } = layOutEnvelope(usePatchValue(path), { width, height }, inset);
  return (
    <LiveSvg width={width} height={height}>
      <Trace points={points} color={color} baselineY={floorY} />
    </LiveSvg>
  );
}
