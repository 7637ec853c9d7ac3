import type { AlarmSound } from '@contracts/records'
import type { AlarmPlayer } from './alarm-player'
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio'
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics'
import { Vibration } from 'react-native'
import { SOUND_ASSETS } from './sound-assets'

const VIBRATION_STEP_MS = 700

function startSound(sound: AlarmSound): () => void {
  const player = createAudioPlayer(SOUND_ASSETS[sound])
  let isStopped = false
  player.loop = true
  setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' })
    .finally(() => {
      if (!isStopped)
        player.play()
    })
    // iOS refuses the audio session during a call. The vibration and the alarm screen continue.
    .catch((error: unknown) => console.warn(`Failed to play sound=${sound}`, error))
  return () => {
    isStopped = true
    player.pause()
    player.release()
  }
}

/** Haptics are off in Low Power Mode, so they alternate with the vibration motor. On Android one would cut off the other. */
function startVibration(): () => void {
  let stepIndex = 0
  function runStep(): void {
    if (stepIndex++ % 2 === 0)
      Vibration.vibrate(VIBRATION_STEP_MS)
    else
      void notificationAsync(NotificationFeedbackType.Error)
  }
  runStep()
  const interval = setInterval(runStep, VIBRATION_STEP_MS)
  return () => {
    clearInterval(interval)
    Vibration.cancel()
  }
}

export function createAlarmPlayer(): AlarmPlayer {
  return {
    playAlarm: ({ sound, vibrate }) => {
      const stopSound = startSound(sound)
      const stopVibration = vibrate ? startVibration() : undefined
      return () => {
        stopVibration?.()
        stopSound()
      }
    },
  }
}
