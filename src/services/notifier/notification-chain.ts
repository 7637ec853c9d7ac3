import type { NotificationBehavior, NotificationPermissionsStatus } from 'expo-notifications'
import type { AlarmRequest, Notifier, NotifierPermission } from './notifier'
import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'
import { MS_PER_SECOND } from '@/domain/dates'

const CHAIN_LENGTH = 20
const CHAIN_INTERVAL_MS = 30 * MS_PER_SECOND
/** Android channels are immutable. Increment this when `createChannel` or a sound changes. */
const CHANNEL_VERSION = 1
/** Alternating pause and vibration durations in ms, about as long in total as one sound. */
const VIBRATION_PATTERN = Array.from({ length: 20 }, () => [450, 1000]).flat()

function listNotificationIds(alarmId: string): string[] {
  return Array.from({ length: CHAIN_LENGTH }, (_, index) => `${alarmId}-${index}`)
}

function toPermission({ granted, canAskAgain, ios }: NotificationPermissionsStatus): NotifierPermission {
  if (granted)
    return ios?.allowsSound === false ? 'denied' : 'granted'
  // Android 13 reports the status `denied` before the first prompt.
  return canAskAgain ? 'undetermined' : 'denied'
}

/** Returns the id of a channel that plays on the alarm stream, which silent mode does not mute. */
async function createChannel({ sound, vibrate }: AlarmRequest): Promise<string> {
  const channelId = `alarm-v${CHANNEL_VERSION}-${sound}-${vibrate ? 'vibration' : 'no-vibration'}`
  const channel = await Notifications.setNotificationChannelAsync(channelId, {
    name: `Session alarm (${sound}${vibrate ? ', with vibration' : ''})`,
    importance: Notifications.AndroidImportance.MAX,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
    audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM, contentType: Notifications.AndroidAudioContentType.SONIFICATION },
    sound: `${sound}.wav`,
    enableVibrate: vibrate,
    ...(vibrate && { vibrationPattern: VIBRATION_PATTERN }),
  })
  if (channel && channel.importance < Notifications.AndroidImportance.DEFAULT)
    throw new Error(`Channel ${channelId} is blocked or silent: importance=${channel.importance}`)
  return channelId
}

/**
 * AlarmPlayer is inaudible when the media volume is off, so the chain sounds in the foreground too. Android ducks the
 * player meanwhile. iOS would play both, so it skips the first notification and joins after CHAIN_INTERVAL_MS.
 */
function getForegroundBehavior(identifier: string): NotificationBehavior {
  const isPresented = Platform.OS === 'android' || !identifier.endsWith('-0')
  // Android plays the sound of an unlisted notification on the ring stream, and no call stops it.
  return { shouldPlaySound: isPresented, shouldShowList: isPresented, shouldShowBanner: false, shouldSetBadge: false }
}

/** A notification sounds once, for under 30 seconds, so one alarm is a chain of notifications. */
export function createNotificationChain(): Notifier {
  Notifications.setNotificationHandler({ handleNotification: async ({ request }) => getForegroundBehavior(request.identifier) })

  async function getPermission(): Promise<NotifierPermission> {
    return toPermission(await Notifications.getPermissionsAsync())
  }

  return {
    getPermission,
    requestPermission: async () => toPermission(await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })),
    scheduleAlarm: async (request) => {
      const permission = await getPermission()
      if (permission !== 'granted')
        throw new Error(`Cannot schedule notifications with permission=${permission}`)
      const channelId = Platform.OS === 'android' ? await createChannel(request) : undefined
      // iOS truncates the date to whole seconds and rejects one that is not in the future.
      const firstAtMs = Math.ceil(Math.max(request.atMs, Date.now() + MS_PER_SECOND) / MS_PER_SECOND) * MS_PER_SECOND
      // Sequential, so that no call is in flight after a rejection, when the caller may cancel.
      for (const [index, identifier] of listNotificationIds(request.id).entries()) {
        await Notifications.scheduleNotificationAsync({
          identifier,
          content: { title: request.title, body: request.body, sound: `${request.sound}.wav`, interruptionLevel: 'timeSensitive' },
          trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: firstAtMs + index * CHAIN_INTERVAL_MS, channelId },
        })
      }
      return { ringsInSilentMode: Platform.OS === 'android' }
    },
    cancelAlarm: async (id) => {
      const identifiers = listNotificationIds(id)
      await Promise.all(identifiers.map(identifier => Notifications.cancelScheduledNotificationAsync(identifier)))
      await Promise.all(identifiers.map(identifier => Notifications.dismissNotificationAsync(identifier)))
    },
  }
}
