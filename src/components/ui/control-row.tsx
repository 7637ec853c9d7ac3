import type { PropsWithChildren, ReactNode } from 'react'
import type { RowLabelProps } from './list'
import { StyleSheet, View } from 'react-native'
import { spacing } from '@/theme'
import { AppText } from './app-text'
import { FieldError } from './field-error'
import { Column, Row } from './layout'
import { listStyles, RowIcon } from './list'

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', columnGap: spacing.xs, rowGap: spacing.xs, paddingRight: spacing.md, justifyContent: 'flex-end' },
  label: { flexGrow: 1, flexShrink: 1 },
})

/** A list row with a wide control, which moves below the label when both do not fit. */
export function ControlRow({ title, subtitle, icon, tone, error, children }: PropsWithChildren<RowLabelProps & { error?: string }>): ReactNode {
  return (
    <View>
      <View style={[listStyles.row, styles.row]}>
        <Row gap="md" style={styles.label}>
          <RowIcon icon={icon} tone={tone} />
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
