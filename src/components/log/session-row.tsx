import type { Session, TemperatureUnit } from '@contracts/records'
import type { ReactNode } from 'react'
import { router } from 'expo-router'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import Flame from 'lucide-react-native/icons/flame'
import { AppText } from '@/components/ui/app-text'
import { Icon, IconCircle } from '@/components/ui/icon'
import { Column } from '@/components/ui/layout'
import { listStyles } from '@/components/ui/list'
import { Touchable } from '@/components/ui/touchable'
import { getSessionDate } from '@/domain/logbook/sessions'
import { convertFromFahrenheit } from '@/domain/temperature'
import { useRowLayout } from '@/hooks/use-row-layout'
import { formatClockTime, formatWeekday, getDayOfMonth } from '@/lib/format'

function formatDetails({ startedAt, utcOffsetMinutes, tempF, sets, note }: Session, unit: TemperatureUnit): string {
  return [
    formatClockTime(Date.parse(startedAt), utcOffsetMinutes),
    tempF !== null && `${convertFromFahrenheit(tempF, unit)}°${unit}`,
    sets > 1 && `${sets} sets`,
    note,
  ].filter(Boolean).join(' · ')
}

export function SessionRow({ session, unit }: { session: Session, unit: TemperatureUnit }): ReactNode {
  const date = getSessionDate(session)
  const { hasIcon, hasTwoColumns } = useRowLayout()
  const minutes = (
    <Column align={hasTwoColumns ? 'flex-end' : 'flex-start'}>
      <AppText variant="bodyStrong" isTabular>{`${session.hotMinutes} min`}</AppText>
      {session.coldMinutes > 0 && <AppText variant="caption" color="cold">{`+${session.coldMinutes} min cold`}</AppText>}
    </Column>
  )
  return (
    <Touchable onPress={() => router.navigate(`/session/${session.id}`)} style={listStyles.row}>
      {hasIcon && <IconCircle icon={Flame} tone="hot" />}
      <Column fill>
        <AppText variant="bodyStrong">{`${formatWeekday(date)} ${getDayOfMonth(date)}`}</AppText>
        <AppText variant="caption" color="secondary" numberOfLines={1}>{formatDetails(session, unit)}</AppText>
        {!hasTwoColumns && minutes}
      </Column>
      {hasTwoColumns && minutes}
      <Icon icon={ChevronRight} size={18} color="secondary" />
    </Touchable>
  )
}
