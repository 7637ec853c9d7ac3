import { createPastSessionDraft } from '@/domain/logbook/past-session'
import { createEnrollment, createLogbook, createSession } from '../factories/records'

const NOW_MS = Date.parse('2027-01-14T21:00:30')

describe('createPastSessionDraft', () => {
  it('starts one session length before the current minute', () => {
    expect(Date.parse(createPastSessionDraft(createLogbook(), NOW_MS).startedAt)).toBe(Date.parse('2027-01-14T20:40'))
  })

  it('uses the totals of the protocol without a manual session', () => {
    const logbook = createLogbook({ enrollments: [createEnrollment({ protocolKey: 'totonou' })] })
    expect(createPastSessionDraft(logbook, NOW_MS)).toMatchObject({ sets: 3, hotMinutes: 30, coldMinutes: 3, restMinutes: 24, endsOnCold: false })
  })

  it('repeats the values of the last saved manual session, without its note', () => {
    const lastSaved = createSession('2027-01-05T18:00', { hotMinutes: 25, tempF: 190, note: 'Lakeside', updatedAt: '2027-01-14T10:00:00.000Z' })
    const logbook = createLogbook({ sessions: [lastSaved, createSession('2027-01-12T18:00')] })
    expect(createPastSessionDraft(logbook, NOW_MS)).toMatchObject({ hotMinutes: 25, tempF: 190, note: null })
  })

  it('does not repeat a session that would not count', () => {
    const logbook = createLogbook({ sessions: [createSession('2027-01-12T18:00', { hotMinutes: 8 })] })
    expect(createPastSessionDraft(logbook, NOW_MS).hotMinutes).toBe(20)
  })
})
