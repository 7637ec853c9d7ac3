import type { ReactNode } from 'react'
import { Stack } from 'expo-router'
import { useStores } from '@/hooks/use-app-context'
import { useForeground } from '@/hooks/use-foreground'
import { useIsOnboarded } from '@/hooks/use-logbook'
import { useStackOptions } from '@/hooks/use-stack-options'

function AppStack(): ReactNode {
  const stackOptions = useStackOptions()
  const stores = useStores()
  useForeground(() => {
    void stores.health.getState().refresh()
    void stores.entitlement.getState().refresh()
  })
  return (
    <Stack screenOptions={stackOptions}>
      <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
    </Stack>
  )
}

/** Renders its screens only while there is a profile and an enrollment, so that they can rely on both. */
export function AppNavigator(): ReactNode {
  return useIsOnboarded() ? <AppStack /> : null
}
