import type { ReactNode } from 'react'
import type { ProtocolChoice } from '@/domain/logbook/edits'
import { Card } from '@/components/ui/card'
import { Divider } from '@/components/ui/layout'
import { previewProtocolChange } from '@/domain/protocols/enrollment-previews'
import { getCurrentWeekRecord } from '@/domain/protocols/week-records'
import { useLogbook } from '@/hooks/use-logbook'
import { useToday } from '@/hooks/use-today'
import { WeekPreview } from './week-preview'

/** The current week before and after a change to `choice`. */
export function WeekChangeCard({ choice }: { choice: ProtocolChoice }): ReactNode {
  const logbook = useLogbook(state => state.logbook)
  const today = useToday()
  return (
    <Card>
      <WeekPreview label="Now" week={getCurrentWeekRecord(logbook, today)} />
      <Divider />
      <WeekPreview label="After" week={previewProtocolChange(logbook, choice, today)} />
    </Card>
  )
}
