import type { ProtocolKey } from '@contracts/records'
import type { Morning } from '../fakes/daily-vitals'
import type { SampleHistory, Wearable } from '../fakes/generate-samples'
import type { WeekPattern } from '../fakes/week-pattern'
import type { WeekdayPlan } from './session-dates'
import type { Logbook } from '@/domain/logbook/logbook'
import type { HealthPermission, HealthSource } from '@/services/health/health-source'
import type { KeyValueStorage } from '@/services/storage/key-value-storage'
import { addDays, DAYS_PER_WEEK, getWeekStart, toDateKey } from '@/domain/dates'
import { RING, WATCH } from '../fakes/generate-samples'
import { createGeneratedHealthSource } from '../fakes/generated-health-source'
import { INTERLEAVED_WEEKS } from '../fakes/week-pattern'
import { generateLogbook } from './generate-logbook'
import { GO_HOT_MORNING } from './mornings'
import { listPlannedDates } from './session-dates'

export interface Scenario {
  title: string
  createLogbook: (nowMs: number) => Logbook
  /** `storage` keeps a granted permission across reloads. */
  createHealthSource: (nowMs: number, storage?: KeyValueStorage) => HealthSource
  createRingSource: (nowMs: number, storage?: KeyValueStorage) => HealthSource
  isSubscribed: boolean
}

interface ScenarioSettings {
  protocolKey: ProtocolKey
  finishedWeekCount: number
  weekPattern: WeekPattern
  weekdays: WeekdayPlan
  healthDayCount: number
  wearable: Wearable
  morning: Morning | null
  permission: HealthPermission
  isSubscribed: boolean
}

export const SCENARIO_SEED = 1

const DEFAULT_SETTINGS: ScenarioSettings = {
  protocolKey: 'laukkanen',
  finishedWeekCount: 16,
  weekPattern: INTERLEAVED_WEEKS,
  // No 7 days that end in the current week hold four sessions, so banked minutes never decide the call.
  weekdays: { targetWeek: [0, 1, 3, 5], offWeek: [1, 4], currentWeek: [0, 2] },
  healthDayCount: 140,
  wearable: WATCH,
  morning: GO_HOT_MORNING,
  permission: 'granted',
  isSubscribed: true,
}

export function createScenario(title: string, overrides: Partial<ScenarioSettings> = {}): Scenario {
  const { protocolKey, finishedWeekCount, weekPattern, weekdays, healthDayCount, wearable, morning, permission, isSubscribed } = { ...DEFAULT_SETTINGS, ...overrides }
  const createHistory = (nowMs: number): SampleHistory => ({ seed: SCENARIO_SEED, nowMs, dayCount: healthDayCount, weekPattern, wearable, morning })

  return {
    title,
    isSubscribed,
    createLogbook: (nowMs) => {
      const today = toDateKey(nowMs)
      const startDate = addDays(getWeekStart(today), -finishedWeekCount * DAYS_PER_WEEK)
      return generateLogbook({ seed: SCENARIO_SEED, protocolKey, startDate, sessionDates: listPlannedDates({ weekPattern, startDate, today }, weekdays) })
    },
    createHealthSource: (nowMs, storage) =>
      createGeneratedHealthSource({ name: 'Sample health store', history: createHistory(nowMs), permission, storage }),
    createRingSource: (nowMs, storage) =>
      createGeneratedHealthSource({ name: RING.sourceName, history: { ...createHistory(nowMs), wearable: RING }, permission: 'undetermined', storage }),
  }
}
