import { act, screen } from '@testing-library/react-native'
import { router } from 'expo-router'
import { MS_PER_DAY } from '@/domain/dates'
import { createLogbook, createSession } from '../factories/records'
import { createMorningSamples } from '../factories/samples'
import { createFakeNetwork } from '../fakes/fake-network'
import { createInMemoryServer } from '../fakes/in-memory-server'
import { renderApp } from '../helpers/render-app'
import { createSignedInPhone, EMAIL } from '../helpers/test-phone'
import { advanceTime, press } from '../helpers/user-actions'

async function openDeleteData({ isSignedIn = false } = {}) {
  const server = createInMemoryServer()
  const network = createFakeNetwork(server)
  const logbook = createLogbook({ sessions: [createSession('2027-01-12T18:00')] })
  const app = await renderApp({ logbook, samples: createMorningSamples('2027-01-14'), isSubscribed: true, url: '/settings', services: { api: network.api } })
  if (isSignedIn) {
    const account = app.stores.account.getState()
    await act(async () => {
      await account.requestCode(EMAIL)
      await account.verifyCode(EMAIL, server.readLatestCode(EMAIL))
      await account.syncNow()
    })
  }
  await press('Delete all data')
  return { ...app, server, network, countSessions: () => app.stores.logbook.getState().logbook.sessions.length }
}

async function confirmDeletion() {
  await press('Delete all data')
  await press('Delete everything')
  await advanceTime(10)
}

describe('signed out', () => {
  it('says that there is no backup', async () => {
    await openDeleteData()
    expect(screen.getByText('This phone isn’t backed up')).toBeOnTheScreen()
  })

  it('says that an earlier backup stays', async () => {
    const { stores } = await openDeleteData({ isSignedIn: true })
    act(() => stores.account.getState().signOut())
    expect(screen.getByText('Your cloud backup stays')).toBeOnTheScreen()
  })

  it('offers an export first', async () => {
    const { services } = await openDeleteData()
    await press(/^Export a copy first/)
    expect(services.fileExchange.sharedFiles).toHaveLength(1)
  })

  it('deletes nothing when cancelled', async () => {
    const { countSessions } = await openDeleteData()
    await press('Delete all data')
    await press('Cancel')
    expect(countSessions()).toBe(1)
  })

  it('returns to onboarding with no way back', async () => {
    await openDeleteData()
    await confirmDeletion()
    expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen()
    expect(router.canGoBack()).toBe(false)
  })

  it('stores nothing again while onboarding is open', async () => {
    const { services } = await openDeleteData()
    await confirmDeletion()
    await advanceTime(60_000)
    expect([...services.storage.getAllKeys(), ...services.healthStorage.getAllKeys()]).toEqual([])
  })
})

describe('signed in', () => {
  it('keeps the backup by default', async () => {
    const { server, countSessions } = await openDeleteData({ isSignedIn: true })
    await confirmDeletion()
    expect(countSessions()).toBe(0)
    expect((await createSignedInPhone(server)).logbook.sessions).toHaveLength(1)
  })

  it('deletes the backup when chosen', async () => {
    const { server, countSessions } = await openDeleteData({ isSignedIn: true })
    await press(/^Delete my backup/, 'radio')
    await confirmDeletion()
    expect(countSessions()).toBe(0)
    expect((await createSignedInPhone(server)).logbook.sessions).toHaveLength(0)
  })

  it('warns about changes that are not backed up', async () => {
    const { stores, network } = await openDeleteData({ isSignedIn: true })
    network.mode = 'offline'
    act(() => stores.logbook.getState().saveProfile({ unit: 'C' }))
    expect(screen.getByText('1 change on this phone isn’t backed up yet and will be lost.')).toBeOnTheScreen()
  })

  it('deletes nothing without a connection', async () => {
    const { network, countSessions } = await openDeleteData({ isSignedIn: true })
    network.mode = 'offline'
    await press(/^Delete my backup/, 'radio')
    await confirmDeletion()
    expect(screen.getByText(/^Nothing on this phone was deleted\. No connection/)).toBeOnTheScreen()
    expect(countSessions()).toBe(1)
  })

  it('deletes nothing when the sign-in has expired', async () => {
    const { server, countSessions } = await openDeleteData({ isSignedIn: true })
    server.advanceClock(365 * MS_PER_DAY)
    await press(/^Delete my backup/, 'radio')
    await confirmDeletion()
    expect(screen.getByText(/^Nothing on this phone was deleted\. Your sign-in has expired/)).toBeOnTheScreen()
    expect(countSessions()).toBe(1)
  })
})
