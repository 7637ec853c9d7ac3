import type { ReactNode } from 'react'
import Info from 'lucide-react-native/icons/info'
import { useState } from 'react'
import { HealthBanner } from '@/components/health/health-banner'
import { IconButton } from '@/components/ui/button'
import { TabScreen } from '@/components/ui/tab-screen'
import { getCurrentWeekRecord } from '@/domain/protocols/week-records'
import { useHealth } from '@/hooks/use-health'
import { useSessionHistory } from '@/hooks/use-logbook'
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh'
import { useReadiness } from '@/hooks/use-readiness'
import { formatLongDate } from '@/lib/format'
import { ReadinessCard } from './readiness-card'
import { ReadinessSheet } from './readiness-sheet'
import { SleepCard } from './sleep-card'
import { WeekCard } from './week-card'

export function TodayScreen(): ReactNode {
  const readiness = useReadiness()
  const history = useSessionHistory()
  const refresh = usePullToRefresh(useHealth(state => state.refresh))
  const [isSheetVisible, setIsSheetVisible] = useState(false)
  const today = readiness.date

  return (
    <>
      <TabScreen
        title="Today"
        eyebrow={formatLongDate(today)}
        action={<IconButton icon={Info} label="How the call is made" onPress={() => setIsSheetVisible(true)} />}
        refresh={refresh}
      >
        <ReadinessCard readiness={readiness} />
        {/* Below the card, so that a banner never moves the session button or pushes it off a small screen. */}
        <HealthBanner />
        <WeekCard week={getCurrentWeekRecord(history, today)} today={today} />
        <SleepCard lastNight={readiness.lastNight} />
      </TabScreen>
      <ReadinessSheet readiness={readiness} isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  )
}
