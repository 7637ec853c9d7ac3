import type { AlarmSound } from '@contracts/records'

/** `undetermined` means that `requestPermission` can show a prompt. */
export type NotifierPermission = 'granted' | 'denied' | 'undetermined'

export interface AlarmRequest {
  /** A UUID. */
  id: string
  atMs: number
  sound: AlarmSound
  vibrate: boolean
  title: string
  body: string
}

export interface ScheduledAlarm {
  ringsInSilentMode: boolean
}

/** Rings an alarm while the app is in the background or closed. */
export interface Notifier {
  getPermission: () => Promise<NotifierPermission>
  /** Prompts for whatever the user has not yet decided. */
  requestPermission: () => Promise<NotifierPermission>
  /** Rejects when the alarm would not ring. The caller first cancels an earlier alarm with the same id. */
  scheduleAlarm: (request: AlarmRequest) => Promise<ScheduledAlarm>
  /** Removes everything pending or delivered for `id`. An unknown id is not an error. */
  cancelAlarm: (id: string) => Promise<void>
}
