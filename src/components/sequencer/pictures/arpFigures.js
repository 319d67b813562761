/** The shape of each arpeggiator mode on a chord of four notes, for its picture. */
export const ARP_FIGURES = {
  up: [0, 1, 2, 3, 0, 1, 2, 3],
  down: [3, 2, 1, 0, 3, 2, 1, 0],
  upDown: [0, 1, 2, 3, 2, 1, 0, 1],
  downUp: [3, 2, 1, 0, 1, 2, 3, 2],
  random: [2, 0, 3, 3, 1, 2, 0, 1],
  asPlayed: [1, 3, 0, 2, 1, 3, 0, 2],
};
