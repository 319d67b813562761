import mean from 'lodash/mean.js';
import range from 'lodash/range.js';

import { activeLinks, isCarrier } from '../../preset/fmLinks.js';

/**
 * Places the active operators on a grid as FM synthesizers print them: carriers on row 0, and each
 * modulator a row above what it modulates.
 */
export function layOutAlgorithm(algorithm, operatorCount) {
  const links = activeLinks(algorithm, operatorCount);
  const nodes = new Map();
  let columnCount = 0;

  const place = (number, row) => {
    const modulators = links
      .filter(([modulator, target]) => target === number && !nodes.has(modulator))
      .map(([modulator]) => modulator)
      .sort();
    const above = modulators.map((modulator) => place(modulator, row + 1));
    const column = above.length > 0 ? mean(above) : columnCount++;
    nodes.set(number, { number, row, column });
    return column;
  };
  range(1, operatorCount + 1)
    .filter((number) => isCarrier(algorithm, number))
    .forEach((number) => place(number, 0));

  // A modulator that feeds several operators sits over their middle.
  for (const node of nodes.values()) {
    const targets = links.filter(([modulator]) => modulator === node.number);
    if (targets.length > 1) node.column = mean(targets.map(([, to]) => nodes.get(to).column));
  }
  const rowCount = 1 + Math.max(...Array.from(nodes.values(), (node) => node.row));
  return { nodes, links, columnCount, rowCount };
}
