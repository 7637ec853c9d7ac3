import type { AlarmSound } from '@contracts/records'
import { useEffect, useState } from 'react'
import { useServices } from './use-app-context'

/** Two repetitions of a sound's pattern. */
const PREVIEW_MS = 2900

interface SoundPreview {
  playingSound: AlarmSound | null
  /** Replaces the preview that is playing. */
  playPreview: (sound: AlarmSound) => void
}

export function useSoundPreview(): SoundPreview {
  const { alarmPlayer } = useServices()
  // A new object for each request restarts a sound that is already playing.
  const [preview, setPreview] = useState<{ sound: AlarmSound } | null>(null)

  useEffect(() => {
    if (!preview)
      return
    const stopAlarm = alarmPlayer.playAlarm({ sound: preview.sound, vibrate: false })
    const timeoutId = setTimeout(setPreview, PREVIEW_MS, null)
    return () => {
      clearTimeout(timeoutId)
      stopAlarm()
    }
  }, [preview, alarmPlayer])

  return { playingSound: preview?.sound ?? null, playPreview: sound => setPreview({ sound }) }
}
