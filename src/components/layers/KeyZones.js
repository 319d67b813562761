import range from 'lodash/range.js';

import { palette, typefaces } from '../../constants/theme.js';
import { clamp } from '../../preset/taper.js';
import { morphShare } from '../../session/edits/layers.js';
import { usePatchValue } from '../../store/patchStore.js';
import { isBlackKey } from '../../utils/noteNames.js';
import { G, LiveSvg, Path, Rect, Text } from '../graphs/liveShapes';
import { LAYERS } from '../sections/useSelectedLayer.js';
import useHeardMorph from './useHeardMorph.js';

// Five octaves around the split, or as many as there are on that side.
const SHOWN_NOTES = 60;
const LETTERED_HEIGHT = 12;

/** A bar for each layer over the keys that it plays, as bright as the morph leaves it. */
export default function KeyZones({ width, height }) {
  const isSplit = usePatchValue('layerMode') === 'split';
  const splitNote = usePatchValue('splitNote');
  const morph = useHeardMorph();
  const enabled = [usePatchValue('layers.0.enabled'), usePatchValue('layers.1.enabled')];

  const margin = clamp(height * 0.07, 3, 16);
  const span = width - 2 * margin;
  const firstNote = clamp(Math.floor(splitNote / 24) * 24 - 18, 0, 128 - SHOWN_NOTES);
  const xOf = (note) => margin + ((note - firstNote) / SHOWN_NOTES) * span;
  const rowHeight = (height - 2 * margin) / 3;
  const barHeight = Math.min(rowHeight * 0.86, 56);
  const keysTop = margin + 2 * rowHeight;
  const blackKeys = range(firstNote, firstNote + SHOWN_NOTES).filter(isBlackKey);
  const zones = isSplit
    ? [
        [margin, xOf(splitNote)],
        [xOf(splitNote), width - margin],
      ]
    : LAYERS.map(() => [margin, width - margin]);

  return (
    <LiveSvg width={width} height={height} isResting={!morph.isLive} aria-hidden>
      <Rect
        x={margin}
        y={keysTop}
        width={span}
        height={rowHeight}
        rx={2}
        fill={palette.textMuted}
      />
      <Path
        d={blackKeys.map((note) => `M${xOf(note + 0.5)} ${keysTop}v${rowHeight * 0.62}`).join('')}
        stroke={palette.display}
        strokeWidth={span / SHOWN_NOTES}
      />
      {LAYERS.map(({ index, letter, accent }) => {
        const [left, right] = zones[index];
        const top = margin + index * rowHeight + (rowHeight - barHeight) / 2 - 1;
        const color = enabled[index] ? accent : palette.textMuted;
        const fontSize = clamp(barHeight * 0.5, 11, 22);
        return (
          <G key={letter}>
            <Rect
              {...{ x: left, y: top, width: right - left, height: barHeight, rx: 4 }}
              fill={color}
              fillOpacity={enabled[index] ? 0.55 * morphShare(morph.amount, index) : 0}
              stroke={color}
              strokeDasharray={enabled[index] ? undefined : '2 4'}
            />
            {barHeight >= LETTERED_HEIGHT && right - left > fontSize && (
              <Text
                x={(left + right) / 2}
                y={top + barHeight / 2 + fontSize * 0.35}
                textAnchor="middle"
                fontFamily={typefaces.label}
                fontSize={fontSize}
                fill={enabled[index] ? palette.text : color}
              >
                {letter}
              </Text>
            )}
          </G>
        );
      })}
      {isSplit && (
        <Path d={`M${xOf(splitNote)} 0V${height}`} stroke={palette.amber} strokeWidth={1.5} />
      )}
    </LiveSvg>
  );
}
