import type { AlarmRequest, Notifier, NotifierPermission } from '@/services/notifier/notifier'

/** The app has one alarm. A constant id lets any later process cancel it, with nothing stored. */
const ALARM_ID = '5f0c1f0e-7a3b-4d52-9c41-0a5e7b1d2c63'

export type DesiredAlarm = Omit<AlarmRequest, 'id'>

/** How the current alarm rings while the app is not open. */
export type AlarmDelivery = 'always' | 'unless_silent' | 'never'

export interface AlarmStatus {
  /** Null until it has been read. */
  permission: NotifierPermission | null
  /** Null while no alarm is desired. */
  delivery: AlarmDelivery | null
}

interface AlarmSchedulerOptions {
  notifier: Notifier
  getDesiredAlarm: () => DesiredAlarm | null
  onStatus: (status: Partial<AlarmStatus>) => void
}

/**
 * Returns a function that makes the notifier's alarm equal to `getDesiredAlarm()`. Its calls run one
 * after another, so a cancellation always follows a schedule that was in flight. It never rejects.
 */
export function createAlarmScheduler({ notifier, getDesiredAlarm, onStatus }: AlarmSchedulerOptions): () => Promise<void> {
  let queue = Promise.resolve()
  /** Identifies the last alarm and permission that were applied in full. */
  let appliedKey: string | null = null

  async function scheduleAlarm(alarm: DesiredAlarm, permission: NotifierPermission): Promise<AlarmDelivery> {
    if (permission !== 'granted')
      return 'never'
    const { ringsInSilentMode } = await notifier.scheduleAlarm({ ...alarm, id: ALARM_ID })
    return ringsInSilentMode ? 'always' : 'unless_silent'
  }

  async function applyDesiredAlarm(): Promise<void> {
    // A failed read must not prevent a cancellation.
    const permission = await notifier.getPermission().catch((): NotifierPermission => 'denied')
    onStatus({ permission })
    const alarm = getDesiredAlarm()
    const key = JSON.stringify([alarm, permission])
    // An alarm that is due keeps its remaining notifications until it is dismissed.
    if (key === appliedKey || (alarm && alarm.atMs <= Date.now()))
      return
    appliedKey = null
    // A failed cancellation must not prevent the new alarm. The next call repeats both.
    const isCancelled = await notifier.cancelAlarm(ALARM_ID).then(() => true, () => false)
    onStatus({ delivery: alarm && await scheduleAlarm(alarm, permission) })
    if (isCancelled)
      appliedKey = key
  }

  return () => {
    queue = queue.then(applyDesiredAlarm).catch(() => onStatus({ delivery: getDesiredAlarm() && 'never' }))
    return queue
  }
}
