import type { AlarmSound } from '@contracts/records'

export interface AlarmOptions {
  sound: AlarmSound
  vibrate: boolean
}

/** Rings an alarm while the app is in the foreground. */
export interface AlarmPlayer {
  /** Repeats the sound and the vibration until the returned function is called. */
  playAlarm: (options: AlarmOptions) => () => void
}
