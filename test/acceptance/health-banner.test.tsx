import { openSettings } from 'expo-linking'
import { screen } from 'expo-router/testing-library'
import { HealthReadError } from '@/services/health/health-read-error'
import { createLogbook } from '../factories/records'
import { createMorningSamples } from '../factories/samples'
import { createFakeHealthSource } from '../fakes/fake-health-source'
import { renderApp } from '../helpers/render-app'
import { advanceTime, press, setAppState } from '../helpers/user-actions'

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openSettings: jest.fn(async () => {}) }))

const TODAY = '2027-01-14'
const HRV_TEXT = /^63\b/

async function renderToday(sourceFields = {}) {
  const healthSource = Object.assign(createFakeHealthSource({ samples: createMorningSamples(TODAY, { hrvMs: 63 }) }), sourceFields)
  await renderApp({ logbook: createLogbook(), services: { healthSource } })
  return healthSource
}

async function returnToApp() {
  await setAppState('background')
  await setAppState('active')
}

beforeEach(() => jest.mocked(openSettings).mockClear())

describe('with the permission denied', () => {
  it('explains that readiness and results need the data', async () => {
    await renderToday({ permission: 'denied' })
    expect(screen.getByText('Health access is off')).toBeOnTheScreen()
    expect(screen.getByText(/^Readiness and results need/)).toBeOnTheScreen()
  })

  it('links to the system settings', async () => {
    await renderToday({ permission: 'denied' })
    await press('Open settings')
    expect(openSettings).toHaveBeenCalledTimes(1)
  })

  it('links to the settings of a health store that has its own', async () => {
    const source = await renderToday({ permission: 'denied', openSettings: jest.fn(async () => {}) })
    await press('Open settings')
    expect(source.openSettings).toHaveBeenCalledTimes(1)
  })

  it('says so when the settings cannot be opened', async () => {
    await renderToday({ permission: 'denied', openSettings: () => Promise.reject(new Error('No activity found')) })
    await press('Open settings')
    expect(screen.getByText(/^Couldn’t open settings/)).toBeOnTheScreen()
  })

  it('gives way to the values when the user returns with access allowed', async () => {
    const source = await renderToday({ permission: 'denied' })
    source.permission = 'granted'
    await returnToApp()
    expect(screen.queryByText('Health access is off')).toBeNull()
    expect(screen.getByText(HRV_TEXT)).toBeOnTheScreen()
  })
})

it('asks for a permission that was never requested', async () => {
  await renderToday({ permission: 'undetermined' })
  await press('Allow access')
  expect(screen.getByText(HRV_TEXT)).toBeOnTheScreen()
})

it('names both causes of an empty read when the store hides denials', async () => {
  await renderToday({ samples: [], hiddenDenialPath: 'Health › Apps' })
  expect(screen.getByText(/Either access is off or your wearable hasn’t synced.*Health › Apps/)).toBeOnTheScreen()
})

it('points to the wearable’s app after an empty read with known access', async () => {
  await renderToday({ samples: [] })
  expect(screen.getByText(/Turn on sharing with Apple Health/)).toBeOnTheScreen()
})

it('shows the values of a partial grant beside its notice', async () => {
  await renderToday({ permission: 'partial' })
  expect(screen.getByText('Some health data isn’t shared')).toBeOnTheScreen()
  expect(screen.getByText(HRV_TEXT)).toBeOnTheScreen()
})

it.each([['unavailable', 'Install'], ['update_required', 'Update']])('opens the store listing when the health store is %s', async (permission, label) => {
  const source = await renderToday({ permission, openStoreListing: jest.fn(async () => {}) })
  await press(label)
  expect(source.openStoreListing).toHaveBeenCalledTimes(1)
})

it('says so when the device has no health store to install', async () => {
  await renderToday({ permission: 'unavailable' })
  expect(screen.getByText('Apple Health isn’t available here')).toBeOnTheScreen()
})

describe('after a failed read', () => {
  it('keeps the earlier values on screen', async () => {
    const source = await renderToday()
    source.readError = new Error('Query failed')
    await returnToApp()
    expect(screen.getByText('Couldn’t update from Apple Health')).toBeOnTheScreen()
    expect(screen.getByText(HRV_TEXT)).toBeOnTheScreen()
  })

  it('reads again on request', async () => {
    const source = await renderToday({ readError: new HealthReadError('rate_limited') })
    source.readError = null
    await press('Try again')
    expect(screen.queryByText('Reading is paused')).toBeNull()
    expect(screen.getByText(HRV_TEXT)).toBeOnTheScreen()
  })

  it('shows no banner for a locked store', async () => {
    await renderToday({ readError: new HealthReadError('locked') })
    expect(screen.queryByRole('button', { name: /Open settings|Try again/ })).toBeNull()
  })
})

describe('during the first read', () => {
  function renderSlowRead() {
    const readSamples = async () => {
      await new Promise(resolve => setTimeout(resolve, 1000))
      return createMorningSamples(TODAY, { hrvMs: 63 })
    }
    return renderToday({ readSamples })
  }

  it('shows today beside the progress', async () => {
    await renderSlowRead()
    await advanceTime(1000)
    expect(screen.getByRole('progressbar', { name: 'History read' })).toHaveAccessibilityValue({ now: 4 })
    expect(screen.getByText(HRV_TEXT)).toBeOnTheScreen()
  })

  it('removes the progress at the end', async () => {
    await renderSlowRead()
    await advanceTime(30_000)
    expect(screen.queryByText('Reading your history')).toBeNull()
  })
})
