import { useTranslation } from 'react-i18next';
import Svg, { G, Path, Rect, Text } from 'react-native-svg';

import { palette, typefaces } from '../../constants/theme.js';
import { usePatchValue } from '../../store/patchStore.js';
import { layOutAlgorithm } from './algorithmLayout.js';

const MARGIN = 3;
const SMALLEST_NUMBERED_BOX = 13;
// Room for the output below the carriers and the feedback loop above the last operator, in rows.
const SPARE_ROWS = 0.4;

/** A layer's FM algorithm. Carriers are lit, and joined to the output below them. */
export default function AlgorithmDiagram({ layerPath, color, width, height }) {
  const { t } = useTranslation();
  const algorithm = usePatchValue(`${layerPath}.fm.algorithm`);
  const operators = usePatchValue(`${layerPath}.fm.operatorCount`);
  const { nodes, links, columnCount, rowCount } = layOutAlgorithm(algorithm, operators);

  const columnWidth = Math.min((width - 2 * MARGIN) / (columnCount + 0.25), 72);
  const rowHeight = Math.min((height - 2 * MARGIN) / (rowCount + SPARE_ROWS), 72);
  const box = Math.min(columnWidth * 0.86, rowHeight * 0.7, 40);
  const centreOf = (number) => ({
    x: width / 2 + (nodes.get(number).column - (columnCount - 1) / 2) * columnWidth,
    y: height / 2 + ((rowCount - 1) / 2 - nodes.get(number).row) * rowHeight,
  });
  const outputY = centreOf(1).y + box * 0.8;
  const last = centreOf(operators);
  const wires = [
    ...links.map(
      (pair) =>
        `M${pair
          .map(centreOf)
          .map(({ x, y }) => `${x} ${y}`)
          .join('L')}`
    ),
    ...[...nodes.values()]
      .filter((node) => node.row === 0)
      .map(({ number }) => centreOf(number))
      .map(({ x, y }) => `M${x} ${y}V${outputY}H${width / 2}v${box * 0.2}`),
    `M${last.x} ${last.y}h${box * 0.72}v${-box * 0.74}H${last.x}Z`,
  ];

  return (
    <Svg
      width={width}
      height={height}
      role="img"
      aria-label={t('sound.oscillators.diagram', { algorithm, operators })}
    >
      <Path d={wires.join('')} fill="none" stroke={color} strokeOpacity={0.7} strokeWidth={1.25} />
      {[...nodes.values()].map(({ number, row }) => {
        const { x, y } = centreOf(number);
        const fontSize = Math.max(11, box * 0.58);
        return (
          <G key={number}>
            <Rect
              {...{ x: x - box / 2, y: y - box / 2, width: box, height: box, rx: box / 4 }}
              fill={row === 0 ? color : palette.panelDeep}
              stroke={color}
            />
            {box >= SMALLEST_NUMBERED_BOX && (
              <Text
                {...{ x, y: y + fontSize * 0.35, fontSize }}
                textAnchor="middle"
                fontFamily={typefaces.label}
                fill={row === 0 ? palette.textOnLight : palette.text}
              >
                {number}
              </Text>
            )}
          </G>
        );
      })}
    </Svg>
  );
}
