import type { ReactNode } from 'react'
import type { Timer } from '@/domain/timer/timer'
import { AppText } from '@/components/ui/app-text'
import { Icon } from '@/components/ui/icon'
import { Row } from '@/components/ui/layout'
import { BLOCK_NAMES } from '@/domain/timer/block-text'
import { getAlarmAtMs, getCurrentBlock } from '@/domain/timer/timer'
import { useTimer } from '@/hooks/use-timer'
import { formatClockTime } from '@/lib/format'
import { BLOCK_STYLES } from './block-styles'
import { DIAL_MAX_FONT_SCALE, TimerDial } from './timer-dial'

const DIAL_SIZE_RANGE = { min: 200, max: 300 }

function getCaption(timer: Timer): string {
  if (timer.status === 'running')
    return `Alarm at ${formatClockTime(getAlarmAtMs(timer))}`
  return timer.status === 'paused' ? 'Paused' : 'Ready when you are'
}

export function Countdown({ timer }: { timer: Timer }): ReactNode {
  const remainingSeconds = useTimer(state => state.remainingSeconds)
  const { kind, minutes } = getCurrentBlock(timer)
  const { icon, tone } = BLOCK_STYLES[kind]

  return (
    <TimerDial
      seconds={remainingSeconds}
      fraction={remainingSeconds / (minutes * 60)}
      tone={timer.status === 'paused' ? 'secondary' : tone}
      sizeRange={DIAL_SIZE_RANGE}
      caption={getCaption(timer)}
      label={(
        <Row gap="sm">
          <Icon icon={icon} color={tone} />
          <AppText variant="bodyStrong" color={tone} maxFontSizeMultiplier={DIAL_MAX_FONT_SCALE}>{BLOCK_NAMES[kind]}</AppText>
        </Row>
      )}
    />
  )
}
