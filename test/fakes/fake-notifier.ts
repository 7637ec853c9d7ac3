import type { AlarmRequest, Notifier, NotifierPermission } from '@/services/notifier/notifier'

export interface FakeNotifier extends Notifier {
  permission: NotifierPermission
  /** What the user chooses when `permission` is undetermined and a prompt is shown. */
  promptResult: NotifierPermission
  ringsInSilentMode: boolean
  /** Awaited inside `scheduleAlarm`, to delay or fail it. */
  beforeSchedule: () => Promise<void>
  /** The alarms that are pending or delivered. */
  alarms: AlarmRequest[]
}

export function createFakeNotifier(overrides: Partial<FakeNotifier> = {}): FakeNotifier {
  const notifier: FakeNotifier = {
    permission: 'granted',
    promptResult: 'granted',
    ringsInSilentMode: true,
    beforeSchedule: async () => {},
    alarms: [],
    getPermission: async () => notifier.permission,
    requestPermission: async () => {
      if (notifier.permission === 'undetermined')
        notifier.permission = notifier.promptResult
      return notifier.permission
    },
    scheduleAlarm: async (request) => {
      await notifier.beforeSchedule()
      notifier.alarms.push(request)
      return { ringsInSilentMode: notifier.ringsInSilentMode }
    },
    cancelAlarm: async (id) => {
      notifier.alarms = notifier.alarms.filter(alarm => alarm.id !== id)
    },
    ...overrides,
  }
  return notifier
}
