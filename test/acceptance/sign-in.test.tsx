import type { FakeNetwork } from '../fakes/fake-network'
import type { InMemoryServer } from '../fakes/in-memory-server'
import { screen } from 'expo-router/testing-library'
import { MS_PER_MINUTE } from '@/domain/dates'
import { createEnrollment, createLogbook, createSession } from '../factories/records'
import { createFakeNetwork } from '../fakes/fake-network'
import { createInMemoryServer } from '../fakes/in-memory-server'
import { DEFAULT_NOW, renderApp } from '../helpers/render-app'
import { CODE_LABEL, requestCode, signIn, typeCode } from '../helpers/sign-in-actions'
import { createSignedInPhone, EMAIL } from '../helpers/test-phone'
import { advanceTime, openTab, press, typeText } from '../helpers/user-actions'

let server: InMemoryServer
let network: FakeNetwork

async function openFromWelcome() {
  const app = await renderApp({ services: { api: network.api } })
  await press('I already have an account')
  return app
}

async function openFromSettings(logbook = createLogbook()) {
  const app = await renderApp({ url: '/settings', logbook, services: { api: network.api } })
  await press(/Sign in to back up/)
  return app
}

function createBackup() {
  return createSignedInPhone(server, createLogbook({ enrollments: [createEnrollment({ protocolKey: 'soberg' })], sessions: [createSession('2027-01-11T18:00')] }))
}

const getWrongCode = () => server.readLatestCode(EMAIL) === '000000' ? '111111' : '000000'

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(DEFAULT_NOW) })
  server = createInMemoryServer()
  network = createFakeNetwork(server)
})

describe('the address step', () => {
  beforeEach(() => openFromWelcome())

  it('accepts an address with spaces and capitals', async () => {
    await requestCode(' Sauna@Example.com ')
    expect(screen.getByText(EMAIL)).toBeOnTheScreen()
  })

  it('explains an invalid address', async () => {
    await requestCode('sauna@example')
    expect(screen.getByText(/Enter an email address like/)).toBeOnTheScreen()
  })

  it('says when there is no connection, and keeps the address', async () => {
    network.mode = 'offline'
    await requestCode()
    expect(screen.getByText(/^No connection/)).toBeOnTheScreen()
    expect(screen.getByLabelText('Email address')).toHaveDisplayValue(EMAIL)
  })

  it('says when the email could not be sent', async () => {
    server.setMailFailing(true)
    await requestCode()
    expect(screen.getByText(/couldn’t send the email/)).toBeOnTheScreen()
  })

  it('names the wait after too many codes', async () => {
    jest.spyOn(server, 'requestCode').mockResolvedValue({ ok: false, failure: { code: 'rate_limited', retryAfterSeconds: 601 } })
    await requestCode()
    expect(screen.getByText('Too many attempts. Try again in 11 min.')).toBeOnTheScreen()
  })

  it('takes a code that was requested earlier', async () => {
    await server.requestCode(EMAIL)
    await typeText('Email address', EMAIL)
    await press('I already have a code')
    await typeCode(server.readLatestCode(EMAIL))
    expect(screen.getByText('No backup yet')).toBeOnTheScreen()
  })
})

describe('the code step', () => {
  beforeEach(async () => {
    await openFromWelcome()
    await requestCode()
  })

  it('signs in with a pasted code that has a space', async () => {
    await typeCode(server.readLatestCode(EMAIL).replace(/^.../, '$& '))
    expect(screen.getByText('No backup yet')).toBeOnTheScreen()
  })

  it('explains a wrong code and clears it', async () => {
    await typeCode(getWrongCode())
    expect(screen.getByText(/wrong or has expired/)).toBeOnTheScreen()
    expect(screen.getByLabelText(CODE_LABEL)).toHaveDisplayValue('')
  })

  it('explains an expired code', async () => {
    server.advanceClock(11 * MS_PER_MINUTE)
    await typeCode(server.readLatestCode(EMAIL))
    expect(screen.getByText(/wrong or has expired/)).toBeOnTheScreen()
  })

  it('keeps the code for another try after a lost connection', async () => {
    network.mode = 'offline'
    await typeCode(server.readLatestCode(EMAIL))
    network.mode = 'online'
    await press('Sign in')
    expect(await screen.findByText('No backup yet')).toBeOnTheScreen()
  })

  it('counts down to the next code', async () => {
    await advanceTime(10_000)
    expect(screen.getByText('You can ask for a new code in 20 s')).toBeOnTheScreen()
  })

  it('sends a new code and restarts the countdown', async () => {
    const requestSpy = jest.spyOn(server, 'requestCode')
    await advanceTime(30_000)
    await press('Send a new code')
    expect(await screen.findByText('You can ask for a new code in 30 s')).toBeOnTheScreen()
    expect(requestSpy).toHaveBeenCalledTimes(1)
  })

  it('goes back to the typed address', async () => {
    await press('Use a different address')
    expect(screen.getByLabelText('Email address')).toHaveDisplayValue(EMAIL)
  })
})

describe('signing in from onboarding', () => {
  it('restores the backup and skips onboarding', async () => {
    await createBackup()
    await openFromWelcome()
    await signIn(server)
    expect(screen).toHavePathname('/today')
    await openTab('Log')
    expect(screen.getByText('Monday 11')).toBeOnTheScreen()
  })

  it('continues to onboarding when the account has no backup', async () => {
    await openFromWelcome()
    await signIn(server)
    await press('Set up Afterheat')
    expect(screen).toHavePathname('/onboarding/profile')
  })

  it('shows that it is restoring', async () => {
    jest.spyOn(server, 'syncRows').mockReturnValue(new Promise(() => {}))
    await openFromWelcome()
    await signIn(server)
    expect(screen.getByText('Restoring your backup…')).toBeOnTheScreen()
  })

  it('retries a restore that failed', async () => {
    await createBackup()
    jest.spyOn(server, 'syncRows').mockResolvedValueOnce({ ok: false, failure: { code: 'offline' } })
    await openFromWelcome()
    await signIn(server)
    await press('Try again')
    await advanceTime(10)
    expect(screen).toHavePathname('/today')
  })
})

describe('signing in from Settings', () => {
  it('returns to Settings with the backup time', async () => {
    await openFromSettings()
    await signIn(server)
    expect(screen).toHavePathname('/settings')
    expect(screen.getByText(/^Backed up · Today, 0?9:00/)).toBeOnTheScreen()
  })

  it('takes the protocol of the backup', async () => {
    await createBackup()
    await openFromSettings(createLogbook({ enrollments: [createEnrollment({ protocolKey: 'ramp', startDate: '2027-01-14' })] }))
    await signIn(server)
    expect(screen.getByText(/Søberg contrast/)).toBeOnTheScreen()
  })

  describe('with the logs of another account', () => {
    beforeEach(async () => {
      await openFromSettings({ ...createLogbook({ sessions: [createSession('2027-01-11T18:00')] }), account: { userId: 'other', lastSyncAt: null } })
      await signIn(server)
    })

    it('uploads them after a confirmation', async () => {
      await press('Add logs and sign in')
      await advanceTime(10)
      expect((await createSignedInPhone(server)).logbook.sessions).toHaveLength(1)
    })

    it('uploads nothing after a cancellation', async () => {
      await press('Cancel')
      expect([screen.getByLabelText('Email address').props.value, network.syncRequests]).toEqual([EMAIL, []])
    })
  })
})

describe('a build without a server', () => {
  it('says that backup is not available', async () => {
    await renderApp({ services: { api: null } })
    await press('I already have an account')
    expect(screen.getByText('Backup isn’t available')).toBeOnTheScreen()
  })
})
