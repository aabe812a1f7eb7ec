/** The order in which a person is told to tap the nodes. */
export const TRAIL_LABELS = {
  a: { practice: '1 2 3 4 5'.split(' '), scored: '1 2 3 4 5 6 7 8 9 10 11 12 13 14 15'.split(' ') },
  b: { practice: '1 A 2 B 3 C'.split(' '), scored: '1 A 2 B 3 C 4 D 5 E 6 F 7 G 8 H'.split(' ') },
};
