import type { ReactNode } from 'react'
import { router, useNavigation } from 'expo-router'
import { useState } from 'react'
import { Screen } from '@/components/ui/screen'
import { useTimer } from '@/hooks/use-timer'
import { selectIsRinging } from '@/stores/timer-store'
import { AlarmScreen } from './alarm-screen'
import { ReviewScreen } from './review-screen'
import { RunningScreen } from './running-screen'
import { SetupScreen } from './setup-screen'

/** The content follows the stored timer, so a restart returns to the same step. */
export function TimerScreen(): ReactNode {
  const timer = useTimer(state => state.timer)
  const isRinging = useTimer(selectIsRinging)
  const navigation = useNavigation()
  const [isClosing, setIsClosing] = useState(false)

  /** Goes to Today, unless the alarm opened over a pushed screen, which can hold unsaved changes. */
  function closeTimer(): void {
    setIsClosing(true)
    const previousRouteName = navigation.getState()?.routes.at(-2)?.name ?? '(tabs)'
    if (previousRouteName === '(tabs)')
      router.dismissTo('/today')
    else
      router.back()
  }

  // Without this, setup would show during the closing animation, and a second tap on Save would hit Start.
  if (!timer)
    return isClosing ? <Screen title="" /> : <SetupScreen />
  if (timer.status === 'review')
    return <ReviewScreen timer={timer} onDone={closeTimer} />
  return isRinging ? <AlarmScreen timer={timer} /> : <RunningScreen timer={timer} />
}
