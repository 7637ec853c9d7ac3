import type { PropsWithChildren, ReactNode } from 'react'
import type { RowLabelProps } from './list'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { spacing } from '@/theme'
import { AppText } from './app-text'
import { FieldError } from './field-error'
import { IconCircle } from './icon'
import { Column, Row } from './layout'
import { listStyles } from './list'

/** Below this width, in points at the default text size, the icon gives its space to the label. */
const MIN_WIDTH_WITH_ICON = 370

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.xs, justifyContent: 'flex-end' },
  label: { flexGrow: 1, flexShrink: 1 },
})

/** A list row with a wide control, which moves below the label when both do not fit. */
export function ControlRow({ title, subtitle, icon, tone, error, children }: PropsWithChildren<RowLabelProps & { error?: string }>): ReactNode {
  const { width, fontScale } = useWindowDimensions()
  return (
    <View>
      <View style={[listStyles.row, styles.row]}>
        <Row gap="md" style={styles.label}>
          {icon && width / fontScale >= MIN_WIDTH_WITH_ICON && <IconCircle icon={icon} tone={tone} size={36} />}
          <Column style={styles.label}>
            <AppText variant="bodyStrong">{title}</AppText>
            {subtitle !== undefined && <AppText variant="caption" color="secondary">{subtitle}</AppText>}
          </Column>
        </Row>
        {children}
      </View>
      <FieldError message={error} isInList />
    </View>
  )
}
