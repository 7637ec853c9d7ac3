import type { IconComponent } from '@/components/ui/icon'
import type { ConfidenceLabel } from '@/domain/comparison/confidence'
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

export const CONFIDENCE_BADGES: Record<ConfidenceLabel, { label: string, tone: Tone }> = {
  probable: { label: 'Signal probable', tone: 'success' },
  below_threshold: { label: 'Below threshold', tone: 'secondary' },
  needs_data: { label: 'Needs more data', tone: 'warning' },
}
