import type { Block } from './timer-plan'
import { protocolKeySchema, rowIdSchema, sessionSchema } from '@contracts/records'
import { z } from 'zod'
import { getUtcOffsetMinutes, MS_PER_MINUTE } from '@/domain/dates'
import { clampToRange } from '@/domain/math'
import { listBlocks, timerPlanSchema } from './timer-plan'

/** Pause appears where Start and Resume were, so a double tap would leave the timer paused, with no alarm. */
const DOUBLE_TAP_MS = 500

export const timerSchema = z.object({
  /** Becomes the id of the saved session. */
  id: rowIdSchema,
  protocolKey: protocolKeySchema,
  plan: timerPlanSchema,
  startedAtMs: z.int(),
  utcOffsetMinutes: z.int(),
  /** `waiting` precedes the start of each block but the first. A `running` timer with no time left is ringing. */
  status: z.enum(['running', 'paused', 'waiting', 'review']),
  statusChangedAtMs: z.int(),
  /** The time run in each ended block. Its length is the index of the current block. */
  endedBlocksMs: z.array(z.int().min(0)),
  /** The time run in the current block before `statusChangedAtMs`. */
  elapsedMs: z.int().min(0),
  /** The user's unsaved changes to the proposed session. */
  reviewEdits: z.object(sessionSchema.shape).omit({ id: true, updatedAt: true, deleted: true }).partial(),
}).refine(
  timer => timer.status === 'review' || timer.endedBlocksMs.length < listBlocks(timer.plan).length,
  'Expected status=review after the last block',
)

export type Timer = z.infer<typeof timerSchema>
export type TimerEvent = 'pause' | 'resume' | 'dismiss' | 'skip' | 'finish'

export function createTimer(options: Pick<Timer, 'id' | 'protocolKey' | 'plan'>, nowMs: number): Timer {
  return {
    ...options,
    startedAtMs: nowMs,
    utcOffsetMinutes: getUtcOffsetMinutes(nowMs),
    status: 'running',
    statusChangedAtMs: nowMs,
    endedBlocksMs: [],
    elapsedMs: 0,
    reviewEdits: {},
  }
}

/** Returns the block that is running, paused or waiting to start. Throws after the last block. */
export function getCurrentBlock(timer: Timer): Block {
  const block = listBlocks(timer.plan)[timer.endedBlocksMs.length]
  if (!block)
    throw new Error(`Timer has no block at index ${timer.endedBlocksMs.length}`)
  return block
}

export function findNextBlock(timer: Timer): Block | undefined {
  return listBlocks(timer.plan)[timer.endedBlocksMs.length + 1]
}

function getBlockMs(timer: Timer): number {
  return getCurrentBlock(timer).minutes * MS_PER_MINUTE
}

/** Returns the time run in the current block, capped at its planned length. */
function getElapsedMs(timer: Timer, nowMs: number): number {
  const runningMs = timer.status === 'running' ? nowMs - timer.statusChangedAtMs : 0
  return clampToRange(timer.elapsedMs + runningMs, { min: timer.elapsedMs, max: getBlockMs(timer) })
}

export function getRemainingMs(timer: Timer, nowMs: number): number {
  return timer.status === 'review' ? 0 : getBlockMs(timer) - getElapsedMs(timer, nowMs)
}

/** Returns the end of the current block of a running timer. */
export function getAlarmAtMs(timer: Timer): number {
  return timer.statusChangedAtMs + getBlockMs(timer) - timer.elapsedMs
}

function isAlarmDue(timer: Timer, nowMs: number): boolean {
  return timer.status === 'running' && nowMs >= getAlarmAtMs(timer)
}

function canPause(timer: Timer, nowMs: number): boolean {
  return timer.status === 'running' && !isAlarmDue(timer, nowMs) && nowMs - timer.statusChangedAtMs >= DOUBLE_TAP_MS
}

function endBlock(timer: Timer, nowMs: number): Timer {
  return {
    ...timer,
    status: findNextBlock(timer) ? 'waiting' : 'review',
    statusChangedAtMs: nowMs,
    endedBlocksMs: [...timer.endedBlocksMs, getElapsedMs(timer, nowMs)],
    elapsedMs: 0,
  }
}

/** Returns the timer after `event`, or `timer` itself when the event does not apply in its status. */
export function applyTimerEvent(timer: Timer, event: TimerEvent, nowMs: number): Timer {
  if (timer.status === 'review')
    return timer
  switch (event) {
    case 'pause':
      return canPause(timer, nowMs)
        ? { ...timer, status: 'paused', statusChangedAtMs: nowMs, elapsedMs: getElapsedMs(timer, nowMs) }
        : timer
    case 'resume':
      return timer.status === 'running' ? timer : { ...timer, status: 'running', statusChangedAtMs: nowMs }
    case 'dismiss':
      return isAlarmDue(timer, nowMs) ? endBlock(timer, nowMs) : timer
    case 'skip':
      return endBlock(timer, nowMs)
    case 'finish':
      return { ...endBlock(timer, nowMs), status: 'review' }
  }
}
