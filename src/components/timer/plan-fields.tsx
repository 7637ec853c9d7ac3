import type { ReactNode } from 'react'
import type { TimerPlan } from '@/domain/timer/timer-plan'
import { SESSION_LIMITS } from '@contracts/records'
import Thermometer from 'lucide-react-native/icons/thermometer'
import TimerIcon from 'lucide-react-native/icons/timer'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { AppText } from '@/components/ui/app-text'
import { Card } from '@/components/ui/card'
import { Icon } from '@/components/ui/icon'
import { Row } from '@/components/ui/layout'
import { SwitchRow } from '@/components/ui/list'
import { Stepper } from '@/components/ui/stepper'
import { convertFromFahrenheit, convertToFahrenheit, getTemperatureRange } from '@/domain/temperature'
import { DEFAULT_COLD_MINUTES, LONG_HOT_BLOCK_MINUTES } from '@/domain/timer/timer-plan'
import { useProfile } from '@/hooks/use-logbook'
import { spacing } from '@/theme'
import { BLOCK_STYLES } from './block-styles'

interface PlanFieldsProps {
  plan: TimerPlan
  defaultPlan: TimerPlan
  onChange: (changes: Partial<TimerPlan>) => void
}

/** The switch removes the cold block, so its stepper stops at 1. */
const COLD_RANGE = { ...SESSION_LIMITS.coldMinutesPerSet, min: 1 }

function LongHotWarning(): ReactNode {
  return (
    <Row role="alert" gap="sm" style={{ paddingHorizontal: spacing.lg, paddingVertical: spacing.sm }}>
      <Icon icon={TriangleAlert} size={18} color="warning" />
      <AppText variant="small" color="warning">{`More than ${LONG_HOT_BLOCK_MINUTES} minutes at once raises the risk of overheating.`}</AppText>
    </Row>
  )
}

export function PlanFields({ plan, defaultPlan, onChange }: PlanFieldsProps): ReactNode {
  const { unit } = useProfile()
  const hasSets = plan.sets > 1
  const minuteProps = { unit: 'min', subtitle: hasSets ? 'Each set' : undefined }

  return (
    <>
      <Card isList>
        <Stepper title="Hot" {...BLOCK_STYLES.hot} {...minuteProps} range={SESSION_LIMITS.hotMinutesPerSet} value={plan.hotMinutes} onChange={hotMinutes => onChange({ hotMinutes })} />
        <Stepper
          title="Temperature"
          icon={Thermometer}
          tone="hot"
          unit={`°${unit}`}
          range={getTemperatureRange(unit)}
          value={convertFromFahrenheit(plan.tempF, unit)}
          onChange={degrees => onChange({ tempF: convertToFahrenheit(degrees, unit) })}
        />
        {plan.hotMinutes > LONG_HOT_BLOCK_MINUTES && <LongHotWarning />}
      </Card>
      <Card isList>
        <SwitchRow
          title="Cold plunge"
          {...BLOCK_STYLES.cold}
          value={plan.coldMinutes > 0}
          onValueChange={isOn => onChange({ coldMinutes: isOn ? defaultPlan.coldMinutes || DEFAULT_COLD_MINUTES : 0 })}
        />
        {plan.coldMinutes > 0 && (
          <Stepper title="Cold" icon={TimerIcon} tone="cold" {...minuteProps} range={COLD_RANGE} value={plan.coldMinutes} onChange={coldMinutes => onChange({ coldMinutes })} />
        )}
        {hasSets && (
          <Stepper title="Rest" {...BLOCK_STYLES.rest} {...minuteProps} range={SESSION_LIMITS.restMinutesPerSet} value={plan.restMinutes} onChange={restMinutes => onChange({ restMinutes })} />
        )}
      </Card>
    </>
  )
}
