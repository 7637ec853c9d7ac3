import type { ReactNode } from 'react'
import type { ViewProps } from 'react-native'
import { StyleSheet, View } from 'react-native'
import { useTheme } from '@/hooks/use-theme'
import { radius, spacing } from '@/theme'

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, borderWidth: 1, overflow: 'hidden' },
  content: { padding: spacing.lg, gap: spacing.md },
  list: { paddingVertical: spacing.xs },
})

/** With `isList` the children are rows that bring their own padding. */
export function Card({ isList = false, style, ...props }: ViewProps & { isList?: boolean }): ReactNode {
  const { colors } = useTheme()
  return <View style={[styles.card, isList ? styles.list : styles.content, { backgroundColor: colors.card, borderColor: colors.border }, style]} {...props} />
}
