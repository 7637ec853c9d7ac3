import type { ReactNode } from 'react'
import type { Plan } from '@/domain/billing/plans'
import { AppText } from '@/components/ui/app-text'
import { Badge } from '@/components/ui/badge'
import { Card } from '@/components/ui/card'
import { Column, Row } from '@/components/ui/layout'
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

export function PlanPicker({ plans, selectedPlan, disabled, onChange }: PlanPickerProps): ReactNode {
  const { colors } = useTheme()
  const savingPercent = getYearlySavingPercent(plans)
  return (
    <Column role="radiogroup" aria-label="Plan" gap="sm">
      {plans.map((plan) => {
        const isSelected = plan.productId === selectedPlan.productId
        return (
          <Touchable key={plan.productId} role="radio" aria-checked={isSelected} disabled={disabled} onPress={() => onChange(plan)}>
            <Card style={[{ paddingVertical: spacing.md }, isSelected && { borderColor: colors.text }]}>
              <Row gap="md">
                <RadioMark isSelected={isSelected} />
                <Column fill>
                  <AppText variant="bodyStrong">{PLAN_NAMES[plan.period]}</AppText>
                  <AppText variant="small" color="secondary">{`${plan.displayPrice} a ${plan.period}`}</AppText>
                </Column>
                {plan.period === 'year' && savingPercent !== null && <Badge label={`Save ${savingPercent}%`} tone="success" />}
              </Row>
            </Card>
          </Touchable>
        )
      })}
    </Column>
  )
}
