/** Every colour in the app. NativeWind, Paper and the navigator all read it. */
export const colors = {
  screen: '#050505',
  bar: '#0a0a0a',
  card: '#111111',
  field: '#191919',
  line: '#1e1e1e',
  /** Outlines, tracks and idle bars, which have to show against a card. */
  groove: '#3a3a3a',
  heading: '#ffffff',
  body: '#e8e8e8',
  secondary: '#a3a3a3',
  faint: '#8a8a8a',
  danger: '#ef4444',
  /** Text on white. */
  inverse: '#000000',
  scrim: '#000000b3',
} as const;

export type Tone = keyof typeof colors;
