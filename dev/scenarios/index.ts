import type { Scenario } from './create-scenario'
import { EMPTY_LOGBOOK } from '@/domain/logbook/logbook'
import { WATCH } from '../fakes/generate-samples'
import { ALTERNATING_WEEKS } from '../fakes/week-pattern'
import { createScenario, SCENARIO_SEED } from './create-scenario'
import { generateHistory, TEN_YEARS } from './generate-history'
import { GO_GENTLE_MORNING, SKIP_MORNING } from './mornings'

export type { Scenario }

const DEFINITIONS = {
  'fresh': {
    ...createScenario('Fresh install', { permission: 'undetermined', isSubscribed: false }),
    createLogbook: () => EMPTY_LOGBOOK,
  },
  'effect': createScenario('Sixteen weeks with an HRV effect'),
  'thin': createScenario('One target week and one off week', { finishedWeekCount: 2, weekPattern: ALTERNATING_WEEKS }),
  'gentle': createScenario('A Go gentle morning', { morning: GO_GENTLE_MORNING }),
  'skip': createScenario('A Skip morning', { morning: SKIP_MORNING }),
  'no-hrv': createScenario('A wearable without HRV', { wearable: { ...WATCH, hrv: null } }),
  'no-stages': createScenario('A wearable without sleep stages', { wearable: { ...WATCH, hasStages: false } }),
  'no-morning': createScenario('No data from this morning', { morning: null }),
  'first-night': createScenario('The first night with a wearable', { finishedWeekCount: 0, healthDayCount: 1 }),
  'denied': createScenario('Health permission denied', { permission: 'denied', isSubscribed: false }),
  'unpaid': createScenario('Sixteen weeks without a subscription', { isSubscribed: false }),
  'ten-years': {
    ...createScenario('Ten years and 2,500 sessions', { healthDayCount: TEN_YEARS.dayCount }),
    createLogbook: nowMs => generateHistory({ ...TEN_YEARS, seed: SCENARIO_SEED, nowMs }).logbook,
  },
  'soberg': createScenario('Søberg contrast protocol', { protocolKey: 'soberg' }),
  'totonou': createScenario('Japanese totonou protocol', { protocolKey: 'totonou', weekdays: { targetWeek: [1, 5], offWeek: [2], currentWeek: [0] } }),
  'ramp': createScenario('Beginner ramp in its second week', {
    protocolKey: 'ramp',
    finishedWeekCount: 1,
    weekPattern: 'T',
    weekdays: { targetWeek: [1, 4], offWeek: [], currentWeek: [0, 2] },
  }),
} satisfies Record<string, Scenario>

export type ScenarioKey = keyof typeof DEFINITIONS

export const SCENARIOS: Record<ScenarioKey, Scenario> = DEFINITIONS
