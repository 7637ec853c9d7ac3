import type { ReactNode } from 'react'
import type { Fact } from '@/components/ui/fact-list'
import type { DateKey } from '@/domain/dates'
import type { StartDatePreview } from '@/domain/protocols/enrollment-previews'
import CalendarPlus from 'lucide-react-native/icons/calendar-plus'
import HeartPulse from 'lucide-react-native/icons/heart-pulse'
import { PROTOCOL_CARDS } from '@/components/protocols/protocol-cards'
import { Card } from '@/components/ui/card'
import { FactList } from '@/components/ui/fact-list'
import { Divider } from '@/components/ui/layout'
import { formatCount } from '@/domain/plural'
import { previewStartDate } from '@/domain/protocols/enrollment-previews'
import { PROTOCOL_NAMES } from '@/domain/protocols/weekly-goal'
import { useLogbook } from '@/hooks/use-logbook'
import { useToday } from '@/hooks/use-today'
import { formatFullDate, formatMonthDay } from '@/lib/format'
import { WeekPreview } from './week-preview'

function listEffects({ protocolKey, addedWeekCount, movedRamp }: StartDatePreview): Fact[] {
  if (addedWeekCount === 0)
    return [{ icon: CalendarPlus, tone: 'secondary', title: 'No weeks added', text: 'This date is in your first week, which already counts from Monday.' }]
  const effects: Fact[] = [
    { icon: CalendarPlus, tone: 'hot', title: `Adds ${formatCount(addedWeekCount, 'week')}`, text: `Measured against your first protocol, ${PROTOCOL_NAMES[protocolKey]}.` },
    { icon: HeartPulse, tone: 'sleep', title: 'Reads your health history', text: 'Back to this date, as far as your phone has it.' },
  ]
  if (movedRamp) {
    effects.push({
      icon: PROTOCOL_CARDS.ramp.icon,
      tone: PROTOCOL_CARDS.ramp.tone,
      title: 'Moves your ramp',
      text: `Its three weeks become ${formatMonthDay(movedRamp.from)} – ${formatFullDate(movedRamp.to)}, and Laukkanen follows. Weeks you’ve already logged get the higher target.`,
    })
  }
  return effects
}

export function StartDateEffects({ startDate }: { startDate: DateKey }): ReactNode {
  const logbook = useLogbook(state => state.logbook)
  const preview = previewStartDate(logbook, startDate, useToday())
  return (
    <Card>
      <FactList facts={listEffects(preview)} />
      {preview.movedRamp && (
        <>
          <Divider />
          <WeekPreview label="This week" week={preview.currentWeek} />
        </>
      )}
    </Card>
  )
}
