import { MS_PER_DAY } from '@/domain/dates'
import { scheduleAt } from '@/lib/schedule-at'

const YEAR_MS = 365 * MS_PER_DAY

beforeEach(() => {
  jest.useFakeTimers({ now: 0 })
})

afterEach(() => {
  jest.useRealTimers()
})

it('calls back exactly at a time beyond the range of setTimeout', () => {
  const callTimes: number[] = []
  scheduleAt(YEAR_MS + 1, () => callTimes.push(Date.now()))

  jest.runAllTimers()

  expect(callTimes).toEqual([YEAR_MS + 1])
})

it('does not call back after it is cancelled', () => {
  const callback = jest.fn()
  const cancel = scheduleAt(YEAR_MS, callback)
  jest.advanceTimersByTime(2 * MS_PER_DAY)

  cancel()
  jest.runAllTimers()

  expect(callback).not.toHaveBeenCalled()
})
