import { MS_PER_MINUTE } from '@/domain/dates'
import { correctForClockChange } from '@/domain/timer/clock-change'
import { applyTimerEvent, getAlarmAtMs, getCurrentBlock, getRemainingMs, timerSchema } from '@/domain/timer/timer'
import { CONTRAST_PLAN, getTimeMs, HOT_PLAN, runTimer, START_MS, TOTONOU_PLAN } from '../factories/timer'

describe('timer', () => {
  it('derives the remaining time from its timestamps', () => {
    expect(getRemainingMs(runTimer(HOT_PLAN), getTimeMs(13))).toBe(7 * MS_PER_MINUTE)
  })

  it.each([[19.999, 'running'], [20, 'review'], [600, 'review']])('dismissed after %d of 20 minutes has status=%s', (minutes, expected) => {
    expect(applyTimerEvent(runTimer(HOT_PLAN), 'dismiss', getTimeMs(minutes)).status).toBe(expected)
  })

  it('does not count down while paused', () => {
    expect(getRemainingMs(runTimer(HOT_PLAN, [[5, 'pause']]), getTimeMs(90))).toBe(15 * MS_PER_MINUTE)
  })

  it('delays the alarm by the length of a pause', () => {
    expect(getAlarmAtMs(runTimer(HOT_PLAN, [[5, 'pause'], [3, 'resume']]))).toBe(getTimeMs(23))
  })

  it('ignores a pause once the alarm is due', () => {
    expect(runTimer(HOT_PLAN, [[20, 'pause']]).status).toBe('running')
  })

  it('ignores a pause that is the second tap on Start', () => {
    expect(runTimer(HOT_PLAN, [[0.005, 'pause']]).status).toBe('running')
  })

  it('ignores a resume while running', () => {
    expect(getAlarmAtMs(runTimer(HOT_PLAN, [[5, 'resume']]))).toBe(getTimeMs(20))
  })

  it('ignores a dismissal before the alarm is due', () => {
    expect(runTimer(HOT_PLAN, [[19, 'dismiss']]).status).toBe('running')
  })

  it('waits for the next block after a dismissal', () => {
    const timer = runTimer(CONTRAST_PLAN, [[20, 'dismiss']])
    expect([timer.status, getCurrentBlock(timer).kind]).toEqual(['waiting', 'cold'])
  })

  it('ends one block for a repeated dismissal', () => {
    expect(runTimer(TOTONOU_PLAN, [[10, 'dismiss'], [0, 'dismiss']]).endedBlocksMs).toHaveLength(1)
  })

  it('gives the next block its full length from its own start', () => {
    expect(getAlarmAtMs(runTimer(CONTRAST_PLAN, [[25, 'dismiss'], [5, 'resume']]))).toBe(getTimeMs(32))
  })

  it('keeps the time run in a skipped block', () => {
    expect(runTimer(CONTRAST_PLAN, [[12, 'skip']]).endedBlocksMs).toEqual([12 * MS_PER_MINUTE])
  })

  it.each(['dismiss', 'skip'] as const)('enters review on %s in the last block', (event) => {
    expect(runTimer(HOT_PLAN, [[20, event]]).status).toBe('review')
  })

  it('stays in review after finishing early', () => {
    expect(runTimer(TOTONOU_PLAN, [[4, 'finish'], [1, 'resume']]).status).toBe('review')
  })

  it('rejects a stored timer that runs past its last block', () => {
    expect(timerSchema.safeParse({ ...runTimer(HOT_PLAN), endedBlocksMs: [0] }).success).toBe(false)
  })
})

describe('correctForClockChange', () => {
  const previous = { wallMs: getTimeMs(5), monotonicMs: 0 }

  it('keeps the remaining time when the clock is set back', () => {
    const current = { wallMs: getTimeMs(6 - 60), monotonicMs: MS_PER_MINUTE }
    expect(getRemainingMs(correctForClockChange(runTimer(HOT_PLAN), previous, current), current.wallMs)).toBe(14 * MS_PER_MINUTE)
  })

  it('moves the start back with the clock', () => {
    const current = { wallMs: getTimeMs(5 - 60), monotonicMs: 0 }
    expect(correctForClockChange(runTimer(HOT_PLAN), previous, current).startedAtMs).toBe(getTimeMs(-60))
  })

  it('counts time in which the monotonic clock was suspended', () => {
    const timer = runTimer(HOT_PLAN)
    expect(correctForClockChange(timer, previous, { wallMs: getTimeMs(15), monotonicMs: 1 })).toBe(timer)
  })

  it('rings within one block length when its timestamps are in the future', () => {
    const reading = { wallMs: START_MS - 60 * MS_PER_MINUTE, monotonicMs: 0 }
    expect(getAlarmAtMs(correctForClockChange(runTimer(HOT_PLAN), reading, reading))).toBe(getTimeMs(-40))
  })
})
