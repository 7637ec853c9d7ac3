import type { ReactNode } from 'react'
import type { Timer, TimerEvent } from '@/domain/timer/timer'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import Pause from 'lucide-react-native/icons/pause'
import Play from 'lucide-react-native/icons/play'
import SkipForward from 'lucide-react-native/icons/skip-forward'
import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { Button, IconButton } from '@/components/ui/button'
import { ConfirmSheet } from '@/components/ui/confirm-sheet'
import { Glow } from '@/components/ui/glow'
import { Row } from '@/components/ui/layout'
import { Screen } from '@/components/ui/screen'
import { PROTOCOL_NAMES } from '@/domain/protocols/weekly-goal'
import { formatNextStep } from '@/domain/timer/block-text'
import { findNextBlock, getCurrentBlock } from '@/domain/timer/timer'
import { useTimer } from '@/hooks/use-timer'
import { navigateBack } from '@/lib/navigate-back'
import { trySave } from '@/lib/try-save'
import { AlarmWarning } from './alarm-warning'
import { BLOCK_STYLES } from './block-styles'
import { Countdown } from './countdown'
import { SessionProgressCard } from './session-progress-card'

const styles = StyleSheet.create({
  control: { flexGrow: 1, flexBasis: 130 },
})

/** Shows a block that is running, paused or waiting to start. */
export function RunningScreen({ timer }: { timer: Timer }): ReactNode {
  const sendEvent = useTimer(state => state.sendEvent)
  const [pendingEvent, setPendingEvent] = useState<'skip' | 'finish' | null>(null)
  const { kind } = getCurrentBlock(timer)
  const nextBlock = findNextBlock(timer)
  const isRunning = timer.status === 'running'

  function trySendEvent(event: TimerEvent): void {
    trySave(() => sendEvent(event))
  }

  function confirmEvent(event: TimerEvent): void {
    // A sheet still receives taps while it fades out.
    if (event !== pendingEvent)
      return
    setPendingEvent(null)
    trySendEvent(event)
  }

  return (
    <Screen
      title={PROTOCOL_NAMES[timer.protocolKey]}
      headerLeft={<IconButton icon={ChevronDown} label="Minimize timer" onPress={navigateBack} />}
      headerRight={nextBlock && <IconButton icon={SkipForward} label={`Skip ${kind}`} onPress={() => setPendingEvent('skip')} />}
      background={timer.status !== 'paused' && <Glow tone={BLOCK_STYLES[kind].tone} origin="center" />}
      footer={(
        <Row gap="md" wrap>
          {isRunning
            ? <Button title="Pause" icon={Pause} variant="secondary" style={styles.control} onPress={() => trySendEvent('pause')} />
            : <Button title={timer.status === 'paused' ? 'Resume' : `Start ${kind}`} icon={Play} style={styles.control} onPress={() => trySendEvent('resume')} />}
          <Button title="Finish" variant={isRunning ? 'primary' : 'secondary'} style={styles.control} onPress={() => setPendingEvent('finish')} />
        </Row>
      )}
    >
      <AlarmWarning />
      <Countdown timer={timer} />
      <SessionProgressCard timer={timer} />
      <ConfirmSheet
        isVisible={pendingEvent === 'skip'}
        title="Skip this block?"
        message={`The time so far is kept. ${formatNextStep(nextBlock)}.`}
        confirmLabel="Skip block"
        cancelLabel="Keep going"
        onConfirm={() => confirmEvent('skip')}
        onClose={() => setPendingEvent(null)}
      />
      <ConfirmSheet
        isVisible={pendingEvent === 'finish'}
        title="Finish now?"
        message="The timer stops here. You can then save or discard the session."
        confirmLabel="Finish and review"
        cancelLabel="Keep going"
        onConfirm={() => confirmEvent('finish')}
        onClose={() => setPendingEvent(null)}
      />
    </Screen>
  )
}
