import { Platform, type TextStyle } from 'react-native';

const hues = {
  accent: '#3CC4F0',
  right: '#4AD295',
  caution: '#FFB547',
  wrong: '#FF7A7A',
  opponent: '#F58AD0',
} as const;

const inks = { text: '#F4F8FC', soft: '#B4C3D4', faint: '#8C9DB2', onHue: '#06202B' } as const;

const figure = (fontSize: number): TextStyle => ({
  fontSize,
  lineHeight: Math.round(fontSize * 1.18),
  fontWeight: '900',
  fontVariant: ['tabular-nums'],
});

export const theme = {
  colors: {
    ...hues,
    ...inks,
    page: '#0B1118',
    inset: '#0F1721',
    card: '#151F2B',
    raised: '#1C2938',
    outline: '#27374A',
    outlineStrong: '#5F7590',
    scrim: 'rgba(3, 6, 10, 0.72)',
  },
  /** Each hue at 12% over a card. */
  washes: {
    accent: '#1A3343',
    right: '#1B3438',
    caution: '#31312E',
    wrong: '#312A34',
    opponent: '#302C3F',
  },
  glows: {
    accent: '0 0 28px rgba(60, 196, 240, 0.4)',
    caution: '0 0 36px rgba(255, 181, 71, 0.35)',
  },
  space: { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, huge: 48 },
  radius: { badge: 8, control: 12, card: 16, sheet: 24, full: 999 },
  size: { touch: 44, control: 52, roundButton: 148, centreTab: 58, centreTabLift: 20, bar: 8 },
  type: {
    figureHuge: figure(56),
    figureTimer: figure(44),
    figureLarge: figure(32),
    figure: figure(24),
    title: { fontSize: 28, lineHeight: 34, fontWeight: '900' },
    headline: { fontSize: 22, lineHeight: 30, fontWeight: '700' },
    question: { fontSize: 18, lineHeight: 25, fontWeight: '700' },
    heading: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
    button: { fontSize: 16, lineHeight: 22, fontWeight: '800' },
    input: { fontSize: 16 },
    body: { fontSize: 15, lineHeight: 22, fontWeight: '400' },
    bodyStrong: { fontSize: 15, lineHeight: 22, fontWeight: '700' },
    small: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
    smallStrong: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
    tab: { fontSize: 11, lineHeight: 14, fontWeight: '700' },
    label: {
      fontSize: 11,
      lineHeight: 16,
      fontWeight: '800',
      letterSpacing: 1.4,
      textTransform: 'uppercase',
    },
  },
  /** How far text follows the system's size. What is pinned or already large leaves room for the rest. */
  growth: { reading: 2, pinned: 1.4, display: 1.3 },
  codeFont: Platform.select({ ios: 'Menlo', default: 'monospace' }),
  /** Milliseconds. */
  motion: { press: 120, reveal: 200, bar: 400 },
} as const;

export type Hue = keyof typeof hues;
export type Tone = Hue | keyof typeof inks;
export type Space = keyof typeof theme.space;
export type TextVariant = keyof typeof theme.type;
