import type { ReactNode } from 'react'
import type { ViewStyle } from 'react-native'
import type { DateKey } from '@/domain/dates'
import type { WeekRecord } from '@/domain/protocols/week-records'
import type { ColorName } from '@/theme'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/ui/app-text'
import { Row } from '@/components/ui/layout'
import { getWeekEnd, listDates } from '@/domain/dates'
import { getSessionDate } from '@/domain/logbook/sessions'
import { isQualifyingSession } from '@/domain/protocols/week-records'
import { useTheme } from '@/hooks/use-theme'
import { formatWeekday, formatWeekdayInitial } from '@/lib/format'
import { radius } from '@/theme'

type DayStatus = 'counted' | 'uncounted' | 'empty'

const SPOKEN_STATUSES: Record<DayStatus, string> = { counted: 'session done', uncounted: 'session that does not count', empty: 'no session' }
const LABEL_COLORS: Record<DayStatus, ColorName> = { counted: 'inverse', uncounted: 'hot', empty: 'secondary' }

const styles = StyleSheet.create({
  outline: { flex: 1, maxWidth: 42, aspectRatio: 1, padding: 1.5, borderWidth: 1.5, borderRadius: radius.pill },
  dot: { flex: 1, borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
})

function getDayStatus({ goal, sessions }: WeekRecord, date: DateKey): DayStatus {
  const daySessions = sessions.filter(session => getSessionDate(session) === date)
  if (daySessions.length === 0)
    return 'empty'
  return daySessions.some(session => isQualifyingSession(session, goal)) ? 'counted' : 'uncounted'
}

export function WeekdayDots({ week, today }: { week: WeekRecord, today: DateKey }): ReactNode {
  const { colors, tints } = useTheme()
  const dotStyles: Record<DayStatus, ViewStyle> = {
    counted: { backgroundColor: colors.hot },
    uncounted: { backgroundColor: tints.hot, borderColor: colors.hot, borderWidth: 1.5, borderStyle: 'dashed' },
    empty: { backgroundColor: colors.control },
  }

  return (
    <Row justify="space-between">
      {listDates(week.weekStart, getWeekEnd(week.weekStart)).map((date) => {
        const status = getDayStatus(week, date)
        const isToday = date === today
        return (
          <View
            key={date}
            accessible
            role="img"
            aria-label={`${formatWeekday(date)}${isToday ? ', today' : ''}: ${SPOKEN_STATUSES[status]}`}
            style={[styles.outline, { borderColor: isToday ? colors.text : 'transparent' }]}
          >
            <View style={[styles.dot, dotStyles[status]]}>
              <AppText variant="captionStrong" color={LABEL_COLORS[status]} maxFontSizeMultiplier={1.4}>{formatWeekdayInitial(date)}</AppText>
            </View>
          </View>
        )
      })}
    </Row>
  )
}
