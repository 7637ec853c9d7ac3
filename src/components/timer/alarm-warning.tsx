import type { ReactNode } from 'react'
import { openSettings } from 'expo-linking'
import BellOff from 'lucide-react-native/icons/bell-off'
import { Banner } from '@/components/ui/banner'
import { useTimer } from '@/hooks/use-timer'

/** Shown while the alarm cannot ring with the app closed. */
export function AlarmWarning(): ReactNode {
  const permission = useTimer(state => state.permission)
  const delivery = useTimer(state => state.delivery)
  if (permission !== 'denied' && delivery !== 'never')
    return null

  return (
    <Banner
      icon={BellOff}
      title="The alarm will only sound while the app is open"
      message={permission === 'granted'
        ? 'Your phone didn’t accept the alarm. Check Afterheat’s notification settings.'
        : 'Allow notifications with sound to hear it when your phone is locked.'}
      actions={[{ label: 'Open settings', onPress: () => void openSettings() }]}
    />
  )
}
