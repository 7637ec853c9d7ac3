import type { ReactNode } from 'react'
import type { SessionForm } from '@/hooks/use-session-form'
import { router } from 'expo-router'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import { useWatch } from 'react-hook-form'
import { Banner } from '@/components/ui/banner'
import { getWeekStart, toDateKey } from '@/domain/dates'
import { findWeeklyGoal, sortEnrollments } from '@/domain/protocols/weekly-goal'
import { useLogbook } from '@/hooks/use-logbook'

/** Appears while the form's date is in a week that no enrollment judges. */
export function BeforeStartNotice({ form }: { form: SessionForm }): ReactNode {
  const enrollments = useLogbook(state => state.logbook.enrollments)
  const wallClockMs = useWatch({ control: form.control, name: 'wallClockMs' })
  if (findWeeklyGoal(sortEnrollments(enrollments), getWeekStart(toDateKey(wallClockMs))))
    return null
  return (
    <Banner
      icon={CalendarClock}
      message="This is before you started your protocol. It will show in your log, but Results won’t count it."
      actions={[{ label: 'Move my start date back', onPress: () => router.push('/settings/start-date') }]}
    />
  )
}
