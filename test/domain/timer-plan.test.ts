import { getEnrollmentGoal } from '@/domain/protocols/weekly-goal'
import { createDefaultPlan, getShorterHotMinutes, listBlocks } from '@/domain/timer/timer-plan'
import { createEnrollment } from '../factories/records'
import { HOT_PLAN, TOTONOU_PLAN } from '../factories/timer'

describe('createDefaultPlan', () => {
  it.each([
    ['laukkanen', '2027-01-04', { hotMinutes: 20, coldMinutes: 0, restMinutes: 0, sets: 1 }],
    ['soberg', '2027-01-04', { hotMinutes: 19, coldMinutes: 4, restMinutes: 0, sets: 1 }],
    ['totonou', '2027-01-04', { hotMinutes: 10, coldMinutes: 1, restMinutes: 8, sets: 3 }],
    ['ramp', '2027-01-04', { hotMinutes: 10, coldMinutes: 0, restMinutes: 0, sets: 1 }],
    ['ramp', '2027-01-11', { hotMinutes: 15, coldMinutes: 0, restMinutes: 0, sets: 1 }],
    ['ramp', '2027-01-18', { hotMinutes: 20, coldMinutes: 0, restMinutes: 0, sets: 1 }],
  ] as const)('follows %s in the week of %s', (protocolKey, weekStart, expected) => {
    const goal = getEnrollmentGoal(createEnrollment({ protocolKey, startDate: '2027-01-04' }), weekStart)
    expect(createDefaultPlan(goal, 180)).toEqual({ ...expected, tempF: 180 })
  })
})

describe('getShorterHotMinutes', () => {
  it.each([[20, 'go_gentle', 15], [20, 'skip', 10], [1, 'skip', 1]] as const)('shortens %i minutes on %s to %i', (minutes, call, expected) => {
    expect(getShorterHotMinutes(minutes, call)).toBe(expected)
  })
})

describe('listBlocks', () => {
  it('omits the kinds that have no minutes', () => {
    expect(listBlocks(HOT_PLAN)).toEqual([{ kind: 'hot', minutes: 20, setIndex: 0 }])
  })

  it('repeats hot, cold and rest for each set', () => {
    expect(listBlocks(TOTONOU_PLAN).map(block => `${block.kind}${block.setIndex}`).join(' '))
      .toBe('hot0 cold0 rest0 hot1 cold1 rest1 hot2 cold2 rest2')
  })
})
