import type { ReactNode } from 'react'
import type { Plan } from '@/domain/billing/plans'
import { StyleSheet, useWindowDimensions } from 'react-native'
import { AppText } from '@/components/ui/app-text'
import { Card } from '@/components/ui/card'
import { Row } from '@/components/ui/layout'
import { RadioMark } from '@/components/ui/radio'
import { Touchable } from '@/components/ui/touchable'
import { getYearlySavingPercent } from '@/domain/billing/plans'
import { useTheme } from '@/hooks/use-theme'
import { spacing } from '@/theme'
import { PLAN_NAMES } from './plan-names'

interface PlanPickerProps {
  plans: readonly Plan[]
  selectedPlan: Plan
  disabled: boolean
  onChange: (plan: Plan) => void
}

/** At a large text size two options no longer fit a row, and wrap. */
const MIN_OPTION_WIDTH = 136

const styles = StyleSheet.create({
  option: { flex: 1 },
  card: { flexGrow: 1, gap: 0, paddingVertical: spacing.md },
})

export function PlanPicker({ plans, selectedPlan, disabled, onChange }: PlanPickerProps): ReactNode {
  const { colors } = useTheme()
  const { fontScale } = useWindowDimensions()
  const savingPercent = getYearlySavingPercent(plans)
  return (
    <Row role="radiogroup" aria-label="Plan" gap="sm" align="stretch" wrap>
      {plans.map((plan) => {
        const isSelected = plan.productId === selectedPlan.productId
        return (
          <Touchable
            key={plan.productId}
            role="radio"
            aria-checked={isSelected}
            disabled={disabled}
            style={[styles.option, { minWidth: MIN_OPTION_WIDTH * fontScale }]}
            onPress={() => onChange(plan)}
          >
            <Card style={[styles.card, isSelected && { borderColor: colors.text }]}>
              <Row gap="sm" justify="space-between">
                <AppText variant="smallStrong">{PLAN_NAMES[plan.period]}</AppText>
                <RadioMark isSelected={isSelected} />
              </Row>
              <AppText variant="heading">{plan.displayPrice}</AppText>
              <AppText variant="caption" color="secondary">
                {`a ${plan.period}`}
                {plan.period === 'year' && savingPercent !== null && <AppText variant="captionStrong" color="success">{` · Save ${savingPercent}%`}</AppText>}
              </AppText>
            </Card>
          </Touchable>
        )
      })}
    </Row>
  )
}
