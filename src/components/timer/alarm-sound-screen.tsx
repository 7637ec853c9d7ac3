import type { AlarmSound } from '@contracts/records'
import type { ReactNode } from 'react'
import { alarmSoundSchema } from '@contracts/records'
import Volume2 from 'lucide-react-native/icons/volume-2'
import { View } from 'react-native'
import { Banner } from '@/components/ui/banner'
import { ListSection } from '@/components/ui/list'
import { RadioRow } from '@/components/ui/radio'
import { Screen } from '@/components/ui/screen'
import { useLogbook, useProfile } from '@/hooks/use-logbook'
import { useSoundPreview } from '@/hooks/use-sound-preview'
import { trySave } from '@/lib/try-save'
import { ALARM_SOUND_LABELS } from './alarm-sounds'
import { AlarmWarning } from './alarm-warning'

export function AlarmSoundScreen(): ReactNode {
  const { alarmSound } = useProfile()
  const saveProfile = useLogbook(state => state.saveProfile)
  const { playingSound, playPreview } = useSoundPreview()

  function selectSound(sound: AlarmSound): void {
    playPreview(sound)
    if (sound !== alarmSound)
      trySave(() => saveProfile({ alarmSound: sound }))
  }

  return (
    <Screen title="Alarm sound">
      <AlarmWarning />
      <ListSection footer="Tap a sound to hear it. All three are loud.">
        <View role="radiogroup" aria-label="Alarm sound">
          {alarmSoundSchema.options.map(sound => (
            <RadioRow
              key={sound}
              {...ALARM_SOUND_LABELS[sound]}
              {...(sound === playingSound && { icon: Volume2, tone: 'hot', subtitle: 'Playing…' })}
              isSelected={sound === alarmSound}
              onPress={() => selectSound(sound)}
            />
          ))}
        </View>
      </ListSection>
      <Banner
        icon={Volume2}
        tone="secondary"
        title="Try it from the cabin"
        message="Turn up both the media and the alarm volume, run a one-minute timer, and check that you hear it with the door shut."
      />
    </Screen>
  )
}
