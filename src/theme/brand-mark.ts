/** Showtally's mark: a tally of five whose four strokes are the bars of a level meter. */
export const brandMark = {
  size: 100,
  strokeWidth: 10,
  barsPath: 'M21.5 32V76M40.5 8V92M59.5 20V80M78.5 24V66',
  strikePath: 'M6 66L94 34',
};
