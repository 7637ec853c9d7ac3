import type { PropsWithChildren, ReactNode } from 'react'
import type { IconComponent } from './icon'
import type { Tone } from '@/theme'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { StyleSheet, Switch, View } from 'react-native'
import { useRowLayout } from '@/hooks/use-row-layout'
import { useTheme } from '@/hooks/use-theme'
import { spacing } from '@/theme'
import { AppText } from './app-text'
import { Card } from './card'
import { Icon, IconCircle } from './icon'
import { Column } from './layout'
import { Touchable } from './touchable'

export interface RowLabelProps {
  title: string
  subtitle?: string
  icon?: IconComponent
  tone?: Tone
}

interface ListRowProps extends RowLabelProps {
  value?: string
  /** Replaces the chevron. */
  accessory?: ReactNode
  onPress?: () => void
  disabled?: boolean
}

export const listStyles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: 56, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  value: { maxWidth: '45%', textAlign: 'right' },
  caption: { paddingHorizontal: spacing.xs },
})

export function ListSection({ title, footer, children }: PropsWithChildren<{ title?: string, footer?: string }>): ReactNode {
  return (
    <Column gap="sm">
      {title !== undefined && <AppText role="heading" variant="smallStrong" color="secondary" style={listStyles.caption}>{title}</AppText>}
      <Card isList>{children}</Card>
      {footer !== undefined && <AppText variant="caption" color="secondary" style={listStyles.caption}>{footer}</AppText>}
    </Column>
  )
}

export function RowIcon({ icon, tone }: Pick<RowLabelProps, 'icon' | 'tone'>): ReactNode {
  const { hasIcon } = useRowLayout()
  return icon && hasIcon ? <IconCircle icon={icon} tone={tone} size={32} /> : null
}

export function RowLabel({ title, subtitle, icon, tone, children }: PropsWithChildren<RowLabelProps>): ReactNode {
  return (
    <>
      <RowIcon icon={icon} tone={tone} />
      <Column fill>
        <AppText variant="bodyStrong" color={tone === 'danger' ? 'danger' : 'text'}>{title}</AppText>
        {subtitle !== undefined && <AppText variant="small" color="secondary">{subtitle}</AppText>}
        {children}
      </Column>
    </>
  )
}

export function ListRow({ value, accessory, onPress, disabled, ...label }: ListRowProps): ReactNode {
  const { hasTwoColumns } = useRowLayout()
  const valueText = value !== undefined && <AppText variant="small" color="secondary" style={hasTwoColumns && listStyles.value}>{value}</AppText>
  const content = (
    <>
      <RowLabel {...label}>{!hasTwoColumns && valueText}</RowLabel>
      {hasTwoColumns && valueText}
      {accessory ?? (onPress && <Icon icon={ChevronRight} size={18} color="secondary" />)}
    </>
  )
  return onPress
    ? <Touchable onPress={onPress} disabled={disabled} style={listStyles.row}>{content}</Touchable>
    : <View style={listStyles.row}>{content}</View>
}

export function SwitchRow({ value, onValueChange, ...label }: RowLabelProps & { value: boolean, onValueChange: (value: boolean) => void }): ReactNode {
  const { colors } = useTheme()
  const activeColor = colors[label.tone && label.tone !== 'secondary' ? label.tone : 'success']
  return (
    <View style={listStyles.row}>
      <RowLabel {...label} />
      <Switch aria-label={label.title} value={value} onValueChange={onValueChange} trackColor={{ false: colors.borderStrong, true: activeColor }} thumbColor="#FFFFFF" hitSlop={spacing.md} />
    </View>
  )
}
