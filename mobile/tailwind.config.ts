import type { Config } from 'tailwindcss';

import { PALETTES } from './src/constants/palette';

export default {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset ships no module types
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Otherwise every element in a browser carries some fifty variables, and each change of style pays for them.
  experimental: { optimizeUniversalDefaults: true },
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(PALETTES.light).map((name) => [name, `var(--${name})`])),
    },
  },
} satisfies Config;
