/** The materials inside the chassis, which appear nowhere else. */
export const board = {
  laminate: '#06231c',
  track: '#0d3f31',
  solder: '#7f948f',
  ceramic: '#c9b48a',
  copper: '#b8692f',
};
