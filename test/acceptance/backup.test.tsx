import type { FakeNetwork } from '../fakes/fake-network'
import type { InMemoryServer } from '../fakes/in-memory-server'
import NetInfo from '@react-native-community/netinfo'
import { router } from 'expo-router'
import { act, screen } from 'expo-router/testing-library'
import { MS_PER_DAY } from '@/domain/dates'
import { CHANGE_DELAY_MS } from '@/stores/sync/sync-loop'
import { createEnrollment, createLogbook, createSession } from '../factories/records'
import { createFakeNetwork } from '../fakes/fake-network'
import { createInMemoryServer } from '../fakes/in-memory-server'
import { renderApp } from '../helpers/render-app'
import { signIn } from '../helpers/sign-in-actions'
import { createSignedInPhone } from '../helpers/test-phone'
import { advanceTime, openTab, press, setAppState, typeText } from '../helpers/user-actions'

let server: InMemoryServer
let network: FakeNetwork
let app: Awaited<ReturnType<typeof renderApp>>

const readBackupSessions = async () => (await createSignedInPhone(server)).logbook.sessions

async function editMondaySession() {
  await openTab('Log')
  await press(/Monday 11/)
  await typeText('Hot, min', '15')
  await press('Save')
  await advanceTime(CHANGE_DELAY_MS)
}

async function openAccountScreen() {
  await openTab('Settings')
  await press(/Account and backup/)
}

async function emitConnection(isConnected: boolean) {
  act(() => jest.mocked(NetInfo.addEventListener).mock.calls.forEach(([listener]) => listener({ isConnected })))
  await advanceTime(0)
}

beforeEach(async () => {
  jest.mocked(NetInfo.addEventListener).mockClear()
  server = createInMemoryServer()
  network = createFakeNetwork(server)
  const logbook = createLogbook({ enrollments: [createEnrollment({ startDate: '2027-01-11' })], sessions: [createSession('2027-01-11T18:00'), createSession('2027-01-12T18:00')] })
  app = await renderApp({ url: '/settings', logbook, services: { api: network.api } })
  await press(/Sign in to back up/)
  await signIn(server)
})

describe('a session that is edited and then deleted', () => {
  it('is gone from the log and the week totals of a second phone after sign-in', async () => {
    await editMondaySession()
    expect(screen.getByText('1 of 4 sessions · 35 min')).toBeOnTheScreen()
    await press(/Monday 11/)
    await press('Delete session')
    expect(screen.getByText('1 of 4 sessions · 20 min')).toBeOnTheScreen()
    await advanceTime(CHANGE_DELAY_MS)
    app.unmount()

    await renderApp({ services: { api: server } })
    await press('I already have an account')
    await signIn(server)
    await openTab('Log')
    expect(screen.getByText('1 of 4 sessions · 20 min')).toBeOnTheScreen()
    expect(screen.queryByText('Monday 11')).toBeNull()
  })
})

describe('sync', () => {
  it('runs after a change', async () => {
    await editMondaySession()
    expect((await readBackupSessions())[0]?.hotMinutes).toBe(15)
  })

  it.each([
    ['on foreground', () => setAppState('active')],
    ['on reconnect', () => emitConnection(false).then(() => emitConnection(true))],
    ['on demand', () => openAccountScreen().then(() => press('Back up now'))],
  ])('runs %s', async (_name, trigger) => {
    await createSignedInPhone(server, createLogbook({ sessions: [createSession('2027-01-13T18:00')] }))
    await trigger()
    expect(app.stores.logbook.getState().logbook.sessions).toHaveLength(3)
  })

  it('shows "No connection" and the count waiting in Settings', async () => {
    network.mode = 'offline'
    await editMondaySession()
    await openTab('Settings')
    expect(screen.getByText('No connection · 1 change waiting')).toBeOnTheScreen()
  })

  it('explains a full backup', async () => {
    jest.spyOn(server, 'syncRows').mockResolvedValueOnce({ ok: false, failure: { code: 'account_full' } })
    await openAccountScreen()
    await press('Back up now')
    expect(screen.getByText(/Your backup is full/)).toBeOnTheScreen()
  })
})

describe('an expired token', () => {
  beforeEach(() => server.advanceClock(91 * MS_PER_DAY))

  it('leads to sign-in, which uploads the queue', async () => {
    await editMondaySession()
    expect(screen).toHavePathname('/sign-in')
    await signIn(server)
    expect((await readBackupSessions())[0]?.hotMinutes).toBe(15)
  })

  it('leads to sign-in at the next start too', async () => {
    await setAppState('active')
    app.unmount()
    await renderApp({ services: app.services })
    expect(screen).toHavePathname('/sign-in')
  })

  it('lets the user go back to Today without signing in', async () => {
    await setAppState('active')
    app.unmount()
    await renderApp({ services: app.services })
    act(() => router.back())
    await advanceTime(0)
    expect(screen).toHavePathname('/today')
  })

  it('waits until a running timer is saved', async () => {
    await openTab('Today')
    await press('Start session')
    await press('Start')
    await advanceTime(61_000)
    await setAppState('active')
    expect([app.stores.account.getState().isExpired, screen.getPathname()]).toEqual([true, '/timer'])
    await press('Finish')
    await press('Finish and review')
    await press('Save session')
    await advanceTime(10)
    expect(screen).toHavePathname('/sign-in')
  })
})

describe('the account screen', () => {
  beforeEach(openAccountScreen)

  it('signs out and keeps the logs', async () => {
    await press('Sign out')
    await press('Sign out of this phone')
    expect(screen.getByText('Backup is off')).toBeOnTheScreen()
    expect(app.stores.logbook.getState().logbook.sessions).toHaveLength(2)
  })

  it('says that deleting the account does not cancel a subscription', async () => {
    await press('Delete account')
    expect(screen.getByText(/does not cancel a subscription/)).toBeOnTheScreen()
  })

  it('deletes the account and its backup', async () => {
    await press('Delete account')
    await press('Delete account and backup')
    expect(await screen.findByText(/^Account deleted/)).toBeOnTheScreen()
    expect(await readBackupSessions()).toEqual([])
  })

  it('reports a deletion that did not reach the server', async () => {
    network.mode = 'offline'
    await press('Delete account')
    await press('Delete account and backup')
    expect(await screen.findByText(/^No connection\. Check/)).toBeOnTheScreen()
  })

  it('asks for a sign-in before it deletes with an expired token', async () => {
    server.advanceClock(91 * MS_PER_DAY)
    await press('Delete account')
    await press('Delete account and backup')
    await advanceTime(10)
    expect(screen).toHavePathname('/sign-in')
  })
})
