import type { ReactNode } from 'react'
import type { Timer } from '@/domain/timer/timer'
import { router } from 'expo-router'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check'
import Play from 'lucide-react-native/icons/play'
import { StyleSheet } from 'react-native'
import { AppText } from '@/components/ui/app-text'
import { Button } from '@/components/ui/button'
import { Icon } from '@/components/ui/icon'
import { Touchable } from '@/components/ui/touchable'
import { BLOCK_NAMES, formatCountdown } from '@/domain/timer/block-text'
import { getCurrentBlock } from '@/domain/timer/timer'
import { useTheme } from '@/hooks/use-theme'
import { useTimer } from '@/hooks/use-timer'
import { radius, spacing } from '@/theme'
import { BLOCK_STYLES } from './block-styles'

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 52, borderRadius: radius.pill, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  label: { flexGrow: 1 },
})

function openTimer(): void {
  router.navigate('/timer')
}

function getStatusText(timer: Timer): string {
  const { kind } = getCurrentBlock(timer)
  if (timer.status === 'waiting')
    return `Ready for ${kind}`
  return `${BLOCK_NAMES[kind]} · ${timer.status === 'paused' ? 'paused' : 'running'}`
}

function RemainingTime(): ReactNode {
  const remainingSeconds = useTimer(state => state.remainingSeconds)
  return <AppText variant="heading" color="inverse" isTabular style={{ flexShrink: 0 }}>{formatCountdown(remainingSeconds)}</AppText>
}

function ActiveSessionButton({ timer }: { timer: Timer }): ReactNode {
  const { colors } = useTheme()
  const { icon, tone } = BLOCK_STYLES[getCurrentBlock(timer).kind]
  const statusText = getStatusText(timer)

  return (
    <Touchable aria-label={`${statusText}. Return to session`} onPress={openTimer} style={[styles.button, { backgroundColor: colors[tone] }]}>
      <Icon icon={icon} color="inverse" />
      <AppText variant="bodyStrong" color="inverse" style={styles.label}>{statusText}</AppText>
      <RemainingTime />
      <Icon icon={ChevronRight} size={18} color="inverse" />
    </Touchable>
  )
}

/** Starts a session, or returns to the one in progress. */
export function SessionButton(): ReactNode {
  const timer = useTimer(state => state.timer)
  if (!timer)
    return <Button title="Start session" icon={Play} onPress={openTimer} />
  if (timer.status === 'review')
    return <Button title="Review your session" icon={ClipboardCheck} onPress={openTimer} />
  return <ActiveSessionButton timer={timer} />
}
