import type { ReactNode } from 'react'
import { Stack } from 'expo-router'
import { useEntitlementRefresh } from '@/hooks/use-entitlement-refresh'
import { useHealthRefresh } from '@/hooks/use-health-refresh'
import { useIsOnboarded } from '@/hooks/use-logbook'
import { useStackOptions } from '@/hooks/use-stack-options'
import { useTimerAlarm } from '@/hooks/use-timer-alarm'

/** A sibling of the stack, so that the state these hooks read does not re-render it. */
function BackgroundTasks(): null {
  useHealthRefresh()
  useEntitlementRefresh()
  useTimerAlarm()
  return null
}

/** Renders its screens only while there is a profile and an enrollment, so that they can rely on both. */
export function AppNavigator(): ReactNode {
  const stackOptions = useStackOptions()
  const isOnboarded = useIsOnboarded()
  if (!isOnboarded)
    return null
  return (
    <>
      <Stack screenOptions={stackOptions}>
        <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
        <Stack.Screen name="timer" options={{ presentation: 'fullScreenModal' }} />
      </Stack>
      <BackgroundTasks />
    </>
  )
}
