import type { Timer } from './timer'

export interface ClockReading {
  wallMs: number
  monotonicMs: number
}

/** Smaller differences between the two clocks are ordinary time synchronization. */
const CLOCK_TOLERANCE_MS = 5000

/**
 * Moves the timestamps of `timer` back by as much as the wall clock was set back, so that the alarm is not late.
 * A forward change is not corrected: the monotonic clock can stop while a phone sleeps, which looks the same.
 */
export function correctForClockChange(timer: Timer, previous: ClockReading, current: ClockReading): Timer {
  const measuredChangeMs = (current.wallMs - previous.wallMs) - (current.monotonicMs - previous.monotonicMs)
  // After a restart the only evidence of a change is a timestamp in the future.
  const changeMs = Math.round(Math.min(measuredChangeMs, current.wallMs - timer.statusChangedAtMs))
  if (changeMs > -CLOCK_TOLERANCE_MS)
    return timer
  return { ...timer, startedAtMs: timer.startedAtMs + changeMs, statusChangedAtMs: timer.statusChangedAtMs + changeMs }
}
