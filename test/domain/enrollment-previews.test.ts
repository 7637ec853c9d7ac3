import { previewProtocolChange, previewStartDate } from '@/domain/protocols/enrollment-previews'
import { createEnrollment, createLogbook, createSession } from '../factories/records'

const TODAY = '2027-01-14'

it('judges the sessions since Monday by the new protocol', () => {
  const logbook = createLogbook({ sessions: ['11', '12'].map(day => createSession(`2027-01-${day}T18:00`, { hotMinutes: 10 })) })
  expect(previewProtocolChange(logbook, { protocolKey: 'ramp', weeklySessionTarget: null }, TODAY)).toMatchObject({ qualifyingCount: 2, onTarget: true })
})

it('previews a second change on one day', () => {
  const logbook = createLogbook({ enrollments: [createEnrollment({ startDate: TODAY, updatedAt: '2027-01-15T12:00:00.000Z' })] })
  expect(previewProtocolChange(logbook, { protocolKey: 'soberg', weeklySessionTarget: null }, TODAY).goal.protocolKey).toBe('soberg')
})

it.each([['2027-01-11', 0], ['2027-01-10', 1], ['2026-10-14', 13]])('moving the start from a Thursday to %s adds %i weeks', (startDate, expectedCount) => {
  const logbook = createLogbook({ enrollments: [createEnrollment({ startDate: TODAY })] })
  expect(previewStartDate(logbook, startDate, TODAY)).toMatchObject({ addedWeekCount: expectedCount, movedRamp: null })
})

it('moves the three weeks of a ramp with its start', () => {
  const logbook = createLogbook({ enrollments: [createEnrollment({ protocolKey: 'ramp', startDate: TODAY })] })
  expect(previewStartDate(logbook, '2027-01-06', TODAY)).toMatchObject({ movedRamp: { from: '2027-01-04', to: '2027-01-24' }, currentWeek: { goal: { rampWeek: 2 } } })
})

it('does not move a ramp within its first week', () => {
  const logbook = createLogbook({ enrollments: [createEnrollment({ protocolKey: 'ramp', startDate: TODAY })] })
  expect(previewStartDate(logbook, '2027-01-11', TODAY).movedRamp).toBeNull()
})
