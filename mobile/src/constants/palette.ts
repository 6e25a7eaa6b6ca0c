/** The same in both themes. `night` grounds the sign-in header and the camera. */
const FIXED = {
  accent: '#dbee69',
  'on-accent': '#18181b',
  night: '#09090b',
  'on-night': '#fafafa',
  scrim: 'rgba(9, 9, 11, 0.6)',
};

const light = {
  ...FIXED,
  page: '#f5f6f8',
  card: '#ffffff',
  fill: '#f4f4f5',
  ink: '#27272a',
  muted: '#52525b',
  line: '#e4e4e7',
  /** Edges that must be seen: an empty step, a sheet's handle, a switch's track. */
  edge: '#8e8e98',
  thumb: '#ffffff',
  /** What floats over cards, where a shadow alone does not show in the dark. */
  raised: '#ffffff',
  grey: '#3f3f46',
  'grey-soft': '#e9e9ec',
  green: '#166534',
  'green-soft': '#dcfce7',
  amber: '#92400e',
  'amber-soft': '#fef0c0',
  red: '#b91c1c',
  'red-soft': '#fee2e2',
  blue: '#1d4ed8',
  'blue-soft': '#dbeafe',
  violet: '#6d28d9',
  'violet-soft': '#ede9fe',
  teal: '#155e75',
  'teal-soft': '#cffafe',
  lime: '#3f4f0c',
  'lime-soft': '#f1f8c6',
};

export type ColorName = keyof typeof light;
export type Palette = Record<ColorName, string>;

const dark: Palette = {
  ...FIXED,
  page: '#09090b',
  card: '#18181b',
  fill: '#27272a',
  ink: '#fafafa',
  muted: '#a1a1aa',
  line: '#27272a',
  edge: '#71717a',
  thumb: '#52525b',
  raised: '#2c2c31',
  grey: '#d4d4d8',
  'grey-soft': '#323237',
  green: '#86efac',
  'green-soft': '#12351f',
  amber: '#fcd34d',
  'amber-soft': '#40290a',
  red: '#fca5a5',
  'red-soft': '#4a1618',
  blue: '#93c5fd',
  'blue-soft': '#182a52',
  violet: '#c4b5fd',
  'violet-soft': '#2f1f5a',
  teal: '#67e8f9',
  'teal-soft': '#0e343f',
  lime: '#dbee69',
  'lime-soft': '#2d3312',
};

/** Each name is also a Tailwind colour, as in `bg-card` or `border-line`. */
export const PALETTES = { light, dark };
export type Scheme = keyof typeof PALETTES;

/** A tone is an ink with a soft ground of its own. */
export type Tone = 'grey' | 'green' | 'amber' | 'red' | 'blue' | 'violet' | 'teal' | 'lime';
