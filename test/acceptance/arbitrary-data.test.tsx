import { screen } from 'expo-router/testing-library'
import fc from 'fast-check'
import { addDays, MS_PER_MINUTE, toInstant } from '@/domain/dates'
import { SLEEP_STAGES } from '@/domain/health/health-sample'
import { createEnrollment, createLogbook, createSession } from '../factories/records'
import { renderApp } from '../helpers/render-app'

const TODAY = '2027-01-14'
const DAY_COUNT = 70

const valueArbitrary = fc.oneof(fc.constantFrom(0, 1, 25, 60, 255, 500, Number.NaN, Infinity), fc.double({ min: 25, max: 150 }))

const dayArbitrary = fc.record({
  hrv: valueArbitrary,
  rhr: valueArbitrary,
  stage: fc.constantFrom(...SLEEP_STAGES),
  sleepMinutes: fc.constantFrom(0, 1, 200, 480),
  hasSession: fc.boolean(),
})

function createSamples({ hrv, rhr, stage, sleepMinutes }, date) {
  const startMs = Date.parse(`${date}T00:30`)
  const span = { sourceId: 'watch', startAt: toInstant(startMs), endAt: toInstant(startMs + sleepMinutes * MS_PER_MINUTE) }
  return [{ ...span, kind: 'sleep', stage }, { ...span, kind: 'hrv', method: 'rmssd', value: hrv }, { ...span, kind: 'rhr', value: rhr }]
}

/** Returns the rendered text and props, SVG paths and accessibility labels included. */
function listRenderedValues() {
  // react-native-screens passes an unset boolean as the string "undefined".
  return screen.root.findAll(node => typeof node.type === 'string' && !node.type.startsWith('RNSScreen'))
    .flatMap(node => Object.values(node.props))
    .filter(value => typeof value === 'string' || typeof value === 'number')
    .map(String)
}

it.each(['/today', '/results', '/report/so-far'])('shows no NaN on %s for arbitrary samples', async (url) => {
  const historyArbitrary = fc.oneof(
    fc.array(dayArbitrary, { minLength: DAY_COUNT, maxLength: DAY_COUNT }),
    fc.array(dayArbitrary, { maxLength: 10 }),
    dayArbitrary.map(day => Array.from({ length: DAY_COUNT }).fill(day)),
  )
  await fc.assert(fc.asyncProperty(historyArbitrary, async (days) => {
    const dates = days.map((_, index) => addDays(TODAY, -index))
    const sessions = dates.filter((_, index) => days[index].hasSession).map(date => createSession(`${date}T08:35`))
    const logbook = createLogbook({ enrollments: [createEnrollment({ startDate: addDays(TODAY, -DAY_COUNT) })], sessions })
    const samples = days.flatMap((day, index) => createSamples(day, dates[index]))
    const { unmount } = await renderApp({ url, logbook, samples, isSubscribed: true })
    const values = listRenderedValues()
    unmount()
    expect(values).toEqual(expect.arrayContaining([expect.stringMatching(/Heat readiness|So far|Resting heart rate/)]))
    expect(values.filter(value => /NaN|Infinity|undefined/.test(value))).toEqual([])
  }), { seed: 1, numRuns: 15 })
})
