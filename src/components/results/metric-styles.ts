import type { IconComponent } from '@/components/ui/icon'
import type { ConfidenceLabel, WeekCheck } from '@/domain/comparison/confidence'
import type { Metric } from '@/domain/health/series'
import type { Tone } from '@/theme'
import Activity from 'lucide-react-native/icons/activity'
import Heart from 'lucide-react-native/icons/heart'
import Moon from 'lucide-react-native/icons/moon'

export const METRIC_STYLES: Record<Metric, { icon: IconComponent, tone: Tone }> = {
  hrv: { icon: Activity, tone: 'hot' },
  rhr: { icon: Heart, tone: 'hot' },
  sleep: { icon: Moon, tone: 'sleep' },
}

interface ConfidenceBadge {
  label: string
  tone: Tone
}

const CONFIDENCE_BADGES: Record<ConfidenceLabel, ConfidenceBadge> = {
  probable: { label: 'Signal probable', tone: 'success' },
  below_threshold: { label: 'Below threshold', tone: 'secondary' },
  needs_data: { label: 'Needs more data', tone: 'warning' },
}

/** A probable signal is green only once it holds week by week, because the label alone passes too often. */
export function getConfidenceBadge({ label, weekCheck }: { label: ConfidenceLabel, weekCheck: WeekCheck | null }): ConfidenceBadge {
  return label === 'probable' && weekCheck !== 'holds' ? { ...CONFIDENCE_BADGES.probable, tone: 'secondary' } : CONFIDENCE_BADGES[label]
}
