import type { ReactNode } from 'react'
import type { IconComponent } from './icon'
import type { TouchableProps } from './touchable'
import type { ColorName, Theme } from '@/theme'
import { ActivityIndicator, StyleSheet } from 'react-native'
import { useTheme } from '@/hooks/use-theme'
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme'
import { AppText } from './app-text'
import { Icon } from './icon'
import { Touchable } from './touchable'

type ButtonVariant = 'primary' | 'secondary' | 'ghost' | 'danger'

interface ButtonProps extends TouchableProps {
  title: string
  icon?: IconComponent
  variant?: ButtonVariant
  isCompact?: boolean
  isLoading?: boolean
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm, borderRadius: radius.pill, paddingVertical: spacing.sm, paddingHorizontal: spacing.lg },
  regular: { minHeight: 52 },
  iconButton: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
})

const LABEL_COLORS: Record<ButtonVariant, ColorName> = { primary: 'inverse', secondary: 'text', ghost: 'text', danger: 'danger' }

function getBackgroundColor(variant: ButtonVariant, { colors, tints }: Theme): string {
  return { primary: colors.text, secondary: tints.secondary, ghost: 'transparent', danger: tints.danger }[variant]
}

export function Button({ title, icon, variant = 'primary', isCompact = false, isLoading = false, disabled, style, ...props }: ButtonProps): ReactNode {
  const theme = useTheme()
  const color = LABEL_COLORS[variant]
  return (
    <Touchable
      aria-label={title}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.button, !isCompact && styles.regular, { backgroundColor: getBackgroundColor(variant, theme) }, style]}
      {...props}
    >
      {isLoading ? <ActivityIndicator aria-hidden color={theme.colors[color]} /> : icon && <Icon icon={icon} size={18} color={color} />}
      <AppText variant={isCompact ? 'smallStrong' : 'bodyStrong'} color={color} align="center">{title}</AppText>
    </Touchable>
  )
}

export function IconButton({ icon, label, style, ...props }: TouchableProps & { icon: IconComponent, label: string }): ReactNode {
  const { tints } = useTheme()
  return (
    <Touchable aria-label={label} style={[styles.iconButton, { backgroundColor: tints.secondary }, style]} {...props}>
      <Icon icon={icon} />
    </Touchable>
  )
}
