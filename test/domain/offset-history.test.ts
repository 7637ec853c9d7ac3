import { extendOffsetHistory, getRecordedOffset } from '@/domain/health/offset-history'

const SUMMER_START_MS = Date.parse('2026-03-29T01:00Z')
const SUMMER_END_MS = Date.parse('2026-10-25T01:00Z')
const NOW_MS = Date.parse('2027-01-11T09:00Z')

function setTimeZone(getOffsetMinutes: (timeMs: number) => number) {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockImplementation(function (this: Date) {
    return -getOffsetMinutes(this.getTime())
  })
}

function recordHomeOffsets() {
  setTimeZone(timeMs => timeMs >= SUMMER_START_MS && timeMs < SUMMER_END_MS ? 120 : 60)
  return extendOffsetHistory(null, NOW_MS)
}

afterEach(() => jest.restoreAllMocks())

describe('offset history', () => {
  it('records daylight saving changes to the millisecond', () => {
    const history = recordHomeOffsets()
    expect([SUMMER_START_MS - 1, SUMMER_START_MS, SUMMER_END_MS - 1, SUMMER_END_MS].map(timeMs => getRecordedOffset(history, timeMs))).toEqual([60, 120, 120, 60])
  })

  it('adds no period while the offset stays the same', () => {
    const history = recordHomeOffsets()
    expect(extendOffsetHistory(history, NOW_MS + 1000).periods).toEqual(history.periods)
  })

  it('applies a new time zone from the end of the previous record', () => {
    const homeHistory = recordHomeOffsets()
    setTimeZone(() => -300)
    const history = extendOffsetHistory(homeHistory, NOW_MS + 1000)
    expect([NOW_MS - 1, NOW_MS].map(timeMs => getRecordedOffset(history, timeMs))).toEqual([60, -300])
  })

  it('drops what a clock that was ahead recorded', () => {
    expect(getRecordedOffset(extendOffsetHistory(recordHomeOffsets(), SUMMER_START_MS - 1), SUMMER_START_MS)).toBe(60)
  })
})
