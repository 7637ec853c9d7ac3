import type { ReactNode } from 'react'
import type { ScoredNight, SleepPart } from '@/domain/sleep/sleep-score'
import { useWindowDimensions } from 'react-native'
import { AppText } from '@/components/ui/app-text'
import { Column, Row } from '@/components/ui/layout'
import { ProgressBar } from '@/components/ui/progress-bar'
import { MAX_PART_POINTS } from '@/domain/sleep/sleep-score'
import { formatPartValue, SLEEP_PART_LABELS } from './sleep-part-text'

/** Widths in points at the default text size. A narrower window puts the bar on its own line. */
const WIDTHS = { window: 360, label: 92, value: 82, points: 22 }

export function SleepPartRow({ part, lastNight }: { part: SleepPart, lastNight: ScoredNight }): ReactNode {
  const { width, fontScale } = useWindowDimensions()
  const isStacked = width < WIDTHS.window * fontScale
  const label = SLEEP_PART_LABELS[part]
  const value = formatPartValue(part, lastNight)
  const points = lastNight.score[part]
  const bar = <ProgressBar color="sleep" fraction={(points ?? 0) / MAX_PART_POINTS} />
  const spokenPoints = points === null ? 'not scored' : `${points} of ${MAX_PART_POINTS} points`

  return (
    <Column accessible role="group" aria-label={`${label}: ${value}, ${spokenPoints}`} gap="xs">
      <Row gap="sm">
        <Row fill={isStacked} align="baseline" wrap={isStacked} style={{ columnGap: 8 }}>
          <AppText variant="small" style={{ minWidth: WIDTHS.label * fontScale }}>{label}</AppText>
          <AppText variant="caption" color="secondary" style={{ minWidth: WIDTHS.value * fontScale }}>{value}</AppText>
        </Row>
        {!isStacked && <Column fill>{bar}</Column>}
        <AppText variant="smallStrong" color={points === null ? 'secondary' : 'text'} align="right" isTabular style={{ minWidth: WIDTHS.points * fontScale }}>
          {points ?? '–'}
        </AppText>
      </Row>
      {isStacked && bar}
    </Column>
  )
}
