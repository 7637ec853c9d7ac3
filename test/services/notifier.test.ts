import { requireAlarmKit } from '@modules/alarm-kit'
import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'
import { createAlarmKitNotifier } from '@/services/notifier/alarm-kit-notifier'
import { createNotifier } from '@/services/notifier/create-notifier'
import { createNotificationChain } from '@/services/notifier/notification-chain'
import { createFakeNotifier } from '../fakes/fake-notifier'

jest.mock('@modules/alarm-kit')
jest.mock('expo-notifications', () => ({
  // The package's index needs native modules, so only its enums are loaded.
  ...jest.requireActual('expo-notifications/src/Notifications.types'),
  ...jest.requireActual('expo-notifications/src/NotificationChannelManager.types'),
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
}))

const NOW_MS = Date.parse('2027-01-14T18:00Z')
const REQUEST = { id: '0b8e7a52-3c1d-4f6e-8a90-1b2c3d4e5f60', atMs: NOW_MS + 60_000, sound: 'pulse', vibrate: true, title: 'Time to step out', body: 'Next: cold, 2 min' } as const
const library = jest.mocked(Notifications)

const listScheduled = () => library.scheduleNotificationAsync.mock.calls.map(([request]) => request)

function createAlarmKit(authorization) {
  return {
    getAuthorization: () => authorization,
    requestAuthorization: jest.fn(async () => authorization),
    scheduleAlarm: jest.fn(async () => {}),
    cancelAlarm: jest.fn(async () => {}),
  }
}

beforeEach(() => {
  jest.clearAllMocks()
  jest.useFakeTimers({ now: NOW_MS })
  library.getPermissionsAsync.mockResolvedValue({ granted: true, canAskAgain: true })
  library.setNotificationChannelAsync.mockImplementation(async (id, channel) => ({ id, ...channel }))
})

afterEach(() => jest.useRealTimers())

describe('notification chain', () => {
  it.each([
    [{ granted: true, canAskAgain: true }, 'granted'],
    [{ granted: true, canAskAgain: true, ios: { allowsSound: false } }, 'denied'],
    [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  ])('reads %j as %s', async (response, expected) => {
    library.getPermissionsAsync.mockResolvedValue(response)
    expect(await createNotificationChain().getPermission()).toBe(expected)
  })

  it('requests alerts and sounds', async () => {
    library.requestPermissionsAsync.mockResolvedValue({ granted: true })
    await createNotificationChain().requestPermission()
    expect(library.requestPermissionsAsync).toHaveBeenCalledWith({ ios: { allowAlert: true, allowSound: true } })
  })

  it('schedules 20 notifications 30 seconds apart', async () => {
    await createNotificationChain().scheduleAlarm(REQUEST)
    expect(listScheduled().map(({ trigger }) => trigger.date)).toEqual(Array.from({ length: 20 }, (_, index) => REQUEST.atMs + index * 30_000))
  })

  it('makes each notification time-sensitive with the chosen sound', async () => {
    await createNotificationChain().scheduleAlarm(REQUEST)
    expect(listScheduled().map(({ content }) => content))
      .toEqual(Array.from({ length: 20 }).fill({ title: REQUEST.title, body: REQUEST.body, sound: 'pulse.wav', interruptionLevel: 'timeSensitive' }))
  })

  it.each([[60_400, 61_000], [-5000, 1000]])('moves an alarm %i ms away to the whole future second at %i ms', async (delayMs, expectedMs) => {
    await createNotificationChain().scheduleAlarm({ ...REQUEST, atMs: NOW_MS + delayMs })
    expect(listScheduled()[0].trigger.date).toBe(NOW_MS + expectedMs)
  })

  it('rings in silent mode only on Android', async () => {
    expect(await createNotificationChain().scheduleAlarm(REQUEST)).toEqual({ ringsInSilentMode: Platform.OS === 'android' })
  })

  it('rejects without permission', async () => {
    library.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false })
    await expect(createNotificationChain().scheduleAlarm(REQUEST)).rejects.toThrow('permission=denied')
  })

  it.each(['cancelScheduledNotificationAsync', 'dismissNotificationAsync'])('calls %s for the whole chain from a new instance', async (method) => {
    await createNotificationChain().scheduleAlarm(REQUEST)
    await createNotificationChain().cancelAlarm(REQUEST.id)
    expect(library[method].mock.calls.flat()).toEqual(listScheduled().map(({ identifier }) => identifier))
  })
})

describe('a notification in the foreground', () => {
  async function getBehavior(index) {
    await createNotificationChain().scheduleAlarm(REQUEST)
    const [handler] = library.setNotificationHandler.mock.lastCall
    return handler.handleNotification({ request: listScheduled()[index] })
  }

  it('sounds only on Android when it is the first of the chain', async () => {
    const isAndroid = Platform.OS === 'android'
    expect(await getBehavior(0)).toMatchObject({ shouldPlaySound: isAndroid, shouldShowList: isAndroid })
  })

  it.each([1, 10, 19])('sounds at index %i', async (index) => {
    expect(await getBehavior(index)).toMatchObject({ shouldPlaySound: true, shouldShowList: true })
  })
})

describe('notification channel', () => {
  let platform
  beforeEach(() => platform = jest.replaceProperty(Platform, 'OS', 'android'))
  afterEach(() => platform.restore())

  it('uses the alarm stream at maximum importance', async () => {
    await createNotificationChain().scheduleAlarm(REQUEST)
    expect(library.setNotificationChannelAsync).toHaveBeenCalledWith(listScheduled()[0].trigger.channelId, expect.objectContaining({
      importance: Notifications.AndroidImportance.MAX,
      audioAttributes: expect.objectContaining({ usage: Notifications.AndroidAudioUsage.ALARM }),
      sound: 'pulse.wav',
      enableVibrate: true,
    }))
  })

  it('has one id for each combination of sound and vibration', async () => {
    for (const settings of [{}, { sound: 'bell' }, { vibrate: false }])
      await createNotificationChain().scheduleAlarm({ ...REQUEST, ...settings })
    expect(new Set(listScheduled().map(({ trigger }) => trigger.channelId)).size).toBe(3)
  })

  it('rejects when the user has blocked the channel', async () => {
    library.setNotificationChannelAsync.mockResolvedValue({ importance: Notifications.AndroidImportance.NONE })
    await expect(createNotificationChain().scheduleAlarm(REQUEST)).rejects.toThrow('blocked or silent')
  })
})

describe('createAlarmKitNotifier', () => {
  it('schedules only the system alarm when authorized', async () => {
    const alarmKit = createAlarmKit('granted')
    const fallback = createFakeNotifier()
    await createAlarmKitNotifier(alarmKit, fallback).scheduleAlarm(REQUEST)
    expect(alarmKit.scheduleAlarm).toHaveBeenCalledWith(REQUEST.id, REQUEST.atMs, REQUEST.title, 'pulse.wav')
    expect(fallback.alarms).toEqual([])
  })

  it('falls back when unauthorized', async () => {
    const fallback = createFakeNotifier()
    await createAlarmKitNotifier(createAlarmKit('denied'), fallback).scheduleAlarm(REQUEST)
    expect(fallback.alarms).toEqual([REQUEST])
  })

  it('asks for the notification permission when the system alarm fails', async () => {
    const alarmKit = createAlarmKit('granted')
    alarmKit.scheduleAlarm.mockRejectedValue(new Error('maximumLimitReached'))
    const fallback = createFakeNotifier({ permission: 'undetermined' })
    await createAlarmKitNotifier(alarmKit, fallback).scheduleAlarm(REQUEST)
    expect(fallback.permission).toBe('granted')
  })

  it('falls back when the system alarm fails', async () => {
    const alarmKit = createAlarmKit('granted')
    alarmKit.scheduleAlarm.mockRejectedValue(new Error('maximumLimitReached'))
    const fallback = createFakeNotifier()
    await createAlarmKitNotifier(alarmKit, fallback).scheduleAlarm(REQUEST)
    expect(fallback.alarms).toEqual([REQUEST])
  })

  it.each([
    ['granted', 'denied', 'granted'],
    ['undetermined', 'denied', 'undetermined'],
    ['denied', 'granted', 'granted'],
    ['denied', 'undetermined', 'undetermined'],
    ['denied', 'denied', 'denied'],
  ])('combines authorization=%s and permission=%s as %s', async (authorization, permission, expected) => {
    expect(await createAlarmKitNotifier(createAlarmKit(authorization), createFakeNotifier({ permission })).getPermission()).toBe(expected)
  })

  it.each([['granted', 'undetermined'], ['denied', 'granted']])('after authorization=%s leaves the notification permission %s', async (authorization, expected) => {
    const fallback = createFakeNotifier({ permission: 'undetermined' })
    await createAlarmKitNotifier(createAlarmKit(authorization), fallback).requestPermission()
    expect(fallback.permission).toBe(expected)
  })

  it('cancels both mechanisms', async () => {
    const alarmKit = createAlarmKit('granted')
    const fallback = createFakeNotifier({ alarms: [REQUEST] })
    await createAlarmKitNotifier(alarmKit, fallback).cancelAlarm(REQUEST.id)
    expect([alarmKit.cancelAlarm.mock.calls, fallback.alarms]).toEqual([[[REQUEST.id]], []])
  })
})

describe('createNotifier', () => {
  it('uses AlarmKit only on iOS', async () => {
    const alarmKit = createAlarmKit('granted')
    jest.mocked(requireAlarmKit).mockReturnValue(alarmKit)
    await createNotifier().scheduleAlarm(REQUEST)
    expect(alarmKit.scheduleAlarm).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0)
  })
})
