import { clamp } from '../../../preset/taper.js';
import { G, LiveSvg, Rect } from '../../graphs/liveShapes';
import { brightness, stepColor } from '../stepColors.js';
import { BAR_MARGIN, LANE_INSET, hitSpans, rowY } from './laneGeometry.js';

/** A step in the note lane: a bar up to its pitch, capped by its hits at their gate's length. */
export default function NoteBar({ step, rows, width, height }) {
  if (step.kind === 'rest') return null;
  const thickness = clamp(height / rows.length, 6, 12);
  const top = rowY(rows, step.pitch, height) - thickness / 2;
  const barWidth = width - 2 * BAR_MARGIN;
  const cap = { x: BAR_MARGIN, y: top, width: barWidth, height: thickness, rx: 2 };
  return (
    <LiveSvg isResting width={width} height={height}>
      <G fill={stepColor(step)}>
        <Rect
          {...cap}
          height={Math.max(thickness, height - LANE_INSET - top)}
          fillOpacity={step.isInLoop ? 0.08 + 0.2 * brightness(step) : 0.04}
        />
        <Rect {...cap} fillOpacity={step.isInLoop ? 0.4 : 0.15} />
        {hitSpans(step).map(({ start, length }) => (
          <Rect
            key={start}
            {...cap}
            x={BAR_MARGIN + start * barWidth}
            width={Math.max(2, length * barWidth - (step.ratchet > 1 ? 1 : 0))}
            fillOpacity={step.isInLoop ? 1 : 0.3}
          />
        ))}
      </G>
    </LiveSvg>
  );
}
