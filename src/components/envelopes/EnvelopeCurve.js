import { palette } from '../../constants/theme.js';
import { usePatchValue } from '../../store/patchStore.js';
import GraphHandle, { HANDLE_INSET } from '../graphs/GraphHandle.js';
import { LiveSvg, Path } from '../graphs/liveShapes';
import Trace from '../graphs/Trace.js';
import Playhead from '../readings/Playhead.js';
import { layOutEnvelope, locateOnEnvelope } from './envelopeGeometry.js';

const LEVEL_LINES = [0, 0.25, 0.5, 0.75, 1];

/** The envelope at `path`, with its handles and the newest voice's place on it. */
export default function EnvelopeCurve({ path, accent, ...size }) {
  const envelope = usePatchValue(path);
  const { width, height } = size;
  const layout = layOutEnvelope(envelope, size, HANDLE_INSET);
  const { points, handles, keyUp, floorY } = layout;
  const levels = LEVEL_LINES.map(
    (level) => `M0 ${floorY - level * (floorY - HANDLE_INSET)}H${width}`
  );
  const stages = [handles.attack, handles.decay, keyUp].map(({ x, y }) => `M${x} ${y}V${floorY}`);

  return (
    <LiveSvg width={width} height={height}>
      <Path d={levels.join('')} stroke={palette.hairline} />
      <Path d={stages.join('')} stroke={accent} strokeOpacity={0.4} strokeDasharray="2 4" />
      <Trace points={points} color={accent} baselineY={floorY} />
      {Object.entries(handles).map(([stage, point]) => (
        <GraphHandle key={stage} {...point} color={accent} testID={`envelope-handle-${stage}`} />
      ))}
      <Playhead
        readings={[`${path}.stage`, `${path}.level`]}
        locate={([stage, level]) => locateOnEnvelope(layout, envelope, stage, level)}
        height={height}
        testID="envelope-playhead"
      />
    </LiveSvg>
  );
}
