import type { ReactNode } from 'react'
import type { FlexStyle, ViewProps } from 'react-native'
import { View } from 'react-native'
import { useTheme } from '@/hooks/use-theme'
import { spacing } from '@/theme'

interface LayoutProps extends ViewProps {
  gap?: keyof typeof spacing
  align?: FlexStyle['alignItems']
  justify?: FlexStyle['justifyContent']
  /** Takes the remaining space of the parent. */
  fill?: boolean
}

export function Column({ gap, align, justify, fill = false, style, ...props }: LayoutProps): ReactNode {
  return <View style={[{ gap: gap && spacing[gap], alignItems: align, justifyContent: justify }, fill && { flex: 1 }, style]} {...props} />
}

export function Row({ wrap = false, align = 'center', style, ...props }: LayoutProps & { wrap?: boolean }): ReactNode {
  return <Column align={align} style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]} {...props} />
}

export function Divider(): ReactNode {
  const { colors } = useTheme()
  return <View style={{ height: 1, backgroundColor: colors.border }} />
}
