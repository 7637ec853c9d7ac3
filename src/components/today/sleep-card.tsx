import type { ReactNode } from 'react'
import type { ScoredNight } from '@/domain/sleep/sleep-score'
import type { HealthAccess } from '@/hooks/use-health-access'
import Info from 'lucide-react-native/icons/info'
import Moon from 'lucide-react-native/icons/moon'
import { useState } from 'react'
import { AppText } from '@/components/ui/app-text'
import { IconButton } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Icon } from '@/components/ui/icon'
import { Column, Row } from '@/components/ui/layout'
import { ProgressRing } from '@/components/ui/progress-ring'
import { BEDTIME_NIGHTS } from '@/domain/sleep/bedtime-drift'
import { MAX_SLEEP_SCORE, SLEEP_PARTS } from '@/domain/sleep/sleep-score'
import { useHealthAccess } from '@/hooks/use-health-access'
import { formatDuration } from '@/lib/format'
import { RingLabel } from './ring-label'
import { SleepPartRow } from './sleep-part-row'
import { SleepSheet } from './sleep-sheet'

const NO_NIGHT_TEXTS: Record<HealthAccess, { title: string, message: string }> = {
  reading: { title: 'Looking for last night', message: 'Your score appears as soon as it is read.' },
  blocked: { title: 'No sleep to score', message: 'Your score appears once Afterheat can read your sleep.' },
  readable: { title: 'No sleep to score', message: 'Wear your device to bed and sync it in the morning. Naps and time in bed alone are not scored.' },
}

function SleepParts({ lastNight }: { lastNight: ScoredNight }): ReactNode {
  return (
    <>
      <Column gap="sm">
        {SLEEP_PARTS.map(part => <SleepPartRow key={part} part={part} lastNight={lastNight} />)}
      </Column>
      {lastNight.score.restorative === null && (
        <AppText variant="caption" color="secondary">This night has no sleep stages, so the other four parts are scaled to 100.</AppText>
      )}
      {lastNight.driftMinutes === null && (
        <AppText variant="caption" color="secondary">{`Bedtime gets full points until ${BEDTIME_NIGHTS.min} earlier nights show your usual time.`}</AppText>
      )}
    </>
  )
}

export function SleepCard({ lastNight }: { lastNight: ScoredNight | null }): ReactNode {
  const [isSheetVisible, setIsSheetVisible] = useState(false)
  const noNightText = NO_NIGHT_TEXTS[useHealthAccess()]

  return (
    <Card>
      <Row gap="md">
        <Column accessible role="img" aria-label={lastNight ? `Sleep score ${lastNight.score.total} of ${MAX_SLEEP_SCORE}` : 'No sleep score'}>
          <ProgressRing tone="sleep" fraction={(lastNight?.score.total ?? 0) / MAX_SLEEP_SCORE}>
            {lastNight ? <RingLabel variant="heading">{lastNight.score.total}</RingLabel> : <Icon icon={Moon} color="sleep" />}
          </ProgressRing>
        </Column>
        <Column fill>
          <AppText role="heading" variant="small" color="secondary">Sleep score</AppText>
          <AppText variant="bodyStrong">{lastNight ? `${formatDuration(lastNight.night.sleepMinutes)} asleep` : noNightText.title}</AppText>
        </Column>
        <IconButton icon={Info} label="How sleep is scored" onPress={() => setIsSheetVisible(true)} />
      </Row>
      {lastNight ? <SleepParts lastNight={lastNight} /> : <AppText variant="small" color="secondary">{noNightText.message}</AppText>}
      <SleepSheet lastNight={lastNight} isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </Card>
  )
}
