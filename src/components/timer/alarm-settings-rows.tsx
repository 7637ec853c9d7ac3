import type { ReactNode } from 'react'
import { router } from 'expo-router'
import BellRing from 'lucide-react-native/icons/bell-ring'
import Vibrate from 'lucide-react-native/icons/vibrate'
import { ListRow, SwitchRow } from '@/components/ui/list'
import { useLogbook, useProfile } from '@/hooks/use-logbook'
import { trySave } from '@/lib/try-save'
import { ALARM_SOUND_LABELS } from './alarm-sounds'

export function AlarmSettingsRows(): ReactNode {
  const { alarmSound, vibrate } = useProfile()
  const saveProfile = useLogbook(state => state.saveProfile)

  return (
    <>
      <ListRow title="Alarm sound" icon={BellRing} value={ALARM_SOUND_LABELS[alarmSound].title} onPress={() => router.navigate('/settings/alarm')} />
      <SwitchRow title="Vibration" icon={Vibrate} value={vibrate} onValueChange={isOn => trySave(() => saveProfile({ vibrate: isOn }))} />
    </>
  )
}
