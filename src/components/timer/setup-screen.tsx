import type { ReactNode } from 'react'
import type { WeeklyGoal } from '@/domain/protocols/weekly-goal'
import type { TimerPlan } from '@/domain/timer/timer-plan'
import BellRing from 'lucide-react-native/icons/bell-ring'
import Play from 'lucide-react-native/icons/play'
import X from 'lucide-react-native/icons/x'
import { useState } from 'react'
import { AppText } from '@/components/ui/app-text'
import { Banner } from '@/components/ui/banner'
import { Button, IconButton } from '@/components/ui/button'
import { Screen } from '@/components/ui/screen'
import { getCurrentGoal, PROTOCOL_NAMES } from '@/domain/protocols/weekly-goal'
import { createDefaultPlan } from '@/domain/timer/timer-plan'
import { useLogbook } from '@/hooks/use-logbook'
import { useTimer } from '@/hooks/use-timer'
import { useToday } from '@/hooks/use-today'
import { navigateBack } from '@/lib/navigate-back'
import { trySave } from '@/lib/try-save'
import { AlarmWarning } from './alarm-warning'
import { PlanFields } from './plan-fields'
import { ReadinessNotice } from './readiness-notice'
import { TimerDial } from './timer-dial'

const DIAL_SIZE_RANGE = { min: 160, max: 240 }

function getDialCaption(goal: WeeklyGoal): string {
  if (goal.protocolKey === 'ramp')
    return `Ramp week ${goal.rampWeek}`
  return goal.protocolKey === 'totonou' ? `Totonou · ${goal.sets} sets` : PROTOCOL_NAMES[goal.protocolKey]
}

export function SetupScreen(): ReactNode {
  const goal = getCurrentGoal(useLogbook(state => state.logbook.enrollments), useToday())
  const defaultPlan = createDefaultPlan(goal, useTimer(state => state.lastTempF))
  const permission = useTimer(state => state.permission)
  const startTimer = useTimer(state => state.startTimer)
  const [changes, setChanges] = useState<Partial<TimerPlan>>({})
  const plan = { ...defaultPlan, ...changes }
  const changePlan = (newChanges: Partial<TimerPlan>): void => setChanges({ ...changes, ...newChanges })

  return (
    <Screen
      title="New session"
      headerLeft={<IconButton icon={X} label="Close" onPress={navigateBack} />}
      footer={<Button title="Start" icon={Play} onPress={() => trySave(() => startTimer(goal.protocolKey, plan))} />}
    >
      <AlarmWarning />
      {permission === 'undetermined' && (
        <Banner icon={BellRing} tone="hot" message="When you start, your phone asks to allow alerts. Allow them so the alarm rings while it’s locked." />
      )}
      <ReadinessNotice protocolHotMinutes={defaultPlan.hotMinutes} hotMinutes={plan.hotMinutes} onChangeHotMinutes={hotMinutes => changePlan({ hotMinutes })} />
      <TimerDial seconds={plan.hotMinutes * 60} fraction={1} tone="hot" sizeRange={DIAL_SIZE_RANGE} caption={getDialCaption(goal)} />
      <PlanFields plan={plan} defaultPlan={defaultPlan} onChange={changePlan} />
      <AppText variant="caption" color="secondary" align="center">Drink water, skip alcohol, and step out if you feel unwell.</AppText>
    </Screen>
  )
}
