/** The mascot's outline, in a 120 × 120 view box. */
export const CLOUD_PATH =
  'M34 94C20 94 9 84 9 71c0-11 8-20 19-22 2-14 14-24 29-24 13 0 24 8 28 20 15 0 26 11 26 24 0 14-11 25-25 25Z';
