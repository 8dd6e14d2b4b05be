/** Tailwind loads this file in Node, so it holds plain data and imports nothing. */

const PALETTE = {
  white: '#FFFFFF',
  gray100: '#F2F3F5',
  gray200: '#E3E5E9',
  gray400: '#A3A9B2',
  gray600: '#62676F',
  gray700: '#33373E',
  gray750: '#2A2E34',
  gray800: '#202327',
  gray900: '#15171A',
  green50: '#EAF6EF',
  green200: '#A9DCC1',
  green400: '#4CC38A',
  green600: '#117A4B',
  green700: '#25603F',
  green800: '#12301F',
  green900: '#06281A',
  red50: '#FDEEEB',
  red300: '#FF8A75',
  red600: '#C8321F',
  red900: '#3A1C17',
  yellow50: '#FFF6D6',
  yellow300: '#FFD75E',
  yellow400: '#FFC928',
  yellow800: '#7A5A00',
  yellow900: '#38300F',
  blackTranslucent: '#00000080',
};

const LIGHT_COLORS = {
  screenBackground: PALETTE.white,
  cardBackground: PALETTE.white,
  mutedBackground: PALETTE.gray100,
  scoreboardBackground: PALETTE.gray900,
  scrim: PALETTE.blackTranslucent,
  outline: PALETTE.gray200,
  foreground: PALETTE.gray900,
  foregroundMuted: PALETTE.gray600,
  /** Text on a surface that is filled with `foreground` or `error`. */
  foregroundInverse: PALETTE.white,
  primary: PALETTE.green600,
  primaryMuted: PALETTE.green200,
  onPrimary: PALETTE.white,
  primaryContainer: PALETTE.green50,
  error: PALETTE.red600,
  errorContainer: PALETTE.red50,
  reward: PALETTE.yellow400,
  onReward: PALETTE.gray900,
  rewardContainer: PALETTE.yellow50,
  onRewardContainer: PALETTE.yellow800,
};

export type ColorRole = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorRole, string>;
export type ColorScheme = 'light' | 'dark';

const DARK_COLORS: Colors = {
  screenBackground: PALETTE.gray900,
  cardBackground: PALETTE.gray800,
  mutedBackground: PALETTE.gray750,
  scoreboardBackground: PALETTE.gray800,
  scrim: PALETTE.blackTranslucent,
  outline: PALETTE.gray700,
  foreground: PALETTE.gray100,
  foregroundMuted: PALETTE.gray400,
  foregroundInverse: PALETTE.gray900,
  primary: PALETTE.green400,
  primaryMuted: PALETTE.green700,
  onPrimary: PALETTE.green900,
  primaryContainer: PALETTE.green800,
  error: PALETTE.red300,
  errorContainer: PALETTE.red900,
  reward: PALETTE.yellow400,
  onReward: PALETTE.gray900,
  rewardContainer: PALETTE.yellow900,
  onRewardContainer: PALETTE.yellow300,
};

export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** One family for each weight, named as in the font files, because Android selects by file. */
export const FONT_FAMILIES = {
  regular: 'PretendardStd-Regular',
  medium: 'PretendardStd-Medium',
  semibold: 'PretendardStd-SemiBold',
  bold: 'PretendardStd-Bold',
  score: 'BarlowCondensed-Bold',
};

/** `maxScale` limits the system's font scale: text that is already large grows less. */
export const TEXT_SIZES = {
  poster: { fontSize: 44, lineHeight: 52, maxScale: 1.2 },
  display: { fontSize: 32, lineHeight: 38, maxScale: 1.25 },
  title: { fontSize: 26, lineHeight: 32, maxScale: 1.4 },
  heading: { fontSize: 20, lineHeight: 26, maxScale: 1.7 },
  label: { fontSize: 16, lineHeight: 22, maxScale: 2 },
  body: { fontSize: 16, lineHeight: 23, maxScale: 2 },
  detail: { fontSize: 14, lineHeight: 20, maxScale: 2 },
  caption: { fontSize: 12, lineHeight: 16, maxScale: 2 },
  /** The compact sizes are for spaces that cannot grow: a ring, a bar, a column beside a picture. */
  headingCompact: { fontSize: 20, lineHeight: 26, maxScale: 1.2 },
  labelCompact: { fontSize: 16, lineHeight: 22, maxScale: 1.6 },
  detailCompact: { fontSize: 14, lineHeight: 20, maxScale: 1.6 },
  compact: { fontSize: 12, lineHeight: 16, maxScale: 1.2 },
  scoreHuge: { fontSize: 120, lineHeight: 132, maxScale: 1 },
  scoreLarge: { fontSize: 40, lineHeight: 46, maxScale: 1.2 },
  score: { fontSize: 26, lineHeight: 30, maxScale: 1.2 },
  scoreLabel: { fontSize: 16, lineHeight: 20, maxScale: 1.2 },
};

export type TextSize = keyof typeof TEXT_SIZES;

export const RADII = { tag: 8, control: 12, card: 16, sheet: 24 };

export const SCREEN_PADDING = 20;

/** Styles rather than classes: NativeWind's shadow classes draw differently on each platform. */
export const SHADOWS = {
  card: { boxShadow: '0 4px 16px rgba(21, 23, 26, 0.06)' },
  raised: { boxShadow: '0 12px 32px rgba(21, 23, 26, 0.12)' },
  primary: { boxShadow: '0 6px 16px rgba(17, 122, 75, 0.22)' },
};

/** Returns the name in classes and CSS variables: `mutedBackground` is `muted-background`. */
export function getCssName(tokenName: string): string {
  return tokenName.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}
