import { router } from 'expo-router'
import { act, screen } from 'expo-router/testing-library'
import { createLogbook } from '../factories/records'
import { createMorningSamples, RING, STRAP } from '../factories/samples'
import { createFakeHealthSource } from '../fakes/fake-health-source'
import { renderApp } from '../helpers/render-app'
import { openTab, press, setAppState } from '../helpers/user-actions'

const TODAY = '2027-01-14'

function renderSettings(options = {}) {
  return renderApp({ url: '/settings', logbook: createLogbook(), samples: createMorningSamples(TODAY, { hrvMs: 63 }), ...options })
}

describe('health access', () => {
  it('shows the date and app of each metric’s latest value', async () => {
    const samples = [
      ...createMorningSamples('2027-01-02', { source: STRAP, rhrBpm: null, sleepMinutes: null }),
      ...createMorningSamples('2027-01-13', { hrvMs: null }),
      ...createMorningSamples(TODAY, { hrvMs: null, rhrBpm: null }),
    ]
    await renderSettings({ samples })
    await press(/Health access/)
    expect(screen.getAllByText(/ · (Watch|Strap)/).map(text => text.props.children)).toEqual(['Jan 2, 2027 · Strap (SDNN)', 'Yesterday · Watch', 'Today · Watch'])
  })

  it('marks a metric that has never arrived', async () => {
    await renderSettings({ samples: createMorningSamples(TODAY, { hrvMs: null }) })
    await press(/Health access/)
    expect(screen.getAllByText('Nothing yet')).toHaveLength(1)
  })

  it('requests the permission', async () => {
    await renderSettings({ healthPermission: 'undetermined' })
    await press(/Health access/)
    await press('Allow access')
    expect(screen.getByText('Reading from Apple Health')).toBeOnTheScreen()
  })

  it('opens the settings of the health store', async () => {
    const healthSource = { ...createFakeHealthSource({ samples: createMorningSamples(TODAY) }), openSettings: jest.fn(async () => {}) }
    await renderSettings({ url: '/settings/health', services: { healthSource } })
    await press(/Change access/)
    expect(healthSource.openSettings).toHaveBeenCalledTimes(1)
  })

  it('reads older days again on request', async () => {
    const { services, stores } = await renderSettings({ url: '/settings/health' })
    services.healthSource.samples.push(...createMorningSamples('2026-06-01'))
    await press(/Read history again/)
    expect(Object.keys(stores.health.getState().days)).toContain('2026-06-01')
  })
})

describe('ring', () => {
  async function openRingScreen(sourceFields = {}) {
    const samples = createMorningSamples(TODAY, { source: RING, hrvMs: 41 })
    const ringSource = Object.assign(createFakeHealthSource({ samples, permission: 'undetermined' }), { name: 'Ring', ...sourceFields })
    await renderSettings({ services: { ringSource } })
    await press(/^Ring/)
    return ringSource
  }

  async function returnToToday() {
    act(() => router.back())
    await openTab('Today')
  }

  it('explains, without a ring source, that a ring in the health store already counts', async () => {
    await renderSettings()
    await press(/Not connected/)
    expect(screen.getByText(/A ring that writes to Apple Health already counts/)).toBeOnTheScreen()
  })

  it('puts the ring’s HRV on Today once connected', async () => {
    await openRingScreen()
    await press('Connect Ring')
    await returnToToday()
    expect(screen.getByText(/^41\b/)).toBeOnTheScreen()
  })

  it('restores the watch’s HRV on Today once disconnected', async () => {
    await openRingScreen()
    await press('Connect Ring')
    await press('Disconnect')
    await press('Disconnect and remove')
    await returnToToday()
    expect(screen.getByText(/^63\b/)).toBeOnTheScreen()
  })

  it('says so when the user refuses', async () => {
    await openRingScreen({ requestResult: 'denied' })
    await press('Connect Ring')
    expect(screen.getByText(/^Access wasn’t allowed/)).toBeOnTheScreen()
  })

  it('says so when connecting fails', async () => {
    await openRingScreen({ requestPermission: () => Promise.reject(new Error('Network error')) })
    await press('Connect Ring')
    expect(screen.getByText(/^Couldn’t connect Ring/)).toBeOnTheScreen()
  })

  it('reports a failed read of a connected ring', async () => {
    const ringSource = await openRingScreen()
    await press('Connect Ring')
    ringSource.readError = new Error('Network error')
    await setAppState('active')
    expect(screen.getByText('No new data from Ring')).toBeOnTheScreen()
  })
})
