import type { AlarmKitModule } from '@modules/alarm-kit'
import type { Notifier } from './notifier'

/** Rings through AlarmKit, and through `fallback` when AlarmKit is unauthorized or fails. */
export function createAlarmKitNotifier(alarmKit: AlarmKitModule, fallback: Notifier): Notifier {
  return {
    getPermission: async () => {
      const authorization = alarmKit.getAuthorization()
      if (authorization === 'granted')
        return 'granted'
      const fallbackPermission = await fallback.getPermission()
      return fallbackPermission === 'denied' ? authorization : fallbackPermission
    },
    requestPermission: async () => {
      const authorization = await alarmKit.requestAuthorization().catch(() => 'denied')
      return authorization === 'granted' ? 'granted' : fallback.requestPermission()
    },
    scheduleAlarm: async (request) => {
      if (alarmKit.getAuthorization() !== 'granted')
        return fallback.scheduleAlarm(request)
      try {
        await alarmKit.scheduleAlarm(request.id, request.atMs, request.title, `${request.sound}.wav`)
        return { ringsInSilentMode: true }
      }
      catch {
        // `requestPermission` skips this prompt for a user who allows AlarmKit.
        await fallback.requestPermission()
        return fallback.scheduleAlarm(request)
      }
    },
    cancelAlarm: async (id) => {
      await fallback.cancelAlarm(id).finally(() => alarmKit.cancelAlarm(id))
    },
  }
}
