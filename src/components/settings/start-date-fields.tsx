import type { ReactNode } from 'react'
import type { DateKey } from '@/domain/dates'
import { EARLIEST_DATE } from '@contracts/records'
import { endOfDay } from 'date-fns/endOfDay'
import { subMonths } from 'date-fns/subMonths'
import { Button } from '@/components/ui/button'
import { ControlRow } from '@/components/ui/control-row'
import { Column, Row } from '@/components/ui/layout'
import { ListSection } from '@/components/ui/list'
import { toDateKey, toLocalMidnight } from '@/domain/dates'
import { formatCount } from '@/domain/plural'
import { useServices } from '@/hooks/use-app-context'
import { formatFullDate, formatWeekday } from '@/lib/format'
import { spacing } from '@/theme'

interface StartDateFieldsProps {
  value: DateKey
  currentStartDate: DateKey
  onChange: (startDate: DateKey) => void
}

const SHORTCUT_MONTH_COUNTS = [1, 3, 6]

export function StartDateFields({ value, currentStartDate, onChange }: StartDateFieldsProps): ReactNode {
  const services = useServices()
  const currentStart = toLocalMidnight(currentStartDate)

  function selectDate(date: Date): void {
    const startDate = toDateKey(date.getTime())
    onChange(startDate < EARLIEST_DATE ? EARLIEST_DATE : startDate)
  }

  return (
    <Column gap="md">
      <ListSection footer={`Now ${formatFullDate(currentStartDate)}. It can only move earlier.`}>
        <ControlRow title="First day" subtitle={formatWeekday(value)}>
          <services.DateTimeInput mode="date" label="First day" value={toLocalMidnight(value)} minimumDate={toLocalMidnight(EARLIEST_DATE)} maximumDate={endOfDay(currentStart)} onChange={selectDate} />
        </ControlRow>
      </ListSection>
      <Row gap="sm" wrap>
        {SHORTCUT_MONTH_COUNTS.map(monthCount => (
          <Button
            key={monthCount}
            title={`−${formatCount(monthCount, 'month')}`}
            aria-label={`${formatCount(monthCount, 'month')} earlier`}
            variant="secondary"
            isCompact
            style={{ flexGrow: 1, paddingHorizontal: spacing.sm }}
            onPress={() => selectDate(subMonths(currentStart, monthCount))}
          />
        ))}
      </Row>
    </Column>
  )
}
