import type { ReactNode } from 'react'
import type { Fact } from '@/components/ui/fact-list'
import type { SheetProps } from '@/components/ui/sheet'
import type { Readiness } from '@/domain/readiness/readiness'
import type { ReadinessInput } from '@/domain/readiness/readiness-inputs'
import Activity from 'lucide-react-native/icons/activity'
import Flame from 'lucide-react-native/icons/flame'
import Heart from 'lucide-react-native/icons/heart'
import Moon from 'lucide-react-native/icons/moon'
import { AppText } from '@/components/ui/app-text'
import { FactList } from '@/components/ui/fact-list'
import { Sheet } from '@/components/ui/sheet'
import { READINESS_LIMITS } from '@/domain/readiness/readiness'
import { BASELINE_DAYS } from '@/domain/readiness/readiness-inputs'

function describeBaseline(input: ReadinessInput | null, unit: string): string {
  if (!input)
    return 'There is none today. Some wearables never share it, and the call then uses the rest.'
  if (input.baseline === null)
    return `It counts once this wearable has ${BASELINE_DAYS.min} earlier days in the last ${BASELINE_DAYS.max}.`
  return `Your usual week is ${Math.round(input.baseline)} ${unit}.`
}

function listFacts({ inputs }: Readiness): Fact[] {
  const { hrvDropPercent, sleepScore, rhrRiseBpm } = READINESS_LIMITS
  return [
    {
      icon: Activity,
      tone: 'hot',
      title: 'Heart rate variability (HRV)',
      text: `Go gentle from ${hrvDropPercent.gentle}% below your usual week, Skip at more than ${hrvDropPercent.skip}% below. ${describeBaseline(inputs.hrv, 'ms')}`,
    },
    { icon: Moon, tone: 'sleep', title: 'Last night’s sleep', text: `Go gentle with a score under ${sleepScore.gentle}, Skip under ${sleepScore.skip}.` },
    {
      icon: Heart,
      tone: 'hot',
      title: 'Resting heart rate',
      text: `Skip at more than ${rhrRiseBpm.skip} bpm above your usual week. ${describeBaseline(inputs.rhr, 'bpm')}`,
    },
    { icon: Flame, tone: 'hot', title: 'Banked heat', text: 'Go gentle once your last 7 days hold your protocol’s weekly hot minutes.' },
  ]
}

export function ReadinessSheet({ readiness, ...sheetProps }: Omit<SheetProps, 'title'> & { readiness: Readiness }): ReactNode {
  return (
    <Sheet title="How the call is made" {...sheetProps}>
      <AppText variant="small">
        {`Four checks each morning, and the most cautious one decides. Your usual week is your own average over the ${BASELINE_DAYS.max} days before today.`}
      </AppText>
      <FactList facts={listFacts(readiness)} />
      <AppText variant="caption" color="secondary">“Go hot” is not medical clearance. Skip when you are ill, and leave if you feel unwell.</AppText>
    </Sheet>
  )
}
