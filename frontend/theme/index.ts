import type MaterialIcons from '@expo/vector-icons/MaterialIcons';

export type IconName = keyof typeof MaterialIcons.glyphMap;

export const colors = {
  ink: '#111111',
  inkRaised: '#2E2E2E',
  sage: '#A6CFA1',
  forest: '#37613C',
  mint: '#E9F4E4',
  cream: '#FFFCEC',
  mist: '#F2F2F2',
  white: '#FFFFFF',
  muted: '#5A5F5A',
  line: '#E4E4E0',
  outline: '#858A85',
  track: '#DEDCCF',
  amber: '#7A4A00',
  amberTint: '#FFEFC7',
  red: '#C62828',
  redTint: '#FFEAEA',
  scrim: 'rgba(17, 17, 17, 0.55)',
} as const;
export type ColorName = keyof typeof colors;

/** Pairs of a surface and the text on it, each with a contrast ratio of at least 4.5. */
export const tones = {
  cream: {background: 'cream', foreground: 'ink'},
  sage: {background: 'sage', foreground: 'ink'},
  mint: {background: 'mint', foreground: 'forest'},
  ink: {background: 'ink', foreground: 'white'},
  inkRaised: {background: 'inkRaised', foreground: 'white'},
  mist: {background: 'mist', foreground: 'ink'},
  white: {background: 'white', foreground: 'ink'},
  amber: {background: 'amberTint', foreground: 'amber'},
  red: {background: 'redTint', foreground: 'red'},
  solidRed: {background: 'red', foreground: 'white'},
} as const satisfies Record<
  string,
  {background: ColorName; foreground: ColorName}
>;
export type Tone = keyof typeof tones;

export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32} as const;

export const radii = {card: 22, control: 14, box: 12, pill: 999} as const;

export const TOUCH_TARGET = 48;
export const TAB_BAR_HEIGHT = 66;

/** The system text size at which body text is 24 points. */
export const LARGE_FONT_SCALE = 1.5;

export const textVariants = {
  display: {fontSize: 40, isBold: true},
  easyTitle: {fontSize: 30, isBold: true},
  easyBody: {fontSize: 24, isBold: false},
  headline: {fontSize: 26, isBold: true},
  title: {fontSize: 22, isBold: true},
  heading: {fontSize: 18, isBold: true},
  body: {fontSize: 16, isBold: false},
  bodyStrong: {fontSize: 16, isBold: true},
  small: {fontSize: 14, isBold: false},
  smallStrong: {fontSize: 14, isBold: true},
  tabLabel: {fontSize: 12, isBold: true},
} as const;
export type TextVariant = keyof typeof textVariants;

export const effects = {
  raised: {boxShadow: '0 2px 5px rgba(17, 17, 17, 0.1)'},
  pressed: {opacity: 0.7},
  disabled: {opacity: 0.45},
} as const;
