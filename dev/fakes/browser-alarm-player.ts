import type { AlarmPlayer } from '@/services/alarm-player/alarm-player'
import { Asset } from 'expo-asset'
import { SOUND_ASSETS } from '@/services/alarm-player/sound-assets'

/** A browser rejects `play()` before the first click and after an early stop; expo-audio leaves that rejection unhandled. */
export function createBrowserAlarmPlayer(): AlarmPlayer {
  return {
    playAlarm: ({ sound }) => {
      const audio = new Audio(Asset.fromModule(SOUND_ASSETS[sound]).uri)
      audio.loop = true
      audio.play().catch((error: Error) => console.info(`Did not play sound=${sound}: ${error.message}`))
      return () => audio.pause()
    },
  }
}
