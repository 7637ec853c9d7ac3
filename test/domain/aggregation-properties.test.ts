import fc from 'fast-check'
import { getUtcOffsetMinutes, MS_PER_MINUTE, toInstant } from '@/domain/dates'
import { aggregateSamples } from '@/domain/health/aggregate-samples'
import { healthDaysSchema } from '@/domain/health/health-days-schema'
import { HRV_METHODS, SLEEP_STAGES } from '@/domain/health/health-sample'
import { applyDayChanges } from '@/domain/health/merge-days'
import { getSampleSpan } from '@/domain/health/read-plan'
import { reconcileSlice } from '@/domain/health/reconcile-slice'
import { dateToDayNumber } from '@/domain/health/wall-clock'
import { createSession } from '../factories/records'
import { STRAP, WATCH } from '../factories/samples'

const PARAMETERS = { seed: 20270111, numRuns: 200 }
// The week contains a daylight saving change in North America.
const FIRST_DATE = '2027-03-10'
const DAY_COUNT = 7
const STEP_MS = 30 * MS_PER_MINUTE
const SESSIONS = [createSession('2027-03-11T05:00', { hotMinutes: 60 }), createSession('2027-03-13T23:30', { hotMinutes: 60 })]

// A coarse grid makes equal starts and ends frequent.
const spanArbitrary = fc.tuple(fc.nat(DAY_COUNT * 48), fc.nat(20)).map(([startStep, stepCount]) => {
  const startMs = Date.parse(`${FIRST_DATE}T00:00`) + startStep * STEP_MS
  return { startAt: toInstant(startMs), endAt: toInstant(startMs + stepCount * STEP_MS) }
})
const readingArbitrary = fc.oneof(
  fc.record({ kind: fc.constant('sleep' as const), stage: fc.constantFrom(...SLEEP_STAGES) }),
  fc.record({ kind: fc.constant('hrv' as const), method: fc.constantFrom(...HRV_METHODS), value: fc.nat(6000).map(tenths => tenths / 10) }),
  fc.record({ kind: fc.constant('rhr' as const), value: fc.nat(255) }),
)
const sourceArbitrary = fc.constantFrom(WATCH, { ...WATCH, sourceName: 'Renamed watch' }, STRAP)
const samplesArbitrary = fc.array(
  fc.tuple(sourceArbitrary, spanArbitrary, readingArbitrary).map(([source, span, reading]) => ({ ...source, ...span, ...reading })),
  { maxLength: 120, size: 'max' },
)

function aggregate(samples) {
  return aggregateSamples({ samples, sessions: SESSIONS, origin: 'health' })
}

function aggregateInSlices(samples, sliceDayCount) {
  let days = {}
  for (let firstDay = dateToDayNumber(FIRST_DATE); firstDay <= dateToDayNumber(FIRST_DATE) + DAY_COUNT + 1; firstDay += sliceDayCount) {
    const slice = { firstDay, lastDay: firstDay + sliceDayCount - 1 }
    const { startMs, endMs } = getSampleSpan(slice)
    const sliceSamples = samples.filter(({ startAt, endAt }) => Date.parse(startAt) < endMs && Date.parse(endAt) >= startMs)
    days = applyDayChanges(days, reconcileSlice(days, slice, { samples: sliceSamples, sessions: SESSIONS, origin: 'health', getPhoneOffset: getUtcOffsetMinutes }).changes)
  }
  return days
}

it('gives the same days for any sample order', () => {
  const orderings = samplesArbitrary.chain(samples => fc.tuple(fc.constant(samples), fc.shuffledSubarray(samples, { minLength: samples.length })))
  fc.assert(fc.property(orderings, ([samples, shuffled]) => {
    expect(aggregate(shuffled)).toEqual(aggregate(samples))
  }), PARAMETERS)
})

it('gives the same days when samples are duplicated', () => {
  const duplications = samplesArbitrary.chain(samples => fc.tuple(fc.constant(samples), fc.subarray(samples)))
  fc.assert(fc.property(duplications, ([samples, duplicates]) => {
    expect(aggregate([...samples, ...duplicates])).toEqual(aggregate(samples))
  }), PARAMETERS)
})

it('gives the same days for any slice length', () => {
  fc.assert(fc.property(samplesArbitrary, fc.integer({ min: 1, max: 4 }), (samples, sliceDayCount) => {
    const withOneName = samples.map(sample => ({ ...sample, sourceName: sample.sourceId }))
    expect(aggregateInSlices(withOneName, sliceDayCount)).toEqual(aggregate(withOneName))
  }), PARAMETERS)
})

it('gives days that an import accepts after a JSON round trip', () => {
  fc.assert(fc.property(samplesArbitrary, (samples) => {
    const days = aggregate(samples)
    expect(healthDaysSchema.parse(JSON.parse(JSON.stringify(days)))).toEqual(days)
  }), PARAMETERS)
})
