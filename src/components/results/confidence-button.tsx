import type { ReactNode } from 'react'
import type { MetricComparison } from '@/domain/comparison/metric-comparison'
import Info from 'lucide-react-native/icons/info'
import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { Badge } from '@/components/ui/badge'
import { Icon } from '@/components/ui/icon'
import { Touchable } from '@/components/ui/touchable'
import { METRIC_NAMES } from '@/domain/comparison/metric-text'
import { spacing } from '@/theme'
import { ConfidenceSheet } from './confidence-sheet'
import { getConfidenceBadge } from './metric-styles'

const styles = StyleSheet.create({
  // The negative margin keeps the 44-point target from making the title row taller.
  button: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginVertical: -spacing.sm, flexShrink: 1 },
})

/** The confidence label, which opens its explanation. */
export function ConfidenceButton({ comparison }: { comparison: MetricComparison }): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const badge = getConfidenceBadge(comparison)
  return (
    <>
      <Touchable aria-label={`${METRIC_NAMES[comparison.metric].title}: ${badge.label}`} accessibilityHint="Explains this label" onPress={() => setIsSheetOpen(true)} style={styles.button}>
        <Badge {...badge} />
        <Icon icon={Info} size={16} color="secondary" />
      </Touchable>
      <ConfidenceSheet comparison={comparison} isVisible={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  )
}
