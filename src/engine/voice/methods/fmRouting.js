import { FM_ALGORITHMS } from '../../../preset/enumerations.js';

/** Where an operator's signal goes. A shared carrier passes its modulation on to the next one. */
export const ROLES = { carrier: 0, sharedCarrier: 1, modulatesNext: 2, modulatesFirst: 3 };

/** The role of each active operator, from operator 1 up. */
export function routeOperators({ operatorCount, algorithm, operators }) {
  const links = FM_ALGORITHMS[algorithm - 1].filter(([modulator]) => modulator <= operatorCount);
  const modulatorOf = (number) => links.find(([, target]) => target === number)?.[0];
  function roleOf(number) {
    const target = links.find(([modulator]) => modulator === number)?.[1];
    if (target) return target === number - 1 ? ROLES.modulatesNext : ROLES.modulatesFirst;
    const isShared = modulatorOf(number) && modulatorOf(number) === modulatorOf(number - 1);
    return isShared ? ROLES.sharedCarrier : ROLES.carrier;
  }
  return operators.slice(0, operatorCount).map(({ mode }, index) => {
    const role = roleOf(index + 1);
    return { role, isFixed: mode === 'fixed', isCarrier: role <= ROLES.sharedCarrier };
  });
}
