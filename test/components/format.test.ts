function loadFormat(languageTag, uses24hourClock = false) {
  jest.resetModules()
  jest.doMock('expo-localization', () => ({ getLocales: () => [{ languageTag }], getCalendars: () => [{ uses24hourClock }] }))
  return require('@/lib/format')
}

describe('format', () => {
  it.each([
    ['en-US', '2027-01-04', 'Jan 4 – 10'],
    ['en-GB', '2027-01-04', '4 – 10 Jan'],
    ['en-US', '2026-12-28', 'Dec 28 – Jan 3'],
    ['en-US', '2026-12-14', 'Dec 14 – Dec 20, 2026'],
  ])('names in %s the week of %s as %s', (languageTag, weekStart, expected) => {
    expect(loadFormat(languageTag).formatWeekRange(weekStart, '2027-01-14')).toBe(expected)
  })

  it.each([[true, /^18:30$/], [false, /^6:30\sPM$/]])('follows uses24hourClock=%s', (uses24hourClock, expected) => {
    expect(loadFormat('en-US', uses24hourClock).formatClockTime(Date.parse('2027-01-11T13:00Z'), 330)).toMatch(expected)
  })

  it.each([[45, '45 min'], [432, '7 h 12 min'], [479.6, '8 h']])('formats %d minutes as %s', (minutes, expected) => {
    expect(loadFormat('en-US').formatDuration(minutes)).toBe(expected)
  })
})
