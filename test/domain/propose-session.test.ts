import type { TimerStep } from '../factories/timer'
import { sessionSchema } from '@contracts/records'
import fc from 'fast-check'
import { createSessionRow } from '@/domain/logbook/edits'
import { proposeSession } from '@/domain/timer/propose-session'
import { CONTRAST_PLAN, HOT_PLAN, runTimer, START_MS, TOTONOU_PLAN } from '../factories/timer'

const FULL_SET: TimerStep[] = [[0, 'resume'], [10, 'dismiss'], [0, 'resume'], [1, 'dismiss'], [0, 'resume'], [8, 'dismiss']]

describe('proposeSession', () => {
  it('caps an alarm dismissed an hour late at the plan', () => {
    expect(proposeSession(runTimer(HOT_PLAN, [[80, 'dismiss']])).hotMinutes).toBe(20)
  })

  it('proposes the time run for an early finish', () => {
    expect(proposeSession(runTimer(HOT_PLAN, [[12.4, 'finish']])).hotMinutes).toBe(12)
  })

  it('excludes paused time', () => {
    expect(proposeSession(runTimer(HOT_PLAN, [[5, 'pause'], [30, 'resume'], [4, 'finish']])).hotMinutes).toBe(9)
  })

  it('proposes the smallest valid session for a finish in the first seconds', () => {
    expect(proposeSession(runTimer(TOTONOU_PLAN, [[0.05, 'finish']]))).toMatchObject({ hotMinutes: 1, coldMinutes: 0, restMinutes: 0, sets: 1 })
  })

  it('totals a whole totonou session', () => {
    expect(proposeSession(runTimer(TOTONOU_PLAN, [...FULL_SET, ...FULL_SET, ...FULL_SET])))
      .toMatchObject({ hotMinutes: 30, coldMinutes: 3, restMinutes: 24, sets: 3, endsOnCold: false, source: 'timer' })
  })

  it.each<[string, TimerStep[], number]>([
    ['was never started', [[0, 'finish']], 2],
    ['ended in its hot block', [[0, 'resume'], [9, 'finish']], 2],
    ['ended before its cold block', [[0, 'resume'], [10, 'dismiss'], [0, 'finish']], 2],
    ['had most of its hot block skipped', [[0, 'resume'], [4, 'skip'], [0, 'resume'], [1, 'dismiss'], [0, 'resume'], [8, 'dismiss']], 2],
    ['ended in its rest', [[0, 'resume'], [10, 'dismiss'], [0, 'resume'], [1, 'dismiss'], [0, 'resume'], [3, 'finish']], 3],
  ])('counts the sets when the third %s', (_, steps, expected) => {
    expect(proposeSession(runTimer(TOTONOU_PLAN, [...FULL_SET, ...FULL_SET, ...steps])).sets).toBe(expected)
  })

  it('keeps the hot minutes of an incomplete set', () => {
    expect(proposeSession(runTimer(TOTONOU_PLAN, [...FULL_SET, [0, 'resume'], [4, 'finish']])).hotMinutes).toBe(14)
  })

  it('ends on cold after a cold block', () => {
    expect(proposeSession(runTimer(CONTRAST_PLAN, [[20, 'dismiss'], [0, 'resume'], [2, 'dismiss']]))).toMatchObject({ coldMinutes: 2, endsOnCold: true })
  })

  it('does not end on cold when the cold block is skipped', () => {
    expect(proposeSession(runTimer(CONTRAST_PLAN, [[20, 'dismiss'], [5, 'skip']]))).toMatchObject({ coldMinutes: 0, endsOnCold: false })
  })

  it('satisfies sessionSchema for any plan and sequence of events', () => {
    const plans = fc.record({
      hotMinutes: fc.integer({ min: 1, max: 60 }),
      coldMinutes: fc.integer({ min: 0, max: 30 }),
      restMinutes: fc.integer({ min: 0, max: 60 }),
      sets: fc.integer({ min: 1, max: 10 }),
      tempF: fc.integer({ min: 100, max: 250 }),
    })
    const step = fc.tuple(fc.double({ min: -30, max: 90, noNaN: true }), fc.constantFrom('pause', 'resume', 'dismiss', 'skip'))
    fc.assert(fc.property(plans, fc.array(step, { maxLength: 80, size: 'max' }), (plan, steps) => {
      const timer = runTimer(plan, [...steps, [0, 'finish']])
      expect(sessionSchema.safeParse(createSessionRow(timer.id, proposeSession(timer), START_MS)).error).toBeUndefined()
    }), { seed: 1, numRuns: 300 })
  })
})
