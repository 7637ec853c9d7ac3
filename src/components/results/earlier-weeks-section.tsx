import type { ReactNode } from 'react'
import type { Headline } from '@/domain/comparison/headline'
import { router } from 'expo-router'
import CalendarArrowUp from 'lucide-react-native/icons/calendar-arrow-up'
import Plus from 'lucide-react-native/icons/plus'
import { ListRow, ListSection } from '@/components/ui/list'

/** Offers the two ways to add history, when more weeks are what the report lacks. */
export function EarlierWeeksSection({ headline }: { headline: Headline }): ReactNode {
  if (headline.kind !== 'needs_data' || headline.shortage === 'no_health_data')
    return null
  return (
    <ListSection title="Already had a sauna habit?">
      <ListRow icon={CalendarArrowUp} tone="hot" title="Move your start date back" subtitle="Earlier weeks then count too" onPress={() => router.navigate('/settings/start-date')} />
      <ListRow icon={Plus} tone="hot" title="Add past sessions" subtitle="Log the ones you remember" onPress={() => router.navigate('/session/new')} />
    </ListSection>
  )
}
