import type { ReactNode } from 'react'
import type { IconComponent } from '@/components/ui/icon'
import type { Timer } from '@/domain/timer/timer'
import type { AlarmDelivery } from '@/stores/alarm-scheduler'
import type { ColorName } from '@/theme'
import BellOff from 'lucide-react-native/icons/bell-off'
import BellRing from 'lucide-react-native/icons/bell-ring'
import { AppText } from '@/components/ui/app-text'
import { Card } from '@/components/ui/card'
import { Icon } from '@/components/ui/icon'
import { Row } from '@/components/ui/layout'
import { formatNextStep } from '@/domain/timer/block-text'
import { findNextBlock, getCurrentBlock } from '@/domain/timer/timer'
import { useTimer } from '@/hooks/use-timer'
import { spacing } from '@/theme'
import { BlockTrack } from './block-track'

function getAlarmHint({ status }: Timer, delivery: AlarmDelivery | null): { icon: IconComponent, color: ColorName, text: string } {
  if (status !== 'running')
    return { icon: BellOff, color: 'secondary', text: `No alarm is set until you ${status === 'paused' ? 'resume' : 'start'}.` }
  if (delivery === 'never')
    return { icon: BellRing, color: 'secondary', text: 'Keep Afterheat open, with the volume up.' }
  if (delivery === 'unless_silent')
    return { icon: BellRing, color: 'warning', text: 'Silent mode mutes the alarm once your phone is locked. Switch it off, or keep Afterheat open.' }
  return { icon: BellRing, color: 'secondary', text: 'Leave your phone outside, with the volume up.' }
}

export function SessionProgressCard({ timer }: { timer: Timer }): ReactNode {
  const hint = getAlarmHint(timer, useTimer(state => state.delivery))
  const { sets } = timer.plan
  const block = getCurrentBlock(timer)

  return (
    <Card>
      <Row justify="space-between" wrap style={{ columnGap: spacing.md }}>
        <AppText variant="smallStrong">{sets > 1 ? `Set ${block.setIndex + 1} of ${sets}` : `${block.minutes} min ${block.kind}`}</AppText>
        <AppText variant="small" color="secondary">{formatNextStep(findNextBlock(timer), timer.status === 'waiting' ? 'Then' : 'Next')}</AppText>
      </Row>
      <BlockTrack plan={timer.plan} />
      <Row gap="sm">
        <Icon icon={hint.icon} size={16} color={hint.color} />
        <AppText variant="caption" color={hint.color}>{hint.text}</AppText>
      </Row>
    </Card>
  )
}
