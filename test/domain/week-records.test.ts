import { getCurrentWeekRecord, getWeekStatus, listWeekRecords } from '@/domain/protocols/week-records'
import { createEnrollment, createLogbook, createSession } from '../factories/records'

const MONDAY = '2027-01-11'
const SUNDAY = '2027-01-17'

function createDailySessions(...overrides) {
  return overrides.map((fields, index) => createSession(`2027-01-${11 + index}T18:00`, fields))
}

function getWeek(enrollmentFields, sessions) {
  const enrollments = [createEnrollment({ startDate: MONDAY, ...enrollmentFields })]
  return getCurrentWeekRecord(createLogbook({ enrollments, sessions }), SUNDAY)
}

function listGoals(enrollments, today) {
  return listWeekRecords(createLogbook({ enrollments }), today).map(week => week.goal)
}

describe('laukkanen', () => {
  it('is on target with four sessions of 20 minutes', () => {
    expect(getWeek({}, createDailySessions({}, {}, {}, {})).onTarget).toBe(true)
  })

  it('is off target with three sessions, however long', () => {
    expect(getWeek({}, createDailySessions({ hotMinutes: 60 }, {}, {})).onTarget).toBe(false)
  })

  it('counts the minutes of a short session but not the session', () => {
    expect(getWeek({}, createDailySessions({}, {}, { hotMinutes: 15 }))).toMatchObject({ qualifyingCount: 2, hotMinutes: 55 })
  })
})

describe('søberg', () => {
  it.each([
    [57, 11, true, true],
    [56, 11, true, false],
    [57, 10, true, false],
    [57, 11, false, false],
  ])('judges %i hot and %i cold minutes with endsOnCold=%s as onTarget=%s', (hotMinutes, coldMinutes, endsOnCold, expected) => {
    expect(getWeek({ protocolKey: 'soberg' }, createDailySessions({ hotMinutes, coldMinutes, endsOnCold })).onTarget).toBe(expected)
  })

  it('takes the cold ending from the latest session only', () => {
    const sessions = createDailySessions({ hotMinutes: 57, coldMinutes: 11, endsOnCold: true }, { endsOnCold: false })
    expect(getWeek({ protocolKey: 'soberg' }, sessions).onTarget).toBe(false)
  })
})

describe('totonou', () => {
  it('is on target with two sessions of three sets', () => {
    expect(getWeek({ protocolKey: 'totonou' }, createDailySessions({ sets: 3 }, { sets: 4 })).onTarget).toBe(true)
  })

  it('does not count a session of two sets', () => {
    expect(getWeek({ protocolKey: 'totonou' }, createDailySessions({ sets: 3 }, { sets: 2 })).qualifyingCount).toBe(1)
  })

  it('scales the goal with the weekly session target', () => {
    expect(getWeek({ protocolKey: 'totonou', weeklySessionTarget: 3 }, []).goal).toMatchObject({ sessionCount: 3, hotMinutes: 90 })
  })
})

describe('ramp', () => {
  it('advances by calendar week and becomes Laukkanen in week 4', () => {
    expect(listGoals([createEnrollment({ protocolKey: 'ramp', startDate: '2027-01-14' })], '2027-02-01')).toMatchObject([
      { protocolKey: 'ramp', sessionCount: 2, sessionMinutes: 10, hotMinutes: 20 },
      { protocolKey: 'ramp', sessionCount: 3, sessionMinutes: 15, hotMinutes: 45 },
      { protocolKey: 'ramp', sessionCount: 4, sessionMinutes: 20, hotMinutes: 80 },
      { protocolKey: 'laukkanen' },
    ])
  })
})

describe('week boundaries', () => {
  it('puts Sunday 23:50 in the ending week', () => {
    const weeks = listWeekRecords(createLogbook({ sessions: [createSession('2027-01-10T23:50')] }), MONDAY)
    expect(weeks.map(week => week.sessions.length)).toEqual([1, 0])
  })

  it.each([
    ['2027-01-11T09:50:00.000Z', -600, [1, 0]],
    ['2027-01-10T11:10:00.000Z', 780, [0, 1]],
  ])('dates a session at %s by its own offset of %i minutes', (startedAt, utcOffsetMinutes, expected) => {
    const logbook = createLogbook({ sessions: [createSession(startedAt, { utcOffsetMinutes })] })
    expect(listWeekRecords(logbook, MONDAY).map(week => week.sessions.length)).toEqual(expected)
    expect(getCurrentWeekRecord(logbook, MONDAY).sessions).toHaveLength(expected[1])
  })

  it('counts the whole week of the first start date', () => {
    expect(getWeek({ startDate: '2027-01-14' }, createDailySessions({})).qualifyingCount).toBe(1)
  })

  it('ignores weeks before the first enrollment', () => {
    const weeks = listWeekRecords(createLogbook({ sessions: [createSession('2026-12-30T18:00')] }), MONDAY)
    expect(weeks.map(week => week.weekStart)).toEqual(['2027-01-04', MONDAY])
  })

  it('has a current goal when today is in the week before the first enrollment', () => {
    const logbook = createLogbook({ enrollments: [createEnrollment({ protocolKey: 'ramp', startDate: MONDAY })] })
    expect(getCurrentWeekRecord(logbook, '2027-01-10').goal).toMatchObject({ rampWeek: 1 })
  })
})

describe('enrollment changes', () => {
  it('judges a week by the latest enrollment that started by its Sunday', () => {
    const goals = listGoals([createEnrollment({ protocolKey: 'soberg', startDate: SUNDAY }), createEnrollment()], SUNDAY)
    expect(goals.map(goal => goal.protocolKey)).toEqual(['laukkanen', 'soberg'])
  })

  it('prefers the later updatedAt on equal start dates', () => {
    const later = createEnrollment({ protocolKey: 'totonou', updatedAt: '2027-01-04T10:00:00.000Z' })
    expect(listGoals([later, createEnrollment()], '2027-01-04')).toMatchObject([{ protocolKey: 'totonou' }])
  })
})

describe('getWeekStatus', () => {
  it.each([
    [4, SUNDAY, 'on_target'],
    [3, SUNDAY, 'off_target_so_far'],
    [3, '2027-01-18', 'off_target'],
    [0, '2027-01-18', 'no_sessions'],
  ])('reads %i sessions on %s as %s', (sessionCount, today, expected) => {
    const week = getWeek({}, createDailySessions(...Array.from({ length: sessionCount }, () => ({}))))
    expect(getWeekStatus(week, today)).toBe(expected)
  })
})
