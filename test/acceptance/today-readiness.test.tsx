import { act, screen } from 'expo-router/testing-library'
import { RefreshControl } from 'react-native'
import { listDates, MS_PER_MINUTE } from '@/domain/dates'
import { createLogbook, createSession } from '../factories/records'
import { createMorningSamples, createSleepSample, createStageSamples } from '../factories/samples'
import { createFakeHealthSource } from '../fakes/fake-health-source'
import { renderApp } from '../helpers/render-app'
import { advanceTime, press, setAppState } from '../helpers/user-actions'

const TODAY = '2027-01-14'
const NO_MORNING_DATA = 'No morning data: sync your wearable'
const USUAL_WEEK = listDates('2027-01-07', '2027-01-13').flatMap(date => createMorningSamples(date))

function renderToday(samples, options = {}) {
  return renderApp({ logbook: createLogbook(), samples, ...options })
}

function renderMorning(morningValues = {}, options = {}) {
  return renderToday([...USUAL_WEEK, ...createMorningSamples(TODAY, morningValues)], options)
}

function getHeading(name) {
  return screen.getByRole('heading', { name })
}

function getRefreshControl() {
  return screen.UNSAFE_getByType(RefreshControl)
}

describe('readiness call', () => {
  it('is Skip when HRV is 20% below its 7-day mean', async () => {
    await renderMorning({ hrvMs: 48 })
    expect(getHeading('Skip')).toBeOnTheScreen()
    expect(screen.getByText(/^Your HRV is 20% below your usual week\./)).toBeOnTheScreen()
  })

  it('is Go hot on a usual morning', async () => {
    await renderMorning()
    expect(getHeading('Go hot')).toBeOnTheScreen()
  })

  it('is Go gentle once the weekly minutes are banked', async () => {
    const sessions = ['08', '09', '11', '13'].map(day => createSession(`2027-01-${day}T18:00`))
    await renderMorning({}, { logbook: createLogbook({ sessions }) })
    expect(getHeading('Go gentle')).toBeOnTheScreen()
    expect(screen.getByText('80 of 80 min')).toBeOnTheScreen()
  })

  it('marks a higher HRV as better and a higher resting heart rate as worse', async () => {
    await renderMorning({ hrvMs: 66, rhrBpm: 58 })
    expect(screen.getByLabelText('10% above, better than usual')).toBeOnTheScreen()
    expect(screen.getByLabelText('3 above, worse than usual')).toBeOnTheScreen()
  })

  it('is explained with the user’s own baseline', async () => {
    await renderMorning({ hrvMs: 48 })
    await press('How the call is made')
    expect(screen.getByText(/Your usual week is 60 ms\./)).toBeOnTheScreen()
  })
})

describe('missing data', () => {
  it('asks for a sync when nothing is dated today', async () => {
    await renderToday(USUAL_WEEK)
    expect(getHeading(NO_MORNING_DATA)).toBeOnTheScreen()
  })

  it('marks HRV as missing and still gives a call', async () => {
    await renderMorning({ hrvMs: null })
    expect(screen.getByText('No data today')).toBeOnTheScreen()
    expect(getHeading('Go hot')).toBeOnTheScreen()
  })

  it('counts the baseline days and gives no call from heart values alone', async () => {
    await renderToday(listDates('2027-01-12', TODAY).flatMap(date => createMorningSamples(date, { sleepMinutes: null })))
    expect(screen.getAllByText('Building your baseline')).toHaveLength(2)
    expect(screen.getAllByText('2 of 3 days')).toHaveLength(2)
    expect(getHeading('No call yet')).toBeOnTheScreen()
  })

  it('does not ask for a sync during the first read', async () => {
    const healthSource = { ...createFakeHealthSource(), readSamples: () => new Promise(() => {}) }
    await renderToday([], { services: { healthSource } })
    expect(getHeading('Checking this morning’s data')).toBeOnTheScreen()
  })

  it('shows the banner and offers a session when permission is denied', async () => {
    await renderToday([], { healthPermission: 'denied' })
    expect(screen.getByText('Health access is off')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Start session' })).toBeEnabled()
  })
})

describe('erased data', () => {
  it('leaves Today for onboarding', async () => {
    const app = await renderMorning()
    act(() => app.stores.logbook.getState().reset())
    await advanceTime(0)
    expect(app.getPathname()).toMatch(/^\/onboarding/)
  })
})

describe('sleep score', () => {
  it('is 100 for 480 minutes, 92% efficiency, 35% deep and REM, the median onset and 4 awakenings', async () => {
    const night = createStageSamples('2027-01-13T23:00', [
      ['deep', 72],
      ['awake', 10],
      ['light', 104],
      ['awake', 10],
      ['light', 104],
      ['awake', 11],
      ['light', 104],
      ['awake', 11],
      ['rem', 96],
    ])
    await renderToday([...USUAL_WEEK, ...night])
    expect(screen.getByLabelText('Sleep score 100 of 100')).toBeOnTheScreen()
    for (const part of ['Performance: 8 h', 'Efficiency: 92%', 'Restorative: 35%', 'Bedtime: On time', 'Interruptions: 4 times'])
      expect(screen.getByLabelText(`${part}, 20 of 20 points`)).toBeOnTheScreen()
  })

  it('is rescaled for a night without stages', async () => {
    await renderToday([...USUAL_WEEK, createSleepSample('asleep', '2027-01-13T23:00', '2027-01-14T05:24')])
    expect(screen.getByLabelText('Restorative: No stage data, not scored')).toBeOnTheScreen()
    expect(screen.getByLabelText('Sleep score 95 of 100')).toBeOnTheScreen()
  })

  it('marks bedtime as provisional on the first night', async () => {
    await renderToday(createMorningSamples(TODAY))
    expect(screen.getByLabelText('Bedtime: Provisional, 20 of 20 points')).toBeOnTheScreen()
  })

  it('says that there is no night to score', async () => {
    await renderMorning({ sleepMinutes: null })
    expect(screen.getByText('No sleep to score')).toBeOnTheScreen()
  })

  it('explains each part in a sheet', async () => {
    await renderMorning()
    await press('How sleep is scored')
    expect(screen.getAllByText(/^\w+ · 20 of 20$/)).toHaveLength(5)
  })
})

describe('refresh', () => {
  it('reads a late night on a pull', async () => {
    const { services } = await renderToday(USUAL_WEEK)
    services.healthSource.samples = [...USUAL_WEEK, ...createMorningSamples(TODAY)]
    act(() => getRefreshControl().props.onRefresh())
    await advanceTime(0)
    expect(getHeading('Go hot')).toBeOnTheScreen()
  })

  it('keeps the call and ends the spinner when the read of a pull fails', async () => {
    const { services } = await renderMorning()
    services.healthSource.readError = new Error('Read failed')
    act(() => getRefreshControl().props.onRefresh())
    await advanceTime(0)
    expect(getHeading('Go hot')).toBeOnTheScreen()
    expect(getRefreshControl().props.refreshing).toBe(false)
  })

  it('drops yesterday’s call at midnight', async () => {
    await renderMorning({}, { now: `${TODAY}T23:59` })
    expect(getHeading('Go hot')).toBeOnTheScreen()
    await advanceTime(MS_PER_MINUTE)
    expect(screen.getByText('Friday, January 15')).toBeOnTheScreen()
    expect(getHeading(NO_MORNING_DATA)).toBeOnTheScreen()
  })

  it('shows the next morning’s call on foreground', async () => {
    const { services } = await renderMorning()
    await setAppState('background')
    jest.setSystemTime(new Date('2027-01-15T07:30'))
    services.healthSource.samples.push(...createMorningSamples('2027-01-15', { hrvMs: 54 }))
    await setAppState('active')
    expect(getHeading('Go gentle')).toBeOnTheScreen()
  })
})
