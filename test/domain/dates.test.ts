import { addDays, getWeekStart, listDates, toDateKey } from '@/domain/dates'

describe('dates', () => {
  it.each(['00:00', '23:59'])('dates %s by the device clock', (time) => {
    expect(toDateKey(Date.parse(`2027-01-11T${time}`))).toBe('2027-01-11')
  })

  it.each([
    ['2027-01-11', '2027-01-11'],
    ['2027-01-17', '2027-01-11'],
    ['2027-01-01', '2026-12-28'],
  ])('starts the week of %s on %s', (date, expected) => {
    expect(getWeekStart(date)).toBe(expected)
  })

  it('counts a leap day', () => {
    expect(addDays('2028-02-28', 2)).toBe('2028-03-01')
  })

  it('lists each date of a year once, across daylight saving changes', () => {
    expect(new Set(listDates('2027-01-01', '2027-12-31')).size).toBe(365)
  })
})
