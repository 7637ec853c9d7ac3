import type { ReactNode } from 'react'
import { router } from 'expo-router'
import Flame from 'lucide-react-native/icons/flame'
import Plus from 'lucide-react-native/icons/plus'
import { Button } from '@/components/ui/button'
import { StateView } from '@/components/ui/state-view'
import { TabListScreen } from '@/components/ui/tab-screen'
import { listLogWeeks } from '@/domain/logbook/log-weeks'
import { useFocusedValue } from '@/hooks/use-focused-value'
import { useProfile, useSessionHistory } from '@/hooks/use-logbook'
import { useToday } from '@/hooks/use-today'
import { WeekSection } from './week-section'

function EmptyLog(): ReactNode {
  return (
    <StateView icon={Flame} tone="hot" message="No sessions yet. Start one from Today.">
      <Button title="Go to Today" onPress={() => router.navigate('/today')} />
    </StateView>
  )
}

export function LogScreen(): ReactNode {
  const history = useFocusedValue(useSessionHistory())
  const today = useToday()
  const { unit } = useProfile()
  return (
    <TabListScreen
      title="Log"
      action={<Button title="Add past session" icon={Plus} variant="secondary" isCompact onPress={() => router.navigate('/session/new')} />}
      data={history && listLogWeeks(history, today)}
      keyExtractor={week => week.weekStart}
      renderItem={({ item }) => <WeekSection week={item} today={today} unit={unit} />}
      initialNumToRender={4}
      ListEmptyComponent={history && EmptyLog}
    />
  )
}
