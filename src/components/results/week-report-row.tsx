import type { ReactNode } from 'react'
import type { WeekSummary } from '@/domain/comparison/report'
import type { DateKey } from '@/domain/dates'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { useWindowDimensions } from 'react-native'
import { WeekStatusBadge } from '@/components/protocols/week-status-badge'
import { AppText } from '@/components/ui/app-text'
import { Card } from '@/components/ui/card'
import { Icon } from '@/components/ui/icon'
import { Column, Row } from '@/components/ui/layout'
import { Touchable } from '@/components/ui/touchable'
import { getWeekCheck } from '@/domain/comparison/confidence'
import { METRIC_NAMES } from '@/domain/comparison/metric-text'
import { METRICS } from '@/domain/health/series'
import { WEEK_STATUS_LABELS } from '@/domain/protocols/week-text'
import { formatWeekRange } from '@/lib/format'
import { getConfidenceBadge } from './metric-styles'
import { openReport } from './report-link'

/** At the default text size. With larger text the labels wrap onto more rows. */
const MIN_LABEL_WIDTH = 72

export function WeekReportRow({ week: { weekStart, status, labels, groups }, today }: { week: WeekSummary, today: DateKey }): ReactNode {
  const { fontScale } = useWindowDimensions()
  const range = formatWeekRange(weekStart, today)
  const figures = METRICS.map((metric) => {
    const weekCheck = getWeekCheck(groups[metric])
    return { metric, isUnconfirmed: weekCheck !== null && weekCheck !== 'holds', ...getConfidenceBadge({ label: labels[metric], weekCheck }) }
  })
  const spokenLabels = figures.map(({ metric, label, isUnconfirmed }) => `${METRIC_NAMES[metric].title}: ${label}${isUnconfirmed ? ', unconfirmed' : ''}`)
  return (
    <Touchable aria-label={[range, WEEK_STATUS_LABELS[status], ...spokenLabels].join('. ')} onPress={() => openReport(weekStart)}>
      <Card>
        <Row gap="sm">
          <Row gap="sm" justify="space-between" wrap fill>
            <AppText variant="bodyStrong">{range}</AppText>
            <WeekStatusBadge status={status} />
          </Row>
          <Icon icon={ChevronRight} size={18} color="secondary" />
        </Row>
        <Row gap="sm" align="flex-start" wrap>
          {figures.map(({ metric, label, tone, isUnconfirmed }) => (
            <Column key={metric} style={{ flexGrow: 1, flexBasis: MIN_LABEL_WIDTH * fontScale }}>
              <AppText variant="caption" color="secondary">{METRIC_NAMES[metric].shortTitle}</AppText>
              <AppText variant="captionStrong" color={tone}>{label}</AppText>
              {isUnconfirmed && <AppText variant="caption" color="secondary">Unconfirmed</AppText>}
            </Column>
          ))}
        </Row>
      </Card>
    </Touchable>
  )
}
