import { healthDaysSchema } from '@/domain/health/health-days-schema'
import { createNight, createSourceDay } from '../factories/samples'

const VALID_DAY = createSourceDay({ sdnnMs: 60 })

it.each([
  ['an impossible date', { '2027-02-30': [VALID_DAY] }],
  ['a date without entries', { '2027-01-11': [] }],
  ['an entry without values', { '2027-01-11': [createSourceDay()] }],
  ['one source twice on a date', { '2027-01-11': [VALID_DAY, VALID_DAY] }],
  ['an implausible HRV', { '2027-01-11': [createSourceDay({ sdnnMs: 0 })] }],
  ['an implausible resting heart rate', { '2027-01-11': [createSourceDay({ rhr: { bpm: 255, endMs: 0 } })] }],
  ['a night without sleep', { '2027-01-11': [createSourceDay({ night: createNight({ sleepMinutes: 0 }) })] }],
  ['deep minutes without REM minutes', { '2027-01-11': [createSourceDay({ night: createNight({ remMinutes: null }) })] }],
  ['an onset outside the range of Date', { '2027-01-11': [createSourceDay({ night: createNight({ onsetMs: 9e15 }) })] }],
])('rejects %s', (_description, days) => {
  expect(healthDaysSchema.safeParse(days).success).toBe(false)
})
