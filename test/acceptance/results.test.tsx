import type { Profile } from '@contracts/records'
import type { WeekFixture } from '../factories/report-input'
import type { RenderAppOptions } from '../helpers/render-app'
import { fireEvent, screen } from '@testing-library/react-native'
import { createAlternatingWeeks, createOffWeek, createReportInput, createReportSamples, createTargetWeek, getDate } from '../factories/report-input'
import { createFakeHealthSource } from '../fakes/fake-health-source'
import { renderApp } from '../helpers/render-app'
import { advanceTime, openTab, press } from '../helpers/user-actions'

const SO_FAR_URL = '/report/so-far'
const OTHER_METRICS = { rhr: 55, sleep: 420 }
const THIN_WEEKS = [createTargetWeek({ hrv: 60, ...OTHER_METRICS }), createOffWeek({ hrv: 50, ...OTHER_METRICS })]
const EFFECT_WEEKS = createAlternatingWeeks('hrv', [58, 59, 60, 61], [50, 51, 52, 53]).map(week => ({ ...week, ...OTHER_METRICS }))

/** Starts a subscriber's app on the Monday after `weeks`. */
async function renderWeeks(weeks: WeekFixture[], { profile, ...options }: RenderAppOptions & { profile?: Partial<Profile> } = {}) {
  const { logbook, today } = createReportInput(weeks, profile)
  return renderApp({ logbook, now: `${today}T09:00`, samples: createReportSamples(weeks), isSubscribed: true, url: SO_FAR_URL, ...options })
}

describe('one target week and one off week', () => {
  async function openThinReport() {
    await renderWeeks(THIN_WEEKS, { url: '/' })
    await openTab('Results')
    await press('Open full report')
  }

  it('labels all three metrics "Needs more data" and shows no trend line', async () => {
    await openThinReport()
    expect(screen.getAllByRole('button', { name: /^(HRV|Resting heart rate|Sleep): Needs more data$/ })).toHaveLength(3)
    expect(screen.getAllByText('Not enough weeks yet.')).toHaveLength(3)
    expect(screen.queryByRole('img', { name: /chart/ })).toBeNull()
  })

  it('shows the means and the progress on each side', async () => {
    await openThinReport()
    expect(screen.getByLabelText('Target weeks, 60.0 ms, Average of 6 days')).toBeOnTheScreen()
    expect(screen.getByLabelText('Off weeks, 50.0 ms, Average of 6 days')).toBeOnTheScreen()
    expect(screen.getAllByText('6 of 14')).toHaveLength(6)
  })

  it.each([['Move your start date back', '/settings/start-date'], ['Add past sessions', '/session/new']])('offers "%s"', async (title, expectedPath) => {
    const app = await renderWeeks(THIN_WEEKS, { url: '/results' })
    await press(new RegExp(title))
    expect(app.getPathname()).toBe(expectedPath)
  })
})

describe('results list', () => {
  it('has a "So far" report in the first week', async () => {
    await renderWeeks([createTargetWeek({ hrv: 50 })], { url: '/results', now: `${getDate(0, 4)}T09:00` })
    expect(screen.getByText('Your first week is under way.')).toBeOnTheScreen()
  })

  it('opens the report of a week, which leaves out later weeks', async () => {
    await renderWeeks(EFFECT_WEEKS, { url: '/results' })
    await press('Oct 19 – 25. On target. HRV: Signal probable. Resting heart rate: Below threshold. Sleep: Below threshold')
    expect(screen.getByLabelText('Off weeks, 51.0 ms, Average of 18 days')).toBeOnTheScreen()
  })

  it('marks a probable signal that does not hold week by week', async () => {
    await renderWeeks(createAlternatingWeeks('hrv', [50, 80, 50], [50, 51, 49]), { url: '/results' })
    expect(screen.getByRole('button', { name: /^Oct 12 – 18\. Off target\. HRV: Signal probable, unconfirmed\./ })).toBeOnTheScreen()
  })

  it('mounts only the first rows of a long history', async () => {
    await renderWeeks(Array.from({ length: 60 }, () => createOffWeek()), { url: '/results' })
    expect(screen.getAllByRole('button', { name: /Off target/ }).length).toBeLessThan(20)
  })

  it('reflects a session that was deleted while another tab was open', async () => {
    const { stores } = await renderWeeks(THIN_WEEKS, { url: '/results' })
    await openTab('Log')
    await press(/Monday 14/)
    await press('Delete session')
    await openTab('Results')
    expect(stores.logbook.getState().logbook.sessions).toHaveLength(4)
    expect(screen.getByRole('button', { name: /^Sep 14 – 20\. No sessions/ })).toBeOnTheScreen()
  })
})

describe('report with an effect', () => {
  it('states the difference, its check and its source', async () => {
    await renderWeeks(EFFECT_WEEKS)
    expect(screen.getByText('Your HRV runs higher in weeks you hit your target.')).toBeOnTheScreen()
    expect(screen.getByText('+8.0 ms, better in target weeks')).toBeOnTheScreen()
    expect(screen.getByText('It holds week by week.')).toBeOnTheScreen()
    expect(screen.getByText('From Watch (SDNN)')).toBeOnTheScreen()
  })

  it('calls a higher resting heart rate worse', async () => {
    await renderWeeks(createAlternatingWeeks('rhr', [60, 61, 62], [50, 51, 52]))
    expect(screen.getByText('+10.0 bpm, worse in target weeks')).toBeOnTheScreen()
  })

  it('shows the difference of the displayed means', async () => {
    await renderWeeks(createAlternatingWeeks('hrv', [54.96, 50, 59.92], [54.84, 50, 59.68]))
    expect(screen.getByText('+0.2 ms, in the better direction')).toBeOnTheScreen()
  })

  it('explains a label when it is tapped', async () => {
    await renderWeeks(EFFECT_WEEKS)
    await press('HRV: Signal probable')
    expect(screen.getByText(/bigger than your day-to-day ups and downs/)).toBeOnTheScreen()
  })

  it('gives the chart a spoken summary', async () => {
    await renderWeeks(EFFECT_WEEKS)
    expect(screen.getByRole('img', { name: /^HRV chart of the last 8 weeks, ranging from 50\.0 ms to 61\.0 ms\. Week of Sep 7, on target: 58\.0 ms\./ })).toBeOnTheScreen()
  })

  it('reads out the touched week', async () => {
    await renderWeeks(EFFECT_WEEKS)
    fireEvent(screen.getByTestId('hrv-trend-plot'), 'layout', { nativeEvent: { layout: { width: 328 } } })
    fireEvent(screen.getByTestId('hrv-trend-plot'), 'responderGrant', { nativeEvent: { locationX: 320 } })
    await advanceTime(0)
    expect(screen.getByText('Week of Oct 26, off target')).toBeOnTheScreen()
    expect(screen.getByText('53.0 ms')).toBeOnTheScreen()
  })

  it('leads from the evidence note to the citations', async () => {
    await renderWeeks(EFFECT_WEEKS)
    expect(screen.getByText(/observational, and later trials are more guarded/)).toBeOnTheScreen()
    await press('Studies and method')
    expect(screen.getByRole('link', { name: 'Open the paper: Laukkanen 2015' })).toBeOnTheScreen()
  })
})

describe('peer position', () => {
  it('gives its source and limits in one tap', async () => {
    await renderWeeks(EFFECT_WEEKS)
    await press('HRV: Above the 75th percentile. Approximate, among women aged 35–44')
    expect(screen.getByText('Voss 2015, PLOS ONE')).toBeOnTheScreen()
    expect(screen.getByText(/Overnight watch values tend to rank high/)).toBeOnTheScreen()
  })

  it('is replaced by a link for a skipped profile', async () => {
    const app = await renderWeeks(EFFECT_WEEKS, { profile: { sex: null } })
    expect(screen.queryByText(/percentile/)).toBeNull()
    await press('Complete your profile')
    expect(app.getPathname()).toBe('/settings/profile')
  })

  it('says when no figures cover the age', async () => {
    await renderWeeks(EFFECT_WEEKS, { profile: { birthYear: 1945 } })
    expect(screen.getByText('No peer position: the published figures don’t cover your age.')).toBeOnTheScreen()
  })
})

describe('missing data', () => {
  it('tells someone who never missed a week why there is no comparison', async () => {
    await renderWeeks([0, 1, 2, 3].map(() => createTargetWeek({ hrv: 50 })))
    expect(screen.getByText(/no off weeks to compare with\. There’s no need to skip one/)).toBeOnTheScreen()
  })

  it('says that the wearable does not write a metric', async () => {
    await renderWeeks(EFFECT_WEEKS.map(week => ({ ...week, hrv: undefined })))
    expect(screen.getByText(/^Your wearable hasn’t written HRV/)).toBeOnTheScreen()
  })

  it('says which weeks add no days', async () => {
    await renderWeeks([...THIN_WEEKS, { sessionDays: [] }, { sessionDays: [] }, { sessionDays: [6] }])
    expect(screen.getByText(/2 weeks with no session add no days\. 1 week with sessions only on Sunday adds no days\./)).toBeOnTheScreen()
  })

  it('says that there is no health data when permission is denied', async () => {
    await renderWeeks(THIN_WEEKS, { healthPermission: 'denied' })
    expect(screen.getByText('No health data yet.')).toBeOnTheScreen()
  })
})

describe('deep links', () => {
  it.each(['latest', '2026-02-30', getDate(0, 1), getDate(2)])('explain that /report/%s has no report', async (weekStart) => {
    const app = await renderWeeks(THIN_WEEKS, { url: `/report/${weekStart}` })
    expect(screen.getByText('No report for that week')).toBeOnTheScreen()
    await press('See all results')
    expect(app.getPathname()).toBe('/results')
  })

  it.each(['/results', SO_FAR_URL, `/report/${getDate(7)}`])('show an unpaid user no figure at %s', async (url) => {
    await renderWeeks(EFFECT_WEEKS, { url, isSubscribed: false })
    expect(await screen.findByRole('button', { name: /Restore/ })).toBeOnTheScreen()
    expect(screen.queryByText(/\+8\.0 ms/)).toBeNull()
  })

  it('open the evidence screen for an unpaid user', async () => {
    await renderWeeks(THIN_WEEKS, { url: '/evidence', isSubscribed: false })
    expect(screen.getByText('How your report works')).toBeOnTheScreen()
  })
})

describe('during a read of history', () => {
  /** Delivers the newest slice, then waits in the second read until the returned function is called. */
  async function renderPausedRead() {
    const healthSource = createFakeHealthSource({ samples: createReportSamples(EFFECT_WEEKS) })
    const { readSamples } = healthSource
    let resumeRead
    const resumed = new Promise((resolve) => {
      resumeRead = resolve
    })
    healthSource.readSamples = range => healthSource.readRanges.length === 0 ? readSamples(range) : resumed.then(() => readSamples(range))
    await renderWeeks(EFFECT_WEEKS, { url: '/results', services: { healthSource } })
    return resumeRead
  }

  it('shows no result from the first slices', async () => {
    await renderPausedRead()
    expect(screen.getByText('Reading your health data…')).toBeOnTheScreen()
  })

  it('shows the result when the read ends', async () => {
    const resumeRead = await renderPausedRead()
    resumeRead()
    expect(await screen.findByText(/^Your HRV runs higher/)).toBeOnTheScreen()
  })
})
