import type { ReactNode } from 'react'
import type { Tone } from '@/theme'
import { View } from 'react-native'
import { useTheme } from '@/hooks/use-theme'
import { radius, spacing } from '@/theme'
import { AppText } from './app-text'

export function Badge({ label, tone = 'secondary' }: { label: string, tone?: Tone }): ReactNode {
  const { tints } = useTheme()
  return (
    <View style={{ backgroundColor: tints[tone], borderRadius: radius.pill, paddingHorizontal: 10, paddingVertical: spacing.xs, flexShrink: 1 }}>
      <AppText variant="captionStrong" color={tone}>{label}</AppText>
    </View>
  )
}
