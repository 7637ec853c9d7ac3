import { createHealthCache } from '@/stores/health/health-cache'
import { createMemoryStorage } from '../fakes/memory-storage'

const SOURCES = [{ origin: 'health', sourceId: 'com.apple.health', sourceName: 'Apple Watch' }]
const PLANS = { health: { firstDay: 20465, lastDay: 20829, pendingDays: [20465], recentKeys: ['sdnn/com.apple.health'] }, ring: null }

/** What version 1 wrote. Every later release must open it, so this data never changes. */
const VERSION_1_ENTRIES = {
  'health/snapshot': JSON.stringify({
    version: 1,
    data: {
      revision: 1,
      plans: { health: null, ring: null },
      table: { sources: SOURCES, rows: [['2027-01-09', 0, 47.5, 38, [54, 1799535600000], [440, 40, 2, 1799449200000, 1380, 70, 95]], ['2027-01-10', 0, 51, null, null, null]] },
    },
  }),
  'health/journal': JSON.stringify({
    version: 1,
    data: { revision: 1, plans: PLANS, changedDates: ['2027-01-10', '2027-01-11'], table: { sources: SOURCES, rows: [['2027-01-11', 0, 60, null, null, null]] } },
  }),
}

it('opens the days of version 1', () => {
  expect(createHealthCache(createMemoryStorage(VERSION_1_ENTRIES)).getDays()).toEqual({
    '2027-01-09': [{
      ...SOURCES[0],
      night: { sleepMinutes: 440, awakeMinutes: 40, awakenings: 2, onsetMs: 1799449200000, onsetClockMinute: 1380, deepMinutes: 70, remMinutes: 95 },
      sdnnMs: 47.5,
      rmssdMs: 38,
      rhr: { bpm: 54, endMs: 1799535600000 },
    }],
    '2027-01-11': [{ ...SOURCES[0], night: null, sdnnMs: 60, rmssdMs: null, rhr: null }],
  })
})

it('opens the plans of version 1', () => {
  expect(createHealthCache(createMemoryStorage(VERSION_1_ENTRIES)).getPlans()).toEqual(PLANS)
})

it('ignores a journal that is older than the snapshot', () => {
  const storage = createMemoryStorage(VERSION_1_ENTRIES)
  createHealthCache(storage).saveSnapshot({}, PLANS)
  expect(createHealthCache(storage).getDays()).toEqual({})
})
