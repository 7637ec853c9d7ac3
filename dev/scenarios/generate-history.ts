import type { SampleHistory } from '../fakes/generate-samples'
import type { Logbook } from '@/domain/logbook/logbook'
import { addDays, toDateKey } from '@/domain/dates'
import { WATCH } from '../fakes/generate-samples'
import { INTERLEAVED_WEEKS } from '../fakes/week-pattern'
import { generateLogbook } from './generate-logbook'
import { GO_HOT_MORNING } from './mornings'
import { pickSessionDates } from './session-dates'

export interface HistorySize {
  dayCount: number
  sessionCount: number
}

export const THREE_MONTHS: HistorySize = { dayCount: 91, sessionCount: 62 }
export const ONE_YEAR: HistorySize = { dayCount: 365, sessionCount: 250 }
export const TEN_YEARS: HistorySize = { dayCount: 3650, sessionCount: 2500 }

/** Returns a Laukkanen logbook of the given size that ends at `nowMs`, and the matching input of `generateSamples`. */
export function generateHistory(
  { seed, nowMs, dayCount, sessionCount }: HistorySize & { seed: number, nowMs: number },
): { logbook: Logbook, sampleHistory: SampleHistory } {
  const today = toDateKey(nowMs)
  const startDate = addDays(today, 1 - dayCount)
  const sessionDates = pickSessionDates({ weekPattern: INTERLEAVED_WEEKS, startDate, today }, sessionCount, seed)
  return {
    logbook: generateLogbook({ seed, protocolKey: 'laukkanen', startDate, sessionDates }),
    sampleHistory: { seed, nowMs, dayCount, weekPattern: INTERLEAVED_WEEKS, wearable: WATCH, morning: GO_HOT_MORNING },
  }
}
