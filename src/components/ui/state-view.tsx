import type { PropsWithChildren, ReactNode } from 'react'
import type { IconComponent } from './icon'
import type { Tone } from '@/theme'
import { ActivityIndicator, StyleSheet } from 'react-native'
import { useTheme } from '@/hooks/use-theme'
import { spacing } from '@/theme'
import { AppText } from './app-text'
import { IconCircle } from './icon'
import { Column } from './layout'

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingVertical: spacing.xxl, paddingHorizontal: spacing.lg },
})

/** An empty or error state. The children are its next steps. */
export function StateView({ icon, tone, title, message, children }: PropsWithChildren<{ icon: IconComponent, tone?: Tone, title?: string, message: string }>): ReactNode {
  return (
    <Column gap="lg" align="center" justify="center" style={styles.container}>
      <IconCircle icon={icon} tone={tone} size={72} />
      <Column gap="sm">
        {title !== undefined && <AppText role="heading" variant="heading" align="center">{title}</AppText>}
        <AppText color="secondary" align="center">{message}</AppText>
      </Column>
      {children}
    </Column>
  )
}

export function LoadingView({ message }: { message: string }): ReactNode {
  const { colors } = useTheme()
  return (
    <Column gap="lg" align="center" justify="center" style={styles.container}>
      <ActivityIndicator aria-label={message} size="large" color={colors.secondary} />
      <AppText color="secondary" align="center">{message}</AppText>
    </Column>
  )
}
