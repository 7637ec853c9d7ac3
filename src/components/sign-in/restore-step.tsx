import type { ReactNode } from 'react'
import { router } from 'expo-router'
import Cloud from 'lucide-react-native/icons/cloud'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import { useEffect, useState } from 'react'
import { Button } from '@/components/ui/button'
import { Screen } from '@/components/ui/screen'
import { LoadingView, StateView } from '@/components/ui/state-view'
import { useAccount } from '@/hooks/use-account'
import { useIsOnboarded, useLogbook } from '@/hooks/use-logbook'
import { describeFailure } from '@/lib/backup-messages'
import { navigateBack } from '@/lib/navigate-back'
import { showToast } from '@/lib/toast'
import { trySave } from '@/lib/try-save'

function NoBackupScreen(): ReactNode {
  const email = useAccount(state => state.email)
  const signOut = useAccount(state => state.signOut)
  return (
    <Screen
      title=""
      footer={(
        <>
          <Button title="Set up Afterheat" onPress={() => router.dismissTo('/onboarding/profile')} />
          <Button title="Use a different address" variant="ghost" onPress={() => trySave(signOut)} />
        </>
      )}
    >
      <StateView icon={Cloud} title="No backup yet" message={`You’re signed in as ${email}. Once you’re set up, your sessions are backed up as you log them.`} />
    </Screen>
  )
}

/** Waits for the account's backup to be merged, then leaves. Uploads continue in the background. */
export function RestoreStep(): ReactNode {
  const userId = useAccount(state => state.userId)
  const failure = useAccount(state => state.isSyncing ? null : state.failure)
  const syncNow = useAccount(state => state.syncNow)
  const isRestored = useLogbook(state => state.logbook.account?.userId === userId)
  const isOnboarded = useIsOnboarded()
  const [isOpenedFromOnboarding] = useState(!isOnboarded)

  useEffect(() => void syncNow(), [syncNow])

  useEffect(() => {
    if (!isRestored || !isOnboarded)
      return
    // The restore removes onboarding from the stack, which leaves nothing to go back to.
    if (isOpenedFromOnboarding)
      router.replace('/')
    else
      navigateBack()
    showToast({ message: 'You’re signed in. Backup is on.' })
  }, [isRestored, isOnboarded, isOpenedFromOnboarding])

  if (isRestored && !isOnboarded)
    return <NoBackupScreen />
  if (isRestored || !failure)
    return <Screen title=""><LoadingView message="Restoring your backup…" /></Screen>
  return (
    <Screen
      title=""
      footer={(
        <>
          <Button title="Try again" onPress={syncNow} />
          <Button title="Not now" variant="ghost" onPress={navigateBack} />
        </>
      )}
    >
      <StateView icon={CloudOff} tone="warning" title="Signed in, but not restored yet" message={describeFailure(failure)} />
    </Screen>
  )
}
