import { describeRemainder, describeUncountedSessions } from '@/domain/protocols/week-hints'
import { getCurrentWeekRecord } from '@/domain/protocols/week-records'
import { createEnrollment, createLogbook, createSession } from '../factories/records'

function getWeek(protocolKey, sessionFields) {
  const sessions = sessionFields.map((fields, index) => createSession(`2027-01-${11 + index}T18:00`, fields))
  return getCurrentWeekRecord(createLogbook({ enrollments: [createEnrollment({ protocolKey, startDate: '2027-01-11' })], sessions }), '2027-01-17')
}

describe('describeRemainder', () => {
  it.each([
    ['laukkanen', [{}, {}, {}], '1 session of 20 min to go'],
    ['laukkanen', [{}, {}, {}, {}, {}], 'Anything more is optional'],
    ['ramp', [], '2 sessions of 10 min to go'],
    ['totonou', [{ sets: 2 }], '2 sessions of 3 sets to go'],
    ['soberg', [{ coldMinutes: 4 }], '37 min hot and 7 min cold to go'],
    ['soberg', [{ hotMinutes: 60, coldMinutes: 4 }], '7 min cold to go'],
    ['soberg', [{ hotMinutes: 57, coldMinutes: 11 }], 'End your last session on cold'],
    ['soberg', [{ hotMinutes: 57, coldMinutes: 11, endsOnCold: true }], 'End any further session on cold'],
  ])('describes %s after %j', (protocolKey, sessionFields, expected) => {
    expect(describeRemainder(getWeek(protocolKey, sessionFields))).toBe(expected)
  })
})

describe('describeUncountedSessions', () => {
  it.each([
    ['laukkanen', [{}, { hotMinutes: 15 }], '1 session had less than 20 hot minutes, so it does not count.'],
    ['totonou', [{ sets: 2 }, {}], '2 sessions had fewer than 3 sets, so they do not count.'],
    ['ramp', [{ hotMinutes: 10 }], null],
    ['soberg', [{ hotMinutes: 1 }], null],
  ])('describes %s after %j', (protocolKey, sessionFields, expected) => {
    expect(describeUncountedSessions(getWeek(protocolKey, sessionFields))).toBe(expected)
  })
})
