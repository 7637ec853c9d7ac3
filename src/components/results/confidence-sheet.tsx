import type { ReactNode } from 'react'
import type { Fact } from '@/components/ui/fact-list'
import type { ConfidenceLabel, WeekCheck } from '@/domain/comparison/confidence'
import type { MetricComparison } from '@/domain/comparison/metric-comparison'
import type { Metric } from '@/domain/health/series'
import CalendarCheck from 'lucide-react-native/icons/calendar-check'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import CalendarSearch from 'lucide-react-native/icons/calendar-search'
import Scale from 'lucide-react-native/icons/scale'
import { AppText } from '@/components/ui/app-text'
import { FactList } from '@/components/ui/fact-list'
import { Sheet } from '@/components/ui/sheet'
import { MIN_DAY_COUNT } from '@/domain/comparison/confidence'
import { formatCount } from '@/domain/plural'
import { getConfidenceBadge, METRIC_STYLES } from './metric-styles'

interface ConfidenceSheetProps {
  comparison: MetricComparison
  isVisible: boolean
  onClose: () => void
}

const LABEL_EXPLANATIONS: Record<ConfidenceLabel, string> = {
  probable: 'The gap between your target and off weeks is bigger than your day-to-day ups and downs would usually make. That doesn’t tell you what caused it.',
  below_threshold: 'The gap between your target and off weeks is small enough for your day-to-day ups and downs to explain. There may be no difference, or one too small to see yet.',
  needs_data: `With fewer than ${MIN_DAY_COUNT} days on either side, one bad night can swing an average. Afterheat waits rather than show you a trend that isn’t there.`,
}

const WEEK_CHECK_FACTS: Record<WeekCheck, Fact> = {
  holds: {
    icon: CalendarCheck,
    tone: 'success',
    title: 'It holds week by week',
    text: 'Days in a row tend to be alike, so Afterheat checks again with one average per week. The gap passed that second check.',
  },
  does_not_hold: {
    icon: CalendarSearch,
    tone: 'warning',
    title: 'It does not hold week by week yet',
    text: 'Days in a row tend to be alike, so Afterheat checks again with one average per week. The gap didn’t pass: a few unusual weeks could explain it.',
  },
  not_interleaved: {
    icon: CalendarClock,
    tone: 'warning',
    title: 'This could be a change over time',
    text: 'Your target weeks all come before your off weeks, or all after. Anything else that changed in between would look the same.',
  },
}

const METRIC_EXPLANATIONS: Record<Metric, Pick<Fact, 'title' | 'text'>> = {
  hrv: { title: 'Higher HRV counts as better', text: 'Heart rate variability is how much the time between your heartbeats varies overnight.' },
  rhr: { title: 'A lower resting heart rate counts as better', text: 'It is your wearable’s own figure for each day.' },
  sleep: { title: 'More sleep counts as better', text: 'It is your time asleep each night, without naps or time awake in bed.' },
}

export function ConfidenceSheet({ comparison: { metric, label, weekCheck, targetN, offN }, ...sheet }: ConfidenceSheetProps): ReactNode {
  const facts: Fact[] = [
    ...(weekCheck ? [WEEK_CHECK_FACTS[weekCheck]] : []),
    {
      icon: Scale,
      tone: 'secondary',
      title: `${formatCount(targetN, 'target-week day')}, ${formatCount(offN, 'off-week day')}`,
      text: 'A finished week counts from the day after its first session through Sunday, on the days with a reading.',
    },
    { ...METRIC_STYLES[metric], ...METRIC_EXPLANATIONS[metric] },
  ]
  return (
    <Sheet {...sheet} title={getConfidenceBadge({ label, weekCheck }).label}>
      <AppText>{LABEL_EXPLANATIONS[label]}</AppText>
      <FactList facts={facts} />
    </Sheet>
  )
}
