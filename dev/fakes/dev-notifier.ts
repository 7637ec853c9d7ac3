import type { Notifier, NotifierPermission } from '@/services/notifier/notifier'
import { toInstant } from '@/domain/dates'

/** Logs alarms to the console. An undetermined permission becomes granted at the first request. */
export function createDevNotifier({ permission = 'granted' }: { permission?: NotifierPermission } = {}): Notifier {
  let currentPermission = permission
  return {
    getPermission: async () => currentPermission,
    requestPermission: async () => {
      if (currentPermission === 'undetermined')
        currentPermission = 'granted'
      return currentPermission
    },
    scheduleAlarm: async ({ atMs, sound, title }) => {
      console.info(`Alarm scheduled: at=${toInstant(atMs)} sound=${sound} title="${title}"`)
      return { ringsInSilentMode: true }
    },
    cancelAlarm: async () => console.info('Alarm cancelled'),
  }
}
