import type { Config } from 'tailwindcss';
import { colors } from './src/theme/colors';

export default {
  content: ['./src/**/*.tsx'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset's types are not a module
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: { extend: { colors } },
} satisfies Config;
