import { parseSessionForm, toSessionFormValues } from '@/domain/logbook/session-form'
import { getSessionDate } from '@/domain/logbook/sessions'
import { createSession } from '../factories/records'

const NOW_MS = Date.parse('2027-01-14T21:00')
const SESSION = createSession('2027-01-11T18:00')

function parseChanges(changes, { initial = SESSION, unit = 'F', otherSessions = [], nowMs = NOW_MS } = {}) {
  return parseSessionForm({ ...toSessionFormValues(initial, unit), ...changes }, { initial, unit, nowMs, otherSessions })
}

describe('minutes', () => {
  it.each([' 25 ', '25,0', '25.00', '025'])('reads %j as 25', (hotMinutes) => {
    expect(parseChanges({ hotMinutes }).draft.hotMinutes).toBe(25)
  })

  it.each(['', '0', '61', '-5', '20,5', '1,000', '2 5', '1e1', 'twenty'])('rejects %j hot minutes', (hotMinutes) => {
    expect(parseChanges({ hotMinutes }).errors).toEqual({ hotMinutes: 'Enter whole minutes from 1 to 60.' })
  })

  it('scales the limit with the sets', () => {
    expect(parseChanges({ sets: 3, hotMinutes: '180', coldMinutes: '91' }).errors).toEqual({ coldMinutes: 'Enter whole minutes from 0 to 90 (up to 30 a set).' })
  })

  it('reads blank cold minutes as 0', () => {
    expect(parseChanges({ coldMinutes: ' ' }).draft.coldMinutes).toBe(0)
  })

  it('does not end on cold without cold minutes', () => {
    expect(parseChanges({ endsOnCold: true }).draft.endsOnCold).toBe(false)
  })
})

describe('temperature', () => {
  it('reads back every allowed °C value unchanged', () => {
    const texts = Array.from({ length: 84 }, (_, index) => String(38 + index))
    const readBack = texts.map(temperature => toSessionFormValues(parseChanges({ temperature }, { unit: 'C' }).draft, 'C').temperature)
    expect(readBack).toEqual(texts)
  })

  it('keeps the stored °F when the °C text is unchanged', () => {
    expect(parseChanges({}, { initial: { ...SESSION, tempF: 175 }, unit: 'C' }).draft.tempF).toBe(175)
  })

  it('accepts a blank value', () => {
    expect(parseChanges({ temperature: '' }).draft.tempF).toBeNull()
  })

  it.each([['99', 'F'], ['251', 'F'], ['37', 'C'], ['122', 'C']])('rejects %s°%s', (temperature, unit) => {
    expect(parseChanges({ temperature }, { unit }).errors).toHaveProperty('temperature')
  })
})

describe('start', () => {
  const sessionAbroad = createSession('2027-01-11T09:50:00Z', { utcOffsetMinutes: -600 })

  it('rejects a time in the future', () => {
    expect(parseChanges({ wallClockMs: NOW_MS + 60_000 }).errors.wallClockMs).toMatch('future')
  })

  it('accepts an unchanged start after the clock is set back', () => {
    expect(parseChanges({}, { nowMs: Date.parse('2027-01-10T12:00') }).draft.startedAt).toBe(SESSION.startedAt)
  })

  it('rejects a date before 2000', () => {
    expect(parseChanges({ wallClockMs: Date.parse('1999-06-01T12:00') }).errors.wallClockMs).toMatch('2000')
  })

  it('rejects the start time of another session', () => {
    const other = createSession('2027-01-12T18:00')
    expect(parseChanges({ wallClockMs: Date.parse(other.startedAt) }, { otherSessions: [other] }).errors.wallClockMs).toMatch('already')
  })

  it('shows a session from another time zone at its own wall clock', () => {
    expect(toSessionFormValues(sessionAbroad, 'F').wallClockMs).toBe(Date.parse('2027-01-10T23:50'))
  })

  it('keeps the offset of a session from another time zone when its time changes', () => {
    const { draft } = parseChanges({ wallClockMs: Date.parse('2027-01-10T22:50') }, { initial: sessionAbroad })
    expect(draft).toMatchObject({ startedAt: '2027-01-11T08:50:00.000Z', utcOffsetMinutes: -600 })
  })

  it('keeps the picked date across a daylight saving change', () => {
    expect(getSessionDate(parseChanges({ wallClockMs: Date.parse('2026-07-05T00:10') }).draft)).toBe('2026-07-05')
  })
})

describe('note', () => {
  it('accepts 1,000 characters', () => {
    expect(parseChanges({ note: 'a'.repeat(1000) }).draft.note).toHaveLength(1000)
  })

  it('says how many characters are over the limit', () => {
    expect(parseChanges({ note: 'a'.repeat(1003) }).errors.note).toMatch('Remove 3.')
  })

  it('stores blank text as null', () => {
    expect(parseChanges({ note: ' \n' }).draft.note).toBeNull()
  })
})
