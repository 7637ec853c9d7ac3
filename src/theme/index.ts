import type { TextStyle } from 'react-native'

const darkColors = {
  background: '#000000',
  card: '#18181B',
  control: '#27272A',
  border: '#27272A',
  borderStrong: '#71717A',
  scrim: '#000000B3',
  text: '#FFFFFF',
  secondary: '#A1A1AA',
  inverse: '#09090B',
  hot: '#FB923C',
  cold: '#60A5FA',
  sleep: '#A78BFA',
  success: '#34D399',
  warning: '#FBBF24',
  danger: '#F87171',
}

export type ColorName = keyof typeof darkColors

/** The colors that carry meaning. Each has a tint, which is its background in badges and icon circles. */
export type Tone = Extract<ColorName, 'secondary' | 'hot' | 'cold' | 'sleep' | 'success' | 'warning' | 'danger'>

export interface Theme {
  isDark: boolean
  colors: Record<ColorName, string>
  tints: Record<Tone, string>
}

export const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  tints: { secondary: '#27272A', hot: '#38291F', cold: '#222C3A', sleep: '#2C283A', success: '#1C322D', warning: '#382F1C', danger: '#372427' },
}

export const lightTheme: Theme = {
  isDark: false,
  colors: {
    background: '#F7F7F8',
    card: '#FFFFFF',
    control: '#F4F4F5',
    border: '#E4E4E7',
    borderStrong: '#8A8A93',
    scrim: '#09090B66',
    text: '#09090B',
    secondary: '#52525B',
    inverse: '#FFFFFF',
    hot: '#C2410C',
    cold: '#2563EB',
    sleep: '#6D28D9',
    success: '#047857',
    warning: '#B45309',
    danger: '#B91C1C',
  },
  tints: { secondary: '#EAEAEC', hot: '#FDEEE5', cold: '#EAF1FE', sleep: '#EFE8FC', success: '#DFF3EA', warning: '#FEF3DE', danger: '#FCE9E9' },
}

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const
export const radius = { control: 12, card: 16, sheet: 24, pill: 999 } as const
export const MIN_TOUCH_SIZE = 44

export const fonts = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const

export const textVariants = {
  display: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 40, letterSpacing: -0.8 },
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 32, letterSpacing: -0.5 },
  heading: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 28, letterSpacing: -0.3 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22, letterSpacing: -0.2 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  smallStrong: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>

export type TextVariant = keyof typeof textVariants
