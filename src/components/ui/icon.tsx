import type Flame from 'lucide-react-native/icons/flame'
import type { ReactNode } from 'react'
import type { ColorName, Tone } from '@/theme'
import { View } from 'react-native'
import { useTheme } from '@/hooks/use-theme'

export type IconComponent = typeof Flame

/** A decorative icon; the text or label beside it carries the meaning. */
export function Icon({ icon: Glyph, size = 20, color = 'text' }: { icon: IconComponent, size?: number, color?: ColorName }): ReactNode {
  const { colors } = useTheme()
  return <View aria-hidden><Glyph size={size} color={colors[color]} /></View>
}

export function IconCircle({ icon, tone = 'secondary', size = 40 }: { icon: IconComponent, tone?: Tone, size?: number }): ReactNode {
  const { tints } = useTheme()
  return (
    <View style={{ width: size, height: size, borderRadius: size / 2, backgroundColor: tints[tone], alignItems: 'center', justifyContent: 'center' }}>
      <Icon icon={icon} size={size / 2} color={tone} />
    </View>
  )
}
