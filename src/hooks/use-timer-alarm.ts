import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import { router, useIsFocused, usePathname } from 'expo-router'
import { useEffect } from 'react'
import { MS_PER_SECOND } from '@/domain/dates'
import { getRemainingMs } from '@/domain/timer/timer'
import { selectIsRinging } from '@/stores/timer-store'
import { useServices } from './use-app-context'
import { useForeground } from './use-foreground'
import { useProfile } from './use-logbook'
import { useTimer } from './use-timer'

const KEEP_AWAKE_TAG = 'timer'

/** Reads the clock each time the countdown passes a whole second. */
function useTimerTicks(): void {
  const timer = useTimer(state => state.timer?.status === 'running' && !selectIsRinging(state) ? state.timer : null)
  const tick = useTimer(state => state.tick)
  useForeground(tick)

  useEffect(() => {
    if (!timer)
      return
    let timeoutId: ReturnType<typeof setTimeout>
    const runTick = (): void => {
      timeoutId = setTimeout(runTick, getRemainingMs(timer, Date.now()) % MS_PER_SECOND || MS_PER_SECOND)
      tick()
    }
    runTick()
    return () => clearTimeout(timeoutId)
  }, [timer, tick])
}

function useAwakeScreen(): void {
  const isInSession = useTimer(state => state.timer !== null && state.timer.status !== 'review')

  useEffect(() => {
    if (!isInSession)
      return
    // When the request is refused the screen locks, and the scheduled alarm rings instead.
    activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(() => {})
    return () => void deactivateKeepAwake(KEEP_AWAKE_TAG).catch(() => {})
  }, [isInSession])
}

/** Opens the alarm screen while the timer rings. This includes a launch by a tap on the notification. */
function useAlarmScreen(): void {
  const isRinging = useTimer(selectIsRinging)
  const isAppStackFocused = useIsFocused()
  const pathname = usePathname()

  useEffect(() => {
    if (!isRinging || pathname === '/timer')
      return
    // From a root screen such as /privacy, `navigate` would mount a second app stack.
    if (isAppStackFocused)
      router.navigate('/timer')
    else
      router.dismissTo('/timer')
  }, [isRinging, isAppStackFocused, pathname])
}

/** Drives the timer from any screen. Mount it once, in the layout of the app stack. */
export function useTimerAlarm(): void {
  const { alarmPlayer } = useServices()
  const { alarmSound, vibrate } = useProfile()
  const isRinging = useTimer(selectIsRinging)
  const syncAlarm = useTimer(state => state.syncAlarm)

  useTimerTicks()
  useAwakeScreen()
  useAlarmScreen()
  // The permission can change in system settings, and the sound in the profile.
  useForeground(syncAlarm)
  useEffect(() => void syncAlarm(), [syncAlarm, alarmSound, vibrate])

  useEffect(() => isRinging ? alarmPlayer.playAlarm({ sound: alarmSound, vibrate }) : undefined, [isRinging, alarmPlayer, alarmSound, vibrate])
}
