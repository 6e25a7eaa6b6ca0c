/** The app's mark: a dock door, rolled up, with a check under it. */
export const MARK = {
  grid: 48,
  strokeWidth: 4,
  path: 'M8 41V13a6 6 0 0 1 6-6h20a6 6 0 0 1 6 6v28M8 16.5h32M17 31l5 5l9-10',
} as const;
