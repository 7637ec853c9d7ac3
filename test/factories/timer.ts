import type { Timer, TimerEvent } from '@/domain/timer/timer'
import type { TimerPlan } from '@/domain/timer/timer-plan'
import { randomUUID } from 'node:crypto'
import { MS_PER_MINUTE } from '@/domain/dates'
import { applyTimerEvent, createTimer } from '@/domain/timer/timer'

export const START_MS = Date.parse('2027-01-14T18:00')

export const HOT_PLAN: TimerPlan = { hotMinutes: 20, coldMinutes: 0, restMinutes: 0, sets: 1, tempF: 174 }
export const CONTRAST_PLAN: TimerPlan = { ...HOT_PLAN, coldMinutes: 2 }
export const TOTONOU_PLAN: TimerPlan = { hotMinutes: 10, coldMinutes: 1, restMinutes: 8, sets: 3, tempF: 174 }

/** An event, and the minutes since the previous one. */
export type TimerStep = [delayMinutes: number, event: TimerEvent]

export function getTimeMs(minutesAfterStart: number): number {
  return START_MS + Math.round(minutesAfterStart * MS_PER_MINUTE)
}

/** Starts `plan` at `START_MS` and applies `steps`. */
export function runTimer(plan: TimerPlan, steps: TimerStep[] = []): Timer {
  let timer = createTimer({ id: randomUUID(), protocolKey: 'laukkanen', plan }, START_MS)
  let minutes = 0
  for (const [delayMinutes, event] of steps) {
    minutes += delayMinutes
    timer = applyTimerEvent(timer, event, getTimeMs(minutes))
  }
  return timer
}
