/** The one definition of the app's colours: `tailwind.config.js` makes a class of each name. */
export const LIGHT_COLORS = {
  brand: '#6BE6E0',
  /** Translucent: each of the brand field's concentric rings. */
  'brand-ring': '#FFFFFF1F',
  /** Translucent: controls that sit on the brand field. */
  'brand-control': '#FFFFFFA6',
  background: '#EDF5F5',
  surface: '#FFFFFF',
  foreground: '#0A1A1F',
  muted: '#53676D',
  border: '#E2ECEC',
  /** The edge of an input or a checkbox, at a contrast of 3:1 on `surface`. */
  outline: '#7F9398',
  accent: '#087782',
  success: '#0A7340',
  'success-fill': '#DCF6E5',
  'success-mark': '#17A45F',
  warning: '#875000',
  'warning-fill': '#FFF0CB',
  'warning-mark': '#E08A00',
  danger: '#B92B25',
  'danger-fill': '#FFE5E2',
  'danger-mark': '#E5483F',
  'avatar-1': '#FFE2CE',
  'avatar-2': '#E4DEFF',
  'avatar-3': '#D5EBFF',
  'avatar-4': '#FFDDEC',
  'avatar-5': '#E6F3C8',
  'avatar-6': '#CDF4F1',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;

export const DARK_COLORS: Colors = {
  brand: '#0C3B40',
  'brand-ring': '#6BE6E00A',
  'brand-control': '#FFFFFF1F',
  background: '#071316',
  surface: '#122227',
  foreground: '#EAF6F6',
  muted: '#9AB0B5',
  border: '#22363C',
  outline: '#5F777D',
  accent: '#6BE6E0',
  success: '#6FDDA0',
  'success-fill': '#12382A',
  'success-mark': '#3CCB84',
  warning: '#FFC766',
  'warning-fill': '#3D2E10',
  'warning-mark': '#F5A623',
  danger: '#FF9A92',
  'danger-fill': '#43201F',
  'danger-mark': '#F4665D',
  'avatar-1': '#4A3020',
  'avatar-2': '#332D57',
  'avatar-3': '#1C3A55',
  'avatar-4': '#4C2538',
  'avatar-5': '#333F1B',
  'avatar-6': '#14464A',
};

export const FONT_FAMILIES = {
  regular: 'Roboto_400Regular',
  medium: 'Roboto_500Medium',
  bold: 'Roboto_700Bold',
  black: 'Roboto_900Black',
} as const;
