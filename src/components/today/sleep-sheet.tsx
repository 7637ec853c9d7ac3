import type { ReactNode } from 'react'
import type { Fact } from '@/components/ui/fact-list'
import type { SheetProps } from '@/components/ui/sheet'
import type { ScoredNight, SleepPart } from '@/domain/sleep/sleep-score'
import BedDouble from 'lucide-react-native/icons/bed-double'
import Clock from 'lucide-react-native/icons/clock'
import Eye from 'lucide-react-native/icons/eye'
import Moon from 'lucide-react-native/icons/moon'
import Sparkles from 'lucide-react-native/icons/sparkles'
import { AppText } from '@/components/ui/app-text'
import { FactList } from '@/components/ui/fact-list'
import { Sheet } from '@/components/ui/sheet'
import { BEDTIME_NIGHTS } from '@/domain/sleep/bedtime-drift'
import { MAX_PART_POINTS, SLEEP_PARTS, SLEEP_TARGETS } from '@/domain/sleep/sleep-score'
import { SLEEP_PART_LABELS } from './sleep-part-text'

const EXPLANATIONS: Record<SleepPart, Pick<Fact, 'icon' | 'text'>> = {
  performance: { icon: Moon, text: `How long you slept. Full points at ${SLEEP_TARGETS.sleepMinutes / 60} hours.` },
  efficiency: { icon: BedDouble, text: `The share of the night you spent asleep. Full points at ${SLEEP_TARGETS.efficiencyPercent}%.` },
  restorative: { icon: Sparkles, text: `Deep and REM sleep as a share of your sleep. Full points at ${SLEEP_TARGETS.restorativePercent}%.` },
  bedtime: {
    icon: Clock,
    text: `When you fell asleep against your usual time over the last ${BEDTIME_NIGHTS.max} nights. Every ${SLEEP_TARGETS.driftMinutesPerPoint} minutes early or late costs a point.`,
  },
  interruptions: {
    icon: Eye,
    text: `How often you woke for 90 seconds or more. 3 to ${SLEEP_TARGETS.maxAwakenings} times is ordinary, and each one beyond costs ${SLEEP_TARGETS.pointsPerExtraAwakening} points.`,
  },
}

function createFact(part: SleepPart, points: number | null): Fact {
  const label = SLEEP_PART_LABELS[part]
  return { ...EXPLANATIONS[part], tone: 'sleep', title: points === null ? label : `${label} · ${points} of ${MAX_PART_POINTS}` }
}

export function SleepSheet({ lastNight, ...sheetProps }: Omit<SheetProps, 'title'> & { lastNight: ScoredNight | null }): ReactNode {
  return (
    <Sheet title="How sleep is scored" {...sheetProps}>
      <AppText variant="small">{`Five parts, each worth up to ${MAX_PART_POINTS} points, add up to your score.`}</AppText>
      <FactList facts={SLEEP_PARTS.map(part => createFact(part, lastNight && lastNight.score[part]))} />
      <AppText variant="caption" color="secondary">These are Afterheat’s targets, not a diagnosis. Wearables estimate sleep stages, and devices differ.</AppText>
    </Sheet>
  )
}
