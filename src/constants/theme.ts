// The design tokens. tailwind.config.js turns each colour into classes: `onLime` is `text-on-lime`.

/** Colours that are the same in both schemes. */
const FIXED_COLORS = {
  lime: '#C6EA5A',
  onLime: '#151A16',
  /** Scrims and shadows. */
  night: '#0B0E0C',
  /** Text and icons over a photo or a scrim. */
  white: '#FFFFFF',
};

const LIGHT_COLORS = {
  ...FIXED_COLORS,
  ground: '#F3F5F1',
  surface: '#FFFFFF',
  /** A tonal fill that is visible on both `ground` and `surface`. */
  muted: '#E8ECE4',
  /** Hairlines. */
  line: '#DFE4DB',
  /** The border of a control. */
  outline: '#B4BCB2',
  ink: '#151A16',
  onInk: '#F5F7F3',
  soft: '#565E57',
  violet: '#5B55D6',
  success: '#17743F',
  warning: '#9A5200',
  danger: '#C22B2B',
  star: '#D98A00',
  limeTint: '#EEF8D0',
  violetTint: '#EEEDFC',
  successTint: '#E2F4E8',
  warningTint: '#FDF0DC',
  dangerTint: '#FDECEA',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Palette = Record<ColorName, string>;

const DARK_COLORS: Palette = {
  ...FIXED_COLORS,
  ground: '#131714',
  surface: '#212722',
  muted: '#2E362F',
  line: '#384139',
  outline: '#566057',
  ink: '#F5F7F3',
  onInk: '#151A16',
  soft: '#A9B2AA',
  violet: '#A5A1F7',
  success: '#5BD68F',
  warning: '#FFB265',
  danger: '#FF8585',
  star: '#FFC24D',
  limeTint: '#303B1C',
  violetTint: '#2C2B4A',
  successTint: '#1A3626',
  warningTint: '#3B2B17',
  dangerTint: '#402323',
};

export const PALETTES = {light: LIGHT_COLORS, dark: DARK_COLORS};

/** One family per weight, because Android selects a bundled font by its file name. */
export const FONT_FAMILIES = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semibold: 'Poppins-SemiBold',
  bold: 'Poppins-Bold',
};

export const LAYOUT = {
  gutter: 20,
  bottomPadding: 16,
  cardRadius: 24,
  columnWidth: 450,
  tabBarHeight: 64,
  tabBarMargin: 12,
};

/** Styles rather than classes: on Android, NativeWind reduces a shadow class to `elevation`. */
export const SHADOWS = {
  card: {boxShadow: '0 2px 12px rgba(11, 14, 12, 0.04)'},
  floating: {boxShadow: '0 8px 28px rgba(11, 14, 12, 0.16)'},
};
