import type { ReactNode } from 'react'
import type { DateKey } from '@/domain/dates'
import type { HealthOrigin } from '@/domain/health/health-days'
import type { Metric } from '@/domain/health/series'
import { METRIC_STYLES } from '@/components/results/metric-styles'
import { AppText } from '@/components/ui/app-text'
import { ListRow, ListSection } from '@/components/ui/list'
import { addDays } from '@/domain/dates'
import { listLatestValues } from '@/domain/health/latest-values'
import { getSeriesName } from '@/domain/health/series'
import { useHealth } from '@/hooks/use-health'
import { useToday } from '@/hooks/use-today'
import { formatDuration, formatFullDate } from '@/lib/format'

const METRIC_ROWS: Record<Metric, { title: string, formatValue: (value: number) => string }> = {
  hrv: { title: 'HRV', formatValue: value => `${Math.round(value)} ms` },
  rhr: { title: 'Resting heart rate', formatValue: value => `${Math.round(value)} bpm` },
  sleep: { title: 'Sleep', formatValue: formatDuration },
}

function formatDeliveryDate(date: DateKey, today: DateKey): string {
  if (date === today)
    return 'Today'
  return date === addDays(today, -1) ? 'Yesterday' : formatFullDate(date)
}

/** Each metric's latest value from `origin`, with its date and the app that wrote it. */
export function LatestValuesSection({ origin }: { origin: HealthOrigin }): ReactNode {
  const days = useHealth(state => state.days)
  const today = useToday()
  return (
    <ListSection title="Last received">
      {listLatestValues(days, origin).map(({ metric, latest }) => {
        const { title, formatValue } = METRIC_ROWS[metric]
        const { icon, tone } = METRIC_STYLES[metric]
        return (
          <ListRow
            key={metric}
            title={title}
            icon={icon}
            tone={latest ? tone : 'secondary'}
            subtitle={latest ? `${formatDeliveryDate(latest.date, today)} · ${getSeriesName(latest.series)}` : 'Nothing yet'}
            accessory={latest && <AppText variant="bodyStrong" align="right" isTabular style={{ maxWidth: '40%' }}>{formatValue(latest.value)}</AppText>}
          />
        )
      })}
    </ListSection>
  )
}
