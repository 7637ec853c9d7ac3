import type { ReactNode } from 'react'
import type { SessionForm } from '@/hooks/use-session-form'
import { EARLIEST_DATE } from '@contracts/records'
import { addDays } from 'date-fns/addDays'
import { endOfDay } from 'date-fns/endOfDay'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { useController } from 'react-hook-form'
import { IconButton } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { ControlRow } from '@/components/ui/control-row'
import { Row } from '@/components/ui/layout'
import { toDateKey, toLocalMidnight } from '@/domain/dates'
import { useServices } from '@/hooks/use-app-context'
import { useToday } from '@/hooks/use-today'
import { formatWeekday } from '@/lib/format'

export function StartFields({ form }: { form: SessionForm }): ReactNode {
  const services = useServices()
  const today = useToday()
  const { field, fieldState } = useController({ control: form.control, name: 'wallClockMs' })
  const start = new Date(field.value)
  const date = toDateKey(field.value)

  function setStart(value: Date): void {
    field.onChange(value.getTime())
  }

  return (
    <Card isList>
      <ControlRow title="Date" subtitle={formatWeekday(date)}>
        <Row gap="xs">
          <IconButton icon={ChevronLeft} label="Previous day" onPress={() => setStart(addDays(start, -1))} />
          <services.DateTimeInput mode="date" label="Date" value={start} minimumDate={toLocalMidnight(EARLIEST_DATE)} maximumDate={endOfDay(toLocalMidnight(today))} onChange={setStart} />
          <IconButton icon={ChevronRight} label="Next day" disabled={date >= today} onPress={() => setStart(addDays(start, 1))} />
        </Row>
      </ControlRow>
      <ControlRow title="Start time" error={fieldState.error?.message}>
        <services.DateTimeInput mode="time" label="Start time" value={start} onChange={setStart} />
      </ControlRow>
    </Card>
  )
}
