import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import { openSettings } from 'expo-linking'
import { router } from 'expo-router'
import { screen } from 'expo-router/testing-library'
import { Screen } from '@/components/ui/screen'
import { addDays, MS_PER_MINUTE } from '@/domain/dates'
import { createMorningSamples } from '../factories/samples'
import { listSessions, openReview, openSetup, renderToday, restartApp, setSwitch, startSession, suspendApp } from '../helpers/timer-actions'
import { advanceTime, openTab, press, setAppState, typeText } from '../helpers/user-actions'

jest.mock('expo-keep-awake', () => ({
  ...jest.requireActual('expo-keep-awake'),
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}))
jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openSettings: jest.fn() }))
jest.mock('@/components/ui/screen', () => {
  const actual = jest.requireActual('@/components/ui/screen')
  return { ...actual, Screen: jest.fn(actual.Screen) }
})

const ALARM_WARNING = 'The alarm will only sound while the app is open'

async function pressRepeatedly(name, count) {
  for (let index = 0; index < count; index++)
    await press(name)
}

function createSamplesWithHrv(hrvMs) {
  return [...[1, 2, 3].flatMap(dayCount => createMorningSamples(addDays('2027-01-14', -dayCount))), ...createMorningSamples('2027-01-14', { hrvMs })]
}

beforeEach(() => jest.clearAllMocks())

describe('a one-minute timer in the background', () => {
  async function startOneMinuteTimer() {
    const app = await openSetup()
    await pressRepeatedly('Decrease hot', 19)
    await press('Start')
    return app
  }

  it('leaves the system an alarm with sound and vibration', async () => {
    const { services } = await startOneMinuteTimer()
    await setAppState('background')
    expect(services.notifier.alarms).toMatchObject([{ atMs: Date.now() + MS_PER_MINUTE, sound: 'bell', vibrate: true }])
  })

  it('rings and vibrates until it is dismissed', async () => {
    const { services } = await startOneMinuteTimer()
    await suspendApp(1)
    await advanceTime(10 * MS_PER_MINUTE)
    expect([services.alarmPlayer.playing, services.notifier.alarms.length]).toEqual([[{ sound: 'bell', vibrate: true }], 1])
    await press(/Stop alarm/)
    expect([services.alarmPlayer.playing, services.notifier.alarms]).toEqual([[], []])
  })
})

describe('with health permission denied', () => {
  it('shows the permission banner on Today', async () => {
    await renderToday({ healthPermission: 'denied' })
    expect(screen.getByRole('button', { name: /Open settings/i })).toBeOnTheScreen()
  })

  it('runs and saves a session', async () => {
    const app = await openReview({ healthPermission: 'denied' })
    await press('Save session')
    expect(listSessions(app)).toMatchObject([{ hotMinutes: 20, source: 'timer' }])
  })
})

describe('setup', () => {
  it('starts the default session in two taps', async () => {
    await startSession()
    await advanceTime(1000)
    expect(screen.getByText('19:59')).toBeOnTheScreen()
  })

  it('has no cold plunge for Laukkanen by default', async () => {
    await openSetup()
    expect(screen.queryByLabelText(/^Cold: /)).toBeNull()
  })

  it('has a cold plunge for Søberg by default', async () => {
    await openSetup({ protocolKey: 'soberg' })
    expect(screen.getByLabelText('Cold: 4 min')).toBeOnTheScreen()
  })

  it('adds a cold block with the switch', async () => {
    await openSetup()
    await setSwitch('Cold plunge', true)
    await press('Start')
    expect(screen.getByText('Next: cold, 2 min')).toBeOnTheScreen()
  })

  it('warns above 30 minutes and not at 30', async () => {
    await openSetup()
    await pressRepeatedly('Increase hot', 10)
    expect(screen.queryByText(/More than 30 minutes/)).toBeNull()
    await press('Increase hot')
    expect(screen.getByText(/More than 30 minutes/)).toBeOnTheScreen()
  })

  it('remembers the temperature in the unit of the profile', async () => {
    await openSetup({ profile: { unit: 'C' } })
    await press('Increase temperature')
    await press('Start')
    await suspendApp(20)
    await press(/Stop alarm/)
    await press('Save session')
    await press('Start session')
    expect(screen.getByLabelText('Temperature: 80 °C')).toBeOnTheScreen()
  })

  it.each([[54, 15], [48, 10]])('shortens the session for HRV %i against 60 to %i minutes', async (hrvMs, minutes) => {
    await openSetup({ samples: createSamplesWithHrv(hrvMs) })
    await press(`Shorten to ${minutes} min`)
    expect(screen.getByText(`${minutes}:00`)).toBeOnTheScreen()
  })

  it('starts a full session on a Skip day', async () => {
    const { services } = await startSession({ samples: createSamplesWithHrv(48) })
    expect(services.notifier.alarms).toMatchObject([{ atMs: Date.now() + 20 * MS_PER_MINUTE }])
  })
})

describe('alarm permission', () => {
  it('gives the reason before the first prompt', async () => {
    const { services } = await openSetup({ notifier: { permission: 'undetermined' } })
    expect(screen.getByText(/so the alarm rings while it’s locked/)).toBeOnTheScreen()
    expect(services.notifier.permission).toBe('undetermined')
  })

  it('warns after the prompt is refused', async () => {
    await startSession({ notifier: { permission: 'undetermined', promptResult: 'denied' } })
    expect(screen.getByText(ALARM_WARNING)).toBeOnTheScreen()
  })

  it('warns when scheduling fails', async () => {
    await startSession({ notifier: { beforeSchedule: () => Promise.reject(new Error('Scheduling failed')) } })
    expect(screen.getByText(ALARM_WARNING)).toBeOnTheScreen()
  })

  it('links to system settings', async () => {
    await startSession({ notifier: { permission: 'denied' } })
    await press('Open settings')
    expect(openSettings).toHaveBeenCalled()
  })

  it('rings in the foreground when denied', async () => {
    const { services } = await startSession({ notifier: { permission: 'denied' } })
    await suspendApp(19.5)
    await advanceTime(0.5 * MS_PER_MINUTE)
    expect(services.alarmPlayer.playing).toHaveLength(1)
  })

  it('removes the warning after permission is granted in system settings', async () => {
    const { services } = await startSession({ notifier: { permission: 'denied' } })
    services.notifier.permission = 'granted'
    await suspendApp(1)
    expect(screen.queryByText(ALARM_WARNING)).toBeNull()
  })

  it('says when silent mode mutes the alarm', async () => {
    await startSession({ notifier: { ringsInSilentMode: false } })
    expect(screen.getByText(/Silent mode mutes the alarm/)).toBeOnTheScreen()
  })
})

describe('a running timer', () => {
  it('holds its time while paused', async () => {
    await startSession()
    await suspendApp(5)
    await press('Pause')
    await suspendApp(30)
    await press('Resume')
    expect(screen.getByText('15:00')).toBeOnTheScreen()
  })

  it('offers the next block after the alarm', async () => {
    await startSession({ protocolKey: 'soberg' })
    await suspendApp(19)
    await press(/Stop alarm/)
    await press('Start cold')
    expect(screen.getByText('4:00')).toBeOnTheScreen()
  })

  it('skips a block', async () => {
    await startSession({ protocolKey: 'totonou' })
    await press('Skip hot')
    await press('Skip block')
    expect(screen.getByRole('button', { name: 'Start cold' })).toBeOnTheScreen()
  })

  it('is reachable from Today', async () => {
    const app = await startSession()
    await press('Minimize timer')
    await press(/Return to session/)
    expect(app.getPathname()).toBe('/timer')
  })

  it('opens the alarm over another tab', async () => {
    await startSession()
    await press('Minimize timer')
    await openTab('Log')
    await suspendApp(20)
    expect(screen.getByText('Time to step out')).toBeOnTheScreen()
  })

  it('opens the alarm when its notification launches the app', async () => {
    await restartApp(await startSession(), 21)
    expect(screen.getByText('Time to step out')).toBeOnTheScreen()
  })

  it('shows its remaining time on Today after a restart', async () => {
    await restartApp(await startSession(), 5)
    expect(screen.getByText('15:00')).toBeOnTheScreen()
  })

  it('keeps the screen awake until the review', async () => {
    await startSession()
    expect([activateKeepAwakeAsync.mock.calls.length, deactivateKeepAwake.mock.calls.length]).toEqual([1, 0])
    await press('Finish')
    await press('Finish and review')
    expect(deactivateKeepAwake).toHaveBeenCalledTimes(1)
  })

  it('does not re-render its screen each second', async () => {
    await startSession()
    Screen.mockClear()
    await advanceTime(5000)
    expect(screen.getByText('19:55')).toBeOnTheScreen()
    expect(Screen).not.toHaveBeenCalled()
  })
})

describe('an alarm over another screen', () => {
  async function ringOverPrivacyScreen() {
    const app = await startSession()
    await press('Minimize timer')
    await openTab('Settings')
    await press('Privacy')
    await suspendApp(20)
    return app
  }

  it('plays once over a screen of the root stack', async () => {
    const { services } = await ringOverPrivacyScreen()
    expect(services.alarmPlayer.playing).toHaveLength(1)
  })

  it('leads from a screen of the root stack to Today, with no history', async () => {
    const app = await ringOverPrivacyScreen()
    await press(/Stop alarm/)
    await press('Save session')
    expect([app.getPathname(), router.canDismiss()]).toEqual(['/today', false])
  })

  it('returns to a form with unsaved changes after the review', async () => {
    const app = await startSession()
    await press('Minimize timer')
    await openTab('Log')
    await press('Add past session')
    await typeText('Note', 'Lakeside')
    await suspendApp(20)
    await press(/Stop alarm/)
    await press('Save session')
    expect([app.getPathname(), screen.getByLabelText('Note').props.value]).toEqual(['/session/new', 'Lakeside'])
  })
})

describe('alarm settings', () => {
  it('previews a sound for a few seconds', async () => {
    const { services } = await renderToday({ url: '/settings/alarm' })
    await press(/Pulse/, 'radio')
    expect(services.alarmPlayer.playing).toEqual([{ sound: 'pulse', vibrate: false }])
    await advanceTime(3000)
    expect(services.alarmPlayer.playing).toEqual([])
  })

  it('applies the sound to a running timer', async () => {
    const { services } = await startSession()
    await press('Minimize timer')
    await openTab('Settings')
    await press(/Alarm sound/)
    await press(/Rise/, 'radio')
    expect(services.notifier.alarms).toMatchObject([{ sound: 'rise' }])
  })

  it('rings without vibration when it is switched off', async () => {
    const { services } = await renderToday({ url: '/settings' })
    await setSwitch('Vibration', false)
    await openTab('Today')
    await press('Start session')
    await press('Start')
    await suspendApp(20)
    expect(services.alarmPlayer.playing).toEqual([{ sound: 'bell', vibrate: false }])
  })
})
