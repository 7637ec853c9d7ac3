import NetInfo from '@react-native-community/netinfo'
import { router } from 'expo-router'
import { useEffect, useRef } from 'react'
import { useAccount } from './use-account'
import { useForeground } from './use-foreground'
import { useHasTimer } from './use-timer'

/** Opens sign-in once per expiry and launch, and not before a running timer is saved or discarded. */
function useExpiryPrompt(): void {
  const isExpired = useAccount(state => state.isExpired)
  const hasTimer = useHasTimer()
  const hasPromptedRef = useRef(false)

  useEffect(() => {
    if (!isExpired) {
      hasPromptedRef.current = false
    }
    else if (!hasTimer && !hasPromptedRef.current) {
      hasPromptedRef.current = true
      router.navigate('/sign-in')
    }
  }, [isExpired, hasTimer])
}

/** Syncs at start, after a change, on foreground and on reconnect. Mount it once, inside the router. */
export function useAutoSync(): void {
  const startAutoSync = useAccount(state => state.startAutoSync)
  const syncNow = useAccount(state => state.syncNow)

  useEffect(() => startAutoSync(), [startAutoSync])
  useForeground(() => void syncNow())

  useEffect(() => {
    let wasOffline = false
    return NetInfo.addEventListener(({ isConnected }) => {
      if (wasOffline && isConnected)
        void syncNow()
      wasOffline = isConnected === false
    })
  }, [syncNow])

  useExpiryPrompt()
}
