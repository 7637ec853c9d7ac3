import type { NavigationAction } from 'expo-router/react-navigation'
import { useNavigation } from 'expo-router'
import { usePreventRemove } from 'expo-router/react-navigation'
import { useRef, useState } from 'react'
import { navigateBack } from '@/lib/navigate-back'

export interface ExitGuard {
  /** True while a back button or gesture waits for confirmation. */
  isConfirming: boolean
  confirmExit: () => void
  cancelExit: () => void
  /** Leaves the screen once, without confirmation. */
  exit: () => void
}

/** Holds back navigation away from a screen while it has unsaved changes. */
export function useExitGuard(hasUnsavedChanges: boolean): ExitGuard {
  const navigation = useNavigation()
  const isExitingRef = useRef(false)
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null)

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isExitingRef.current)
      navigation.dispatch(data.action)
    else
      setPendingAction(data.action)
  })

  return {
    isConfirming: pendingAction !== null,
    confirmExit: () => {
      setPendingAction(null)
      if (pendingAction)
        navigation.dispatch(pendingAction)
    },
    cancelExit: () => setPendingAction(null),
    exit: () => {
      if (isExitingRef.current)
        return
      isExitingRef.current = true
      navigateBack()
    },
  }
}
