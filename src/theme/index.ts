import type { TextStyle } from 'react-native';

export const colors = {
  primary: '#0A5FB4',
  text: '#161B22',
  textSecondary: '#59626E',
  textInverse: '#FFFFFF',
  pageBottom: '#EAF3EC',
  surface: '#FFFFFF',
  card: '#FCFDFE',
  cardBorder: '#EDF1F5',
  sheet: '#F8FAFC',
  divider: '#E4E8ED',
  track: '#E2E7ED',
  inputBorder: '#CBD3DC',
  inputDisabled: '#F1F3F6',
  dashedBorder: '#7FB2E5',
  dashedFill: '#EFF6FE',
  dark: '#272E3A',
  backdrop: 'rgba(16, 24, 40, 0.42)',
  heroFill: 'rgba(255, 255, 255, 0.1)',
  heroBorder: 'rgba(255, 255, 255, 0.24)',
  live: '#6EF0A8',
  photoViewer: '#0B0F14',
  transparent: 'transparent',
} as const;

/** `text` on `tint` has a contrast of at least 4.5:1; `accent` is for graphics only. */
export const tones = {
  critical: { text: '#B42318', tint: '#FDE7E5', accent: '#D92D20' },
  major: { text: '#A84308', tint: '#FFEAD5', accent: '#DC7609' },
  minor: { text: '#7A5A00', tint: '#FEF4C7', accent: '#E8A00C' },
  success: { text: '#06703F', tint: '#DDF6E6', accent: '#12945A' },
  info: { text: '#0A5FB4', tint: '#E1EFFC', accent: '#2B83DB' },
  neutral: { text: '#454E5A', tint: '#E9ECF0', accent: '#98A2B0' },
} as const;

export type Tone = keyof typeof tones;

export const foregrounds = {
  default: colors.text,
  secondary: colors.textSecondary,
  inverse: colors.textInverse,
  primary: colors.primary,
  critical: tones.critical.text,
  major: tones.major.text,
  minor: tones.minor.text,
  success: tones.success.text,
  info: tones.info.text,
  neutral: tones.neutral.text,
} as const;

export type Foreground = keyof typeof foregrounds;

export const avatarColors = [
  '#0A5FB4',
  '#0E7C86',
  '#6941C6',
  '#A84308',
  '#06703F',
  '#A3266F',
] as const;

export const gradients = {
  page: {
    direction: 'vertical',
    stops: ['#DFE9F4', '#EBF0F6', '#F1F4F7', '#F0F4F3', colors.pageBottom],
  },
  hero: { direction: 'diagonal', stops: ['#0F6FCB', '#0A5AAC', '#0B3F80'] },
  action: { direction: 'diagonal', stops: ['#1C8AEB', '#0A5AB0'] },
  photo: { direction: 'diagonal', stops: ['#B4C7DD', '#7E95B2'] },
} as const;

export const spacing = {
  none: 0,
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export type Spacing = keyof typeof spacing;

export const radii = {
  sm: 8,
  md: 12,
  control: 14,
  button: 16,
  card: 20,
  bar: 24,
  pill: 999,
} as const;

export const sizes = {
  touchTarget: 48,
  input: 50,
  button: 54,
  createButton: 58,
} as const;

export const shadows = {
  card: '0px 1px 2px rgba(16, 24, 40, 0.05), 0px 6px 18px rgba(16, 24, 40, 0.06)',
  chip: '0px 1px 3px rgba(16, 24, 40, 0.08)',
  bar: '0px -1px 3px rgba(16, 24, 40, 0.05), 0px -6px 24px rgba(16, 24, 40, 0.1)',
  primary: '0px 6px 16px rgba(10, 95, 180, 0.24)',
  floating: '0px 10px 24px rgba(0, 60, 110, 0.28)',
} as const;

export const fonts = {
  regular: 'Lato-Regular',
  bold: 'Lato-Bold',
  black: 'Lato-Black',
} as const;

export const typography = {
  title: { fontFamily: fonts.black, fontSize: 27, lineHeight: 33 },
  metric: { fontFamily: fonts.black, fontSize: 24, lineHeight: 29 },
  heading: { fontFamily: fonts.black, fontSize: 21, lineHeight: 26 },
  section: { fontFamily: fonts.black, fontSize: 18, lineHeight: 23 },
  cardTitle: { fontFamily: fonts.black, fontSize: 16, lineHeight: 21 },
  rowTitle: { fontFamily: fonts.black, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  value: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 19 },
  link: { fontFamily: fonts.black, fontSize: 14, lineHeight: 19 },
  label: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
  badge: { fontFamily: fonts.black, fontSize: 12, lineHeight: 16 },
  // No line height: iOS misaligns single-line inputs that have one.
  input: { fontFamily: fonts.bold, fontSize: 16 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const surfaces = {
  card: {
    backgroundColor: colors.card,
    borderColor: colors.cardBorder,
    borderRadius: radii.card,
    borderWidth: 1,
    boxShadow: shadows.card,
  },
  bar: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.bar,
    borderTopRightRadius: radii.bar,
    boxShadow: shadows.bar,
  },
} as const;
