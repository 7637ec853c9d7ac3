import type { ReactNode } from 'react'
import type { TextProps, TextStyle } from 'react-native'
import type { ColorName, TextVariant } from '@/theme'
import { Text } from 'react-native'
import { useTheme } from '@/hooks/use-theme'
import { textVariants } from '@/theme'

interface AppTextProps extends TextProps {
  variant?: TextVariant
  color?: ColorName
  align?: TextStyle['textAlign']
  /** Gives all digits one width. Inter also widens hyphens then, so prose does without it. */
  isTabular?: boolean
}

/** Large variants grow less, as in the platforms' own text styles, so that long words still fit a line. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { display: 1.4, title: 1.5, heading: 1.6 }

export function AppText({ variant = 'body', color = 'text', align, isTabular = false, style, ...props }: AppTextProps): ReactNode {
  const { colors } = useTheme()
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[textVariants[variant], { color: colors[color], textAlign: align, flexShrink: 1 }, isTabular && { fontVariant: ['tabular-nums'] }, style]}
      {...props}
    />
  )
}
