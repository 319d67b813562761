// On a phone, the first row is one layer's signal path and the second is what both layers share.
const WIDE_ROWS = [5, 4];
const TALL_ROWS = [3, 3, 3];
const WIDE_ASPECT = 2.2;

/** Each tile's `frame` in the stage, and the transform that shrinks the stage onto it. */
export function layOutTiles(stage, gap) {
  const rows = stage.width / stage.height > WIDE_ASPECT ? WIDE_ROWS : TALL_ROWS;
  const height = (stage.height - gap) / rows.length - gap;
  return rows.flatMap((columns, row) => {
    const width = (stage.width - gap) / columns - gap;
    return Array.from({ length: columns }, (_, column) => {
      const left = gap + column * (width + gap);
      const top = gap + row * (height + gap);
      return {
        frame: { left, top, width, height },
        zoomFrom: {
          offsetX: left + (width - stage.width) / 2,
          offsetY: top + (height - stage.height) / 2,
          scaleX: width / stage.width,
          scaleY: height / stage.height,
        },
      };
    });
  });
}
