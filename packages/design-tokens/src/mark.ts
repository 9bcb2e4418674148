/** The mark's shapes on a tile of 100 by 100. After a change, run the app's `npm run icons`. */
export const MARK = {
  cornerRadius: 24,
  house: 'M50 22 76 44V75H24V44Z',
  houseStrokeWidth: 8,
  flame: 'M50 38c2 8 13 12 13 22a13 13 0 0 1-26 0c0-4 2-7 5-10 0 3 1 4 3 5 0-6 1-12 5-17Z',
  glow: 'M50 57c2 4 6 6 6 10a6 6 0 0 1-12 0c0-4 4-6 6-10Z',
} as const;
