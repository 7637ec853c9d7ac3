import type { IconComponent } from '@/components/ui/icon'
import type { Readiness, ReadinessCall } from '@/domain/readiness/readiness'
import type { HealthAccess } from '@/hooks/use-health-access'
import type { Tone } from '@/theme'
import Feather from 'lucide-react-native/icons/feather'
import Flame from 'lucide-react-native/icons/flame'
import Hourglass from 'lucide-react-native/icons/hourglass'
import Moon from 'lucide-react-native/icons/moon'
import Watch from 'lucide-react-native/icons/watch'
import { BASELINE_DAYS } from '@/domain/readiness/readiness-inputs'
import { CALL_ADVICE, CALL_LABELS, describeCall } from '@/domain/readiness/readiness-text'

export interface ReadinessSummary {
  title: string
  message: string
  icon: IconComponent
  tone: Tone
}

const CALL_STYLES: Record<ReadinessCall, Pick<ReadinessSummary, 'icon' | 'tone'>> = {
  go_hot: { icon: Flame, tone: 'hot' },
  go_gentle: { icon: Feather, tone: 'cold' },
  skip: { icon: Moon, tone: 'sleep' },
}

const NO_MORNING_DATA = { title: 'No morning data: sync your wearable', icon: Watch, tone: 'secondary' } as const

const NO_DATA_SUMMARIES: Record<HealthAccess, ReadinessSummary> = {
  reading: { title: 'Checking this morning’s data', message: 'Your call appears as soon as last night is read.', icon: Hourglass, tone: 'secondary' },
  blocked: { ...NO_MORNING_DATA, message: 'Your call appears once Afterheat can read your health data.' },
  readable: { ...NO_MORNING_DATA, message: 'Open your wearable’s app so it can sync, then pull down here to refresh.' },
}

const NO_BASELINE_SUMMARY: ReadinessSummary = {
  title: 'No call yet',
  message: `A call needs last night’s sleep, or heart readings from ${BASELINE_DAYS.min} of the last ${BASELINE_DAYS.max} days. Keep wearing your device overnight.`,
  icon: Hourglass,
  tone: 'secondary',
}

/** Returns the call with its reason, or the reason for giving none with a next step. */
export function getReadinessSummary(readiness: Readiness, access: HealthAccess): ReadinessSummary {
  const { call, hasMorningData } = readiness
  if (call)
    return { ...CALL_STYLES[call], title: CALL_LABELS[call], message: `${describeCall(readiness)} ${CALL_ADVICE[call]}` }
  return hasMorningData ? NO_BASELINE_SUMMARY : NO_DATA_SUMMARIES[access]
}
