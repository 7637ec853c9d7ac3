import { getCurrentWeekRecord } from '@/domain/protocols/week-records'
import { formatWeekProgress } from '@/domain/protocols/week-text'
import { createEnrollment, createLogbook, createSession } from '../factories/records'

describe('formatWeekProgress', () => {
  it.each([
    ['laukkanen', '2 of 4 sessions, 55 of 80 minutes'],
    ['soberg', '55 of 57 hot, 6 of 11 cold minutes'],
    ['totonou', '0 of 2 sessions, 55 of 60 minutes'],
    ['ramp', '3 of 3 sessions, 55 of 45 minutes'],
  ])('describes 20, 20 and 15 minutes under %s', (protocolKey, expected) => {
    const sessions = [20, 20, 15].map((hotMinutes, index) => createSession(`2027-01-1${index + 1}T18:00`, { hotMinutes, coldMinutes: 2 }))
    const logbook = createLogbook({ enrollments: [createEnrollment({ protocolKey })], sessions })
    expect(formatWeekProgress(getCurrentWeekRecord(logbook, '2027-01-14'))).toBe(expected)
  })
})
